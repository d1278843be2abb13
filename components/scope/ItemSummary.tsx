import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ScopeItem } from '@/types/records';
import { formatQuantity } from '@/utils/quantity';

export function describeQuantity({ quantity, unit, quantityExpression }: ScopeItem): string {
  if (quantity === null) return unit ? `No quantity (${unit})` : '';
  const amount = formatQuantity(quantity, unit);
  return quantityExpression ? `${amount} (${quantityExpression})` : amount;
}

interface ItemSummaryProps {
  item: ScopeItem;
  /** Omit it to show the whole description. */
  maxLineCount?: number;
  /** Follows the quantity on its line. */
  children?: ReactNode;
}

export function ItemSummary({ item, maxLineCount, children }: ItemSummaryProps): ReactElement {
  const quantity = describeQuantity(item);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Text variant="subheading" numberOfLines={maxLineCount} className="shrink">
        {item.description}
      </Text>
      {quantity ? (
        <Text variant="amount" color="muted" className="shrink">
          {quantity}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
