import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';

import { FormSheet } from '@/components/ui/FormSheet';
import { useSheetForm } from '@/hooks/useSheetForm';
import { tradeAndUnitSchema } from '@/utils/rateForm';
import type { PlannedRate, TradeAndUnit } from '@/utils/rateImportPlan';

import { RateLabelField } from './RateLabelField';

interface ImportRowSheetProps {
  rate: PlannedRate | null;
  isVisible: boolean;
  onClose: () => void;
  onSave: (rowNumber: number, choice: TradeAndUnit) => void;
}

export function ImportRowSheet({ rate, onSave, ...sheetProps }: ImportRowSheetProps): ReactElement {
  const { rowNumber = 0, name, trade = '', unit = '' } = rate ?? {};
  const form = useSheetForm(sheetProps.isVisible, { trade, unit }, zodResolver(tradeAndUnitSchema));

  function saveChoice(choice: TradeAndUnit): void {
    onSave(rowNumber, choice);
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={`Row ${rowNumber}`}
      subtitle={name}
      submitLabel="Apply"
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(saveChoice)}
    >
      <RateLabelField control={form.control} name="trade" />
      <RateLabelField control={form.control} name="unit" />
    </FormSheet>
  );
}
