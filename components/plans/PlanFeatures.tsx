import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const FEATURES = [
  'Walkthroughs drafted into scopes',
  'Quotes from your own rates',
  'Proposals with your logo',
  'Your jobs stay if you change or cancel',
];

export function PlanFeatures(): ReactElement {
  return (
    <View className="gap-2 px-1">
      <Text variant="label" color="muted">
        In every plan
      </Text>
      {FEATURES.map((feature) => (
        <View key={feature} className="flex-row items-center gap-2.5">
          <Icon icon={Tick02Icon} color="primary" size={18} strokeWidth={2.25} />
          <Text className="flex-1">{feature}</Text>
        </View>
      ))}
    </View>
  );
}
