import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';
import type { PlanOption } from '@/utils/planOptions';

const CARD_CLASSES = 'flex-row items-center gap-3 rounded-card border-2 bg-card p-3.5';

interface PlanCardProps {
  plan: PlanOption;
  isPriceLoading: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

function MonthlyPrice({ priceCents }: { priceCents: number }): ReactElement {
  return (
    <View className="items-end">
      <Text variant="amountLarge">{formatMoney(priceCents).replace(/\.00$/, '')}</Text>
      <Text variant="caption" color="muted" className="-mt-0.5">
        per month
      </Text>
    </View>
  );
}

/** An upgrade is a radio button. The current plan and the ones below it only show their limits. */
export function PlanCard({
  plan,
  isPriceLoading,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { name, monthlyJobLimit, monthlyPriceCents, isCurrent, isUpgrade } = plan;
  const summary = (
    <>
      <View className="flex-1">
        <Text variant="heading">{name}</Text>
        <Text color="muted">
          {monthlyJobLimit === null ? 'No limit on jobs' : `${monthlyJobLimit} jobs a month`}
        </Text>
      </View>
      {/* A subscriber may pay an earlier price, so the current plan shows none. */}
      {isCurrent ? (
        <View>
          <StatusChip tone="primary" icon={CheckmarkCircle02Icon} label="Current" />
        </View>
      ) : (
        monthlyPriceCents !== null && <MonthlyPrice priceCents={monthlyPriceCents} />
      )}
    </>
  );

  if (!isUpgrade) {
    return (
      <View accessible className={`${CARD_CLASSES} border-card`}>
        {summary}
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`${CARD_CLASSES} active:opacity-70 ${isSelected ? 'border-primary' : 'border-card'}`}
    >
      {summary}
      {isPriceLoading && (
        <Skeleton label="Loading the price">
          <SkeletonBlock className="h-6 w-14" />
        </Skeleton>
      )}
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary' : 'border-outline'}`}
      >
        {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
      </View>
    </Pressable>
  );
}
