import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { JobDetailsFields } from '@/components/jobs/JobDetailsFields';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { usePlanLimitGuard } from '@/hooks/usePlanLimitGuard';
import { useActions } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/types/navigation';
import {
  getJobDetailsInput,
  type JobDetailsOutput,
  namedJobDetailsSchema,
} from '@/utils/jobDetails';

export function NewJobScreen({ navigation }: ScreenProps<'NewJob'>): ReactElement {
  const actions = useActions();
  const runWithinLimit = usePlanLimitGuard();
  const form = useForm({
    defaultValues: getJobDetailsInput(),
    resolver: zodResolver(namedJobDetailsSchema),
  });
  const { dialogProps, allowRemoval } = useDiscardConfirmation(form.formState.isDirty);

  function createJob(details: JobDetailsOutput, nextRoute: 'Recorder' | 'ScopeReview'): void {
    // A second tap can arrive after the first has left this screen, and would use up a monthly job.
    if (!navigation.isFocused()) return;
    const jobId = actions.createJob(details);
    if (!jobId) return;
    allowRemoval();
    const isManual = nextRoute === 'ScopeReview' && actions.startManualScope(jobId);
    navigation.replace(isManual ? 'ScopeReview' : 'Recorder', { jobId });
  }

  function submitForm(nextRoute: 'Recorder' | 'ScopeReview'): void {
    runWithinLimit(form.handleSubmit((details) => createJob(details, nextRoute)));
  }

  return (
    <FormScreen
      header={<Header title="New job" onBack={navigation.goBack} />}
      footer={<Button label="Start" icon={Mic01Icon} onPress={() => submitForm('Recorder')} />}
    >
      <JobDetailsFields form={form} isNameRequired hasJobType shouldFocusName />
      <Button
        label="Write scope myself"
        icon={PencilEdit02Icon}
        variant="text"
        onPress={() => submitForm('ScopeReview')}
      />
      <DiscardDialog {...dialogProps} />
    </FormScreen>
  );
}
