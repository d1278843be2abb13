import { useEffect, useEffectEvent } from 'react';
import { type FieldValues, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

/** A form for a sheet that stays mounted. It returns to `initialValues` each time the sheet opens. */
export function useSheetForm<Input extends FieldValues, Output>(
  isVisible: boolean,
  initialValues: Input,
  resolver: Resolver<Input, unknown, Output>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({ resolver });
  const resetForm = useEffectEvent(() => form.reset(initialValues));
  useEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);
  return form;
}
