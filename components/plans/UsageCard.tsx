import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import { formatUsage, type Usage } from '@/utils/usage';

export function UsageCard({ planName, usage }: { planName: string; usage: Usage }): ReactElement {
  const { jobCount, monthlyJobLimit, resetsAt } = usage;
  return (
    <View accessible className="gap-3 overflow-hidden rounded-card p-4">
      <PrimaryGradient />
      <Text variant="display" color="onFill">{`${planName} plan`}</Text>
      <View className="gap-2">
        {monthlyJobLimit !== null && (
          <View className="h-1.5 overflow-hidden rounded-full bg-scrim">
            <View
              className="h-full rounded-full bg-on-fill"
              style={{ width: `${Math.min(jobCount / monthlyJobLimit, 1) * 100}%` }}
            />
          </View>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="label" color="onFill">
            {formatUsage(usage)}
          </Text>
          {monthlyJobLimit !== null && (
            <Text color="onFill">{`Resets ${format(resetsAt, 'MMM d')}`}</Text>
          )}
        </View>
      </View>
    </View>
  );
}
