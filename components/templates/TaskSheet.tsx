import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TradeField } from '@/components/scope/TradeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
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
  const area = useWatch({ control: form.control, name: 'area' });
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
        placeholder="Such as Replace deck boards"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('area')}
      />
      <View className="gap-1">
        <FormTextField
          control={form.control}
          name="area"
          label="Area"
          isRequired
          placeholder="Room or part of the house"
          autoComplete="off"
          returnKeyType="done"
        />
        <SuggestionChips
          suggestions={areaSuggestions}
          value={area}
          onSelect={(suggestion) =>
            form.setValue('area', suggestion, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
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
