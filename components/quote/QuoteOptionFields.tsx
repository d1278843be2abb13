import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PRICE_DISPLAY_LABELS, QUOTE_KIND_LABELS } from '@/constants/quoteLabels';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';

const KINDS = (['quote', 'estimate'] as const).map((value) => ({
  value,
  label: QUOTE_KIND_LABELS[value],
}));

const PRICE_DISPLAYS = (['itemized', 'area_totals', 'total_only'] as const).map((value) => ({
  value,
  label: PRICE_DISPLAY_LABELS[value],
}));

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
