import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';

import { FormSheet } from '@/components/ui/FormSheet';
import { showToast } from '@/components/ui/Toast';
import { useItems } from '@/hooks/useLocalData';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useActions } from '@/hooks/useWorkspace';
import { formatCount } from '@/utils/formatCount';
import {
  convertItemsToTasks,
  type TemplateDetails,
  templateDetailsSchema,
} from '@/utils/templates';

import { TemplateDetailsFields } from './TemplateDetailsFields';

interface SaveAsTemplateSheetProps {
  jobId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function SaveAsTemplateSheet({
  jobId,
  isVisible,
  onClose,
}: SaveAsTemplateSheetProps): ReactElement {
  const actions = useActions();
  const items = useItems(jobId);
  const form = useSheetForm(
    isVisible,
    { name: '', jobType: '' },
    zodResolver(templateDetailsSchema),
  );

  function saveTemplate(details: TemplateDetails): void {
    const tasks = convertItemsToTasks(items);
    if (!actions.saveTemplate({ ...details, tasks })) {
      form.setError('root', { type: 'storage' });
      return;
    }
    onClose();
    showToast({
      title: 'Template saved',
      detail: `${details.name} · ${formatCount(tasks.length, 'task')}`,
    });
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title="Save as template"
      subtitle="The included items become a checklist for future jobs, without quantities or prices."
      isDirty={form.formState.isDirty}
      hasSaveFailed={Boolean(form.formState.errors.root)}
      onSubmit={form.handleSubmit(saveTemplate)}
      onClose={onClose}
    >
      <TemplateDetailsFields form={form} />
    </FormSheet>
  );
}
