import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsGroup';
import { PRICE_DISPLAY_LABELS, QUOTE_KIND_LABELS } from '@/constants/quoteLabels';
import type { Quote } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { formatMoney } from '@/utils/money';
import { countUnpricedLines } from '@/utils/quoteStatus';

function describeQuote(quote: Quote | null): { label: string; description: string } {
  if (!quote) return { label: 'Add prices', description: 'Optional. None so far.' };
  const unpricedCount = countUnpricedLines(quote);
  const kind = QUOTE_KIND_LABELS[quote.kind];
  return {
    label: unpricedCount < quote.lines.length ? `${kind} for ${formatMoney(quote.total)}` : kind,
    description:
      unpricedCount > 0
        ? `${formatCount(unpricedCount, 'item')} priced separately`
        : PRICE_DISPLAY_LABELS[quote.priceDisplay],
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
