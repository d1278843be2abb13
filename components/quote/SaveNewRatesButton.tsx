import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useActions } from '@/hooks/useWorkspace';
import type { RateFields } from '@/store/actions/pricingActions';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';
import type { Rate, RecordsById } from '@/types/records';
import { buildRateFields } from '@/utils/draftLine';
import type { DraftLines } from '@/utils/draftLines';
import { getRateKey } from '@/utils/rateKey';

interface NewRate {
  itemId: string;
  fields: RateFields;
}

/** Returns the typed prices that the rate card lacks. Of lines for the same work, the first counts. */
function listNewRates(lines: DraftLines, storedKeys: ReadonlySet<string>): NewRate[] {
  const newRatesByKey = new Map<string, NewRate>();
  for (const line of Object.values(lines)) {
    const fields = line.rate?.id || line.check ? null : buildRateFields(line);
    if (!fields) continue;
    const key = getRateKey(fields);
    if (storedKeys.has(key) || newRatesByKey.has(key)) continue;
    newRatesByKey.set(key, { itemId: line.item.id, fields });
  }
  return [...newRatesByKey.values()];
}

interface SaveNewRatesButtonProps {
  store: QuoteDraftStore;
  rates: RecordsById<Rate>;
}

/** Adds every typed price to the rate card at once. It never changes a stored rate. */
export function SaveNewRatesButton({ store, rates }: SaveNewRatesButtonProps): ReactElement | null {
  const actions = useActions();
  const storedKeys = useMemo(() => new Set(Object.values(rates).map(getRateKey)), [rates]);
  const lines = useStore(store, (draft) => draft.lines);
  const newRates = listNewRates(lines, storedKeys);
  // A single price has the same action on its own line.
  if (newRates.length < 2) return null;

  function saveNewRates(): void {
    for (const { itemId, fields } of newRates) {
      const id = actions.saveRate(fields);
      if (id === null) return;
      const rate = { id, name: fields.name, unitPrice: fields.unitPrice };
      store.getState().editLine(itemId, (line) => ({ ...line, rate }));
    }
    showToast({ title: 'Saved to your rate card', detail: `${newRates.length} new rates` });
  }

  return (
    <Button
      label={`Save ${newRates.length} prices to rate card`}
      icon={Tag01Icon}
      variant="tinted"
      size="compact"
      onPress={saveNewRates}
    />
  );
}
