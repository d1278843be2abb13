import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupedCard';
import { formatCount } from '@/utils/formatCount';

export function ExcludedHeading({ itemCount }: { itemCount: number }): ReactElement {
  return (
    <View className="pt-6">
      <GroupHeading title="Not included" detail={formatCount(itemCount, 'item')} />
    </View>
  );
}
