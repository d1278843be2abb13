import type { ReactElement } from 'react';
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
}

/** The description, with the quantity at its right, or under it when both do not fit. */
export function ItemSummary({ item, maxLineCount }: ItemSummaryProps): ReactElement {
  const quantity = describeQuantity(item);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3 gap-y-0.5">
      <Text
        variant="subheading"
        color={item.isExcluded ? 'muted' : 'foreground'}
        numberOfLines={maxLineCount}
        className="max-w-full grow basis-1/2"
      >
        {item.description}
      </Text>
      {quantity ? (
        <Text variant="amountSmall" className="shrink">
          {quantity}
        </Text>
      ) : null}
    </View>
  );
}
