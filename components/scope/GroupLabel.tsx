import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The subheading above the first row of a group. It overlaps that row's top padding. */
export function GroupLabel({ label }: { label: string | null }): ReactElement | null {
  if (label === null) return null;
  return (
    <View className="-mb-2 bg-card px-4 pb-2 pt-3">
      <Text
        variant="chip"
        color="muted"
        role="heading"
        numberOfLines={2}
        className="uppercase tracking-wider"
      >
        {label}
      </Text>
    </View>
  );
}
