import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TradeField } from '@/components/scope/TradeField';
import { UnitField } from '@/components/scope/UnitField';

interface TradeAndUnitFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

export function TradeAndUnitFields<Values extends { trade: string; unit: string }, Output>({
  control,
}: TradeAndUnitFieldsProps<Values, Output>): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name={'trade' as FieldPath<Values>}
        render={({ field: { value = '', onChange }, fieldState }) => (
          <TradeField value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name={'unit' as FieldPath<Values>}
        render={({ field: { value = '', onChange }, fieldState }) => (
          <UnitField
            isRequired
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
