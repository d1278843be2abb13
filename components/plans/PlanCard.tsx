import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { Plan } from '@/lib/api/generated';
import { formatMoney } from '@/utils/money';

export function PlanCard({
  plan,
  isCurrent,
  children,
}: PropsWithChildren<{ plan: Plan; isCurrent: boolean }>): ReactElement {
  const { name, monthlyJobLimit, monthlyPriceCents } = plan;
  return (
    <Card className={`gap-3 border ${isCurrent ? 'border-primary' : 'border-card'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text color="muted">
            {monthlyJobLimit === null ? 'No limit on jobs' : `${monthlyJobLimit} jobs a month`}
          </Text>
        </View>
        {isCurrent && (
          <View>
            <StatusChip tone="primary" icon={CheckmarkCircle02Icon} label="Current plan" />
          </View>
        )}
        {!isCurrent && monthlyPriceCents !== null && (
          <View className="flex-row items-baseline gap-1">
            <Text variant="amountLarge">{formatMoney(monthlyPriceCents).replace(/\.00$/, '')}</Text>
            <Text variant="caption" color="muted">
              / month
            </Text>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}
