import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';

const KINDS = [
  { value: 'quote', label: 'Quote' },
  { value: 'estimate', label: 'Estimate' },
] as const;

const PRICE_DISPLAYS = [
  { value: 'itemized', label: 'Itemized' },
  { value: 'area_totals', label: 'Area totals' },
  { value: 'total_only', label: 'One total' },
] as const;

const HINTS = {
  quote: 'A firm price for the work.',
  estimate: 'Your best figure. The final price may differ.',
  itemized: 'The customer sees the price of each line.',
  area_totals: 'The customer sees one price for each area.',
  total_only: 'The customer sees only the price of the whole job.',
};

export function QuoteOptionFields({ store }: { store: QuoteDraftStore }): ReactElement {
  const kind = useStore(store, (draft) => draft.kind);
  const priceDisplay = useStore(store, (draft) => draft.priceDisplay);
  const { setOptions } = store.getState();
  return (
    <>
      <Field label="Send as" hint={HINTS[kind]}>
        <SegmentedControl
          label="Send as"
          options={KINDS}
          value={kind}
          onChange={(value) => setOptions({ kind: value })}
        />
      </Field>
      <Field label="Show prices" hint={HINTS[priceDisplay]}>
        <SegmentedControl
          label="Show prices"
          options={PRICE_DISPLAYS}
          value={priceDisplay}
          onChange={(value) => setOptions({ priceDisplay: value })}
        />
      </Field>
    </>
  );
}
