import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';
import { formatPerUnit } from '@/utils/rateList';

interface RateSummaryProps {
  name: string;
  unit: string;
  unitPrice: number;
  detail?: ReactElement;
}

/** A rate's name at the left, and its price over its unit at the right. */
export function RateSummary({ name, unit, unitPrice, detail }: RateSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyLarge">{name}</Text>
        {detail}
      </View>
      <View className="max-w-[55%] items-end">
        <Text variant="amount">{formatMoney(unitPrice)}</Text>
        {unit ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatPerUnit(unit)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
