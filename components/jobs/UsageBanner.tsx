import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useLocalData';
import { useUsage } from '@/hooks/useUsage';
import { formatUsage } from '@/utils/usage';

export function UsageBanner(): ReactElement | null {
  const navigation = useNavigation();
  const account = useAccount();
  const usage = useUsage();
  if (!account || !usage) return null;

  const { jobCount, monthlyJobLimit, resetsAt, isLimitReached } = usage;
  const tone = isLimitReached ? 'warning' : 'primary';

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens Plans"
      onPress={() => navigation.navigate('Plans')}
      className={`min-h-touch justify-center gap-2 rounded-card border px-4 py-3 active:opacity-70 ${isLimitReached ? 'border-warning-soft bg-warning-soft' : 'border-divider'}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{formatUsage(usage)}</Text>
        <View className="-mr-1 flex-row items-center">
          <Text variant="chip" color={tone}>
            {isLimitReached ? 'Upgrade' : `${account.planName} plan`}
          </Text>
          <Icon icon={ArrowRight01Icon} color={tone} size={16} strokeWidth={2} />
        </View>
      </View>
      {monthlyJobLimit !== null && (
        <View aria-hidden>
          <ProgressBar
            label="Jobs used"
            progress={Math.min(jobCount / monthlyJobLimit, 1)}
            tone={tone}
            height={4}
          />
        </View>
      )}
      {isLimitReached && (
        <Text variant="caption" color="neutral">
          {`Your ${account.planName} plan resets on ${format(resetsAt, 'MMMM d')}.`}
        </Text>
      )}
    </Pressable>
  );
}
