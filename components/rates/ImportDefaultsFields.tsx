import type { ReactElement } from 'react';

import { TradeField } from '@/components/scope/TradeField';
import { UnitField } from '@/components/scope/UnitField';
import type { RateImportPreview } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { countRowsWithout, type ImportChoices, type TradeAndUnit } from '@/utils/rateImportPlan';

const FIELDS = [
  { name: 'trade', Component: TradeField },
  { name: 'unit', Component: UnitField },
] as const;

interface ImportDefaultsFieldsProps {
  preview: RateImportPreview;
  choices: ImportChoices;
  areErrorsVisible: boolean;
  onChange: (defaults: TradeAndUnit) => void;
}

/** Sets the trade or unit of every row that lacks one. */
export function ImportDefaultsFields({
  preview,
  choices,
  areErrorsVisible,
  onChange,
}: ImportDefaultsFieldsProps): ReactElement {
  const { defaults } = choices;
  return (
    <>
      {FIELDS.map(({ name, Component }) => {
        const rowCount = countRowsWithout(name, preview, choices);
        if (rowCount === 0) return null;
        const problem = `${formatCount(rowCount, 'row has', 'rows have')} no ${name}.`;
        const isMissing = areErrorsVisible && defaults[name].trim() === '';
        return (
          <Component
            key={name}
            isRequired
            value={defaults[name]}
            onChange={(value) => onChange({ ...defaults, [name]: value })}
            hint={`${problem} Choose one here, or row by row.`}
            error={isMissing ? `${problem} Choose one.` : undefined}
          />
        );
      })}
    </>
  );
}
