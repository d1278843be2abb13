import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import {
  computeDraftTotals,
  filterLines,
  type QuoteDraft,
  type QuoteDraftStore,
} from '@/store/quoteDraftStore';
import { formatCount } from '@/utils/formatCount';
import { formatMoney } from '@/utils/money';

function describeOpenLines(draft: QuoteDraft): string {
  const unpricedCount = filterLines(draft, 'unpriced').length;
  const checkCount = filterLines(draft, 'toCheck').length;
  return [
    unpricedCount > 0 ? `${formatCount(unpricedCount, 'line')} not priced` : '',
    checkCount > 0 ? `${checkCount}\u00a0to\u00a0check` : '',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface QuoteTotalBarProps {
  store: QuoteDraftStore;
  onSave: () => void;
}

export function QuoteTotalBar({ store, onSave }: QuoteTotalBarProps): ReactElement {
  const totalCents = useStore(store, (draft) => computeDraftTotals(draft)?.total);
  const openLines = useStore(store, describeOpenLines);
  const total = totalCents === undefined ? 'Too large' : formatMoney(totalCents);
  return (
    <StickyFooter>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} aria-hidden>
            Total
          </Text>
          <Text
            variant="amountLarge"
            aria-label={`Total ${total}`}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {total}
          </Text>
          {openLines ? (
            <Text variant="chip" color="warning" maxFontSizeMultiplier={1.3}>
              {openLines}
            </Text>
          ) : null}
        </View>
        <Button label="Save" onPress={onSave} className="min-w-[30%]" />
      </View>
    </StickyFooter>
  );
}
