import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Text } from '@/components/ui/Text';
import { computeDraftTotals, type QuoteDraftStore } from '@/store/quoteDraftStore';
import { formatMoney } from '@/utils/money';
import { parseTaxRate, TAX_RATE_ERROR } from '@/utils/taxRate';

import { AmountInput } from './AmountInput';

const ROW_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function QuoteTotalsCard({ store }: { store: QuoteDraftStore }): ReactElement {
  const totals = useStore(store, useShallow(computeDraftTotals));
  const taxText = useStore(store, (draft) => draft.taxText);
  const isTaxInvalid = parseTaxRate(taxText) === null;
  const [subtotal, tax] = [totals?.subtotal, totals?.tax].map((cents) =>
    cents === undefined ? '–' : formatMoney(cents),
  );
  return (
    <GroupedCard>
      <GroupRow>
        <View accessible aria-label={`Subtotal ${subtotal}`} className={ROW_CLASSES}>
          <Text variant="bodyLarge">Subtotal</Text>
          <Text variant="amount">{subtotal}</Text>
        </View>
      </GroupRow>
      <GroupRow>
        <View className={ROW_CLASSES}>
          <View className="flex-row items-center gap-3">
            <Text variant="bodyLarge">Tax</Text>
            <AmountInput
              label="Tax rate"
              suffix="%"
              placeholder="0"
              value={taxText}
              isInvalid={isTaxInvalid}
              onChangeText={(text) => store.getState().setOptions({ taxText: text })}
            />
          </View>
          <Text variant="amount" aria-label={`Tax ${tax}`}>
            {tax}
          </Text>
        </View>
        {isTaxInvalid && (
          <Text role="alert" color="danger" className="pt-1.5">
            {TAX_RATE_ERROR}
          </Text>
        )}
      </GroupRow>
    </GroupedCard>
  );
}
