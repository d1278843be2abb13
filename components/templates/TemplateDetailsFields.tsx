import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TemplateDetails } from '@/utils/templates';

interface TemplateDetailsFieldsProps {
  form: UseFormReturn<TemplateDetails>;
}

export function TemplateDetailsFields({ form }: TemplateDetailsFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Template name"
        isRequired
        placeholder="Such as Deck rebuild"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('jobType')}
      />
      <FormTextField
        control={form.control}
        name="jobType"
        label="Job type"
        placeholder="Such as Exterior"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
