import { useCallback } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useActions } from '@/hooks/useWorkspace';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';
import type { Rate, RecordsById } from '@/types/records';
import { buildRateFields, type DraftLine } from '@/utils/draftLine';
import { findSameRate } from '@/utils/rateKey';
import { formatUnitPrice } from '@/utils/rateList';

/** Returns a handler that saves a line's typed price as a new rate, or as its rate's new price. */
export function useSaveLineRate(
  store: QuoteDraftStore,
  rates: RecordsById<Rate>,
): (line: DraftLine) => void {
  const actions = useActions();
  return useCallback(
    (line) => {
      const newFields = buildRateFields(line);
      if (!newFields) return;
      const { unitPrice } = newFields;
      const storedRate = rates[line.rate?.id ?? ''] ?? findSameRate(rates, newFields);
      const { trade, name, unit } = storedRate ?? newFields;
      const id = actions.saveRate({ trade, name, unit, unitPrice }, storedRate?.id);
      if (id === null) return;

      const setLineRate = (rate: DraftLine['rate']) =>
        store.getState().editLine(line.item.id, (current) => ({ ...current, rate }));
      setLineRate({ id, name, unitPrice });
      showToast({
        title: storedRate ? 'Rate updated' : 'Saved to your rate card',
        detail: `${name}, ${formatUnitPrice({ unit, unitPrice })}`,
        onUndo:
          storedRate &&
          (() => {
            actions.saveRate({ trade, name, unit, unitPrice: storedRate.unitPrice }, id);
            setLineRate(line.rate);
          }),
      });
    },
    [actions, rates, store],
  );
}
