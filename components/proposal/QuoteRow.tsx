import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsGroup';
import type { Quote } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { formatMoney } from '@/utils/money';
import { countUnpricedLines } from '@/utils/quoteStatus';

const DISPLAY_LABELS: Record<Quote['priceDisplay'], string> = {
  itemized: 'Itemized',
  area_totals: 'Area totals',
  total_only: 'One total',
};

function describeQuote(quote: Quote | null): { label: string; description: string } {
  if (!quote) return { label: 'Add prices', description: 'Optional. This proposal has none.' };
  const unpricedCount = countUnpricedLines(quote);
  const kind = quote.kind === 'estimate' ? 'Estimate' : 'Quote';
  return {
    label: unpricedCount < quote.lines.length ? `${kind} for ${formatMoney(quote.total)}` : kind,
    description:
      unpricedCount > 0
        ? `${formatCount(unpricedCount, 'item')} priced separately`
        : DISPLAY_LABELS[quote.priceDisplay],
  };
}

export function QuoteRow({ jobId, quote }: { jobId: string; quote: Quote | null }): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon={Invoice01Icon}
        {...describeQuote(quote)}
        onPress={() => navigation.navigate('QuoteBuilder', { jobId })}
      />
    </SettingsGroup>
  );
}
