import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath } from 'react-hook-form';

import { TradeField } from '@/components/scope/TradeField';
import { UnitField } from '@/components/scope/UnitField';
import type { TradeAndUnit } from '@/utils/rateImportPlan';

const LABEL_FIELDS = { trade: TradeField, unit: UnitField };

interface RateLabelFieldProps<Values extends TradeAndUnit, Output> {
  control: Control<Values, unknown, Output>;
  name: keyof TradeAndUnit & FieldPath<Values>;
  className?: string;
}

/** A rate's required trade or unit, bound to a form. */
export function RateLabelField<Values extends TradeAndUnit, Output>({
  control,
  name,
  className,
}: RateLabelFieldProps<Values, Output>): ReactElement {
  const LabelField: typeof TradeField = LABEL_FIELDS[name];
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value = '', onChange }, fieldState }) => (
        <LabelField
          isRequired
          value={value}
          onChange={onChange}
          error={fieldState.error?.message}
          className={className}
        />
      )}
    />
  );
}
