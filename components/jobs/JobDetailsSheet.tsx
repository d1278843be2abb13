import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';

import { FormSheet } from '@/components/ui/FormSheet';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useActions } from '@/hooks/useWorkspace';
import type { Job } from '@/types/records';
import {
  getJobDetailsInput,
  type JobDetailsOutput,
  jobDetailsSchema,
  namedJobDetailsSchema,
} from '@/utils/jobDetails';

import { JobDetailsFields } from './JobDetailsFields';

interface JobDetailsSheetProps {
  job: Job;
  isVisible: boolean;
  /** Called after a save too. */
  onClose: () => void;
  onSaved?: () => void;
  onDismiss?: () => void;
  title?: string;
  subtitle?: string;
  cancelLabel?: string;
  /** Defaults to whether the job has a name already. */
  isNameRequired?: boolean;
  hasJobType?: boolean;
}

export function JobDetailsSheet({
  job,
  onSaved,
  title = 'Job details',
  isNameRequired = job.customerName !== '',
  hasJobType = false,
  ...sheetProps
}: JobDetailsSheetProps): ReactElement {
  const actions = useActions();
  const form = useSheetForm(
    sheetProps.isVisible,
    getJobDetailsInput(job),
    zodResolver(isNameRequired ? namedJobDetailsSchema : jobDetailsSchema),
  );

  function saveDetails(details: JobDetailsOutput): void {
    if (!actions.updateJob(job.id, details)) {
      form.setError('root', { type: 'storage' });
      return;
    }
    sheetProps.onClose();
    onSaved?.();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={title}
      isDirty={form.formState.isDirty}
      hasSaveFailed={Boolean(form.formState.errors.root)}
      onSubmit={form.handleSubmit(saveDetails)}
    >
      <JobDetailsFields
        form={form}
        isNameRequired={isNameRequired}
        hasJobType={hasJobType}
        shouldFocusName={job.customerName === ''}
      />
    </FormSheet>
  );
}
