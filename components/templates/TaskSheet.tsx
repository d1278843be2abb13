import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { AreaField } from '@/components/scope/AreaField';
import { TradeField } from '@/components/scope/TradeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSheetForm } from '@/hooks/useSheetForm';
import type { TemplateTask } from '@/types/records';
import { templateTaskSchema } from '@/utils/templates';

interface TaskSheetProps {
  isVisible: boolean;
  title: string;
  submitLabel: string;
  initialTask: TemplateTask;
  areaSuggestions: readonly string[];
  onSubmit: (task: TemplateTask) => void;
  onClose: () => void;
}

export function TaskSheet({
  initialTask,
  areaSuggestions,
  onSubmit,
  ...sheetProps
}: TaskSheetProps): ReactElement {
  const form = useSheetForm(sheetProps.isVisible, initialTask, zodResolver(templateTaskSchema));
  return (
    <FormSheet
      {...sheetProps}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(onSubmit)}
    >
      <FormTextField
        control={form.control}
        name="description"
        label="Task"
        isRequired
        placeholder="Such as Stain railing"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('area')}
      />
      <AreaField control={form.control} name="area" suggestions={areaSuggestions} />
      <Controller
        control={form.control}
        name="trade"
        render={({ field, fieldState }) => (
          <TradeField
            value={field.value ?? ''}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
