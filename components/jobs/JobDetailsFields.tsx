import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { JobDetailsInput, JobDetailsOutput } from '@/utils/jobDetails';

import { JobTypeField } from './JobTypeField';

interface JobDetailsFieldsProps {
  form: UseFormReturn<JobDetailsInput, unknown, JobDetailsOutput>;
  isNameRequired: boolean;
  hasJobType: boolean;
  shouldFocusName: boolean;
}

// Autofill is off: it would offer the contractor's own details in place of the customer's.
export function JobDetailsFields({
  form,
  isNameRequired,
  hasJobType,
  shouldFocusName,
}: JobDetailsFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="customerName"
        label="Customer name"
        isRequired={isNameRequired}
        placeholder="Person or company"
        autoFocus={shouldFocusName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('customerEmail')}
      />
      <FormTextField
        control={form.control}
        name="customerEmail"
        label="Customer email"
        placeholder="Where the proposal goes"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('siteAddress')}
      />
      <FormTextField
        control={form.control}
        name="siteAddress"
        label="Site address"
        placeholder="Street and city"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasJobType && (
        <Controller
          control={form.control}
          name="templateId"
          render={({ field }) => (
            <JobTypeField templateId={field.value ?? null} onChange={field.onChange} />
          )}
        />
      )}
    </>
  );
}
