import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/lib/api/apiError';

interface RequestFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  sendRequest: (values: Output) => Promise<unknown>;
}

interface RequestForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  isSubmitting: boolean;
  submitForm: () => void;
}

/**
 * A form that is submitted to the server. A refusal shows beside the field that it names. Any other
 * failure, such as having no network, shows beside the last field.
 */
export function useRequestForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Input, Output>): RequestForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: zodResolver(schema) });
  const { isSubmitting } = form.formState;

  function showError(error: unknown): void {
    const fieldNames = Object.keys(defaultValues) as FieldPath<Input>[];
    const fieldErrors = error instanceof ApiError ? error.fields : {};
    const name = fieldNames.find((fieldName) => fieldName in fieldErrors) ?? fieldNames.at(-1);
    if (name) form.setError(name, { message: fieldErrors[name]?.[0] ?? getErrorMessage(error) });
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit((values) => sendRequest(values).catch(showError))();
  }

  return { form, isSubmitting, submitForm };
}
