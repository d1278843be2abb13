import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const NAME_WIDTH_CLASSES = ['w-1/2', 'w-2/5'];

/** Three placeholders in the shape of a trade and its rates. */
export function RateListSkeleton({ label }: { label: string }): ReactElement {
  return (
    <Skeleton label={label}>
      {[0, 1, 2].map((index) => (
        <GroupedCard key={index}>
          <View className="h-12 bg-card-strong" />
          {NAME_WIDTH_CLASSES.map((widthClass) => (
            <GroupRow key={widthClass}>
              <View className="h-10 flex-row items-center justify-between">
                <SkeletonBlock className={`h-4 ${widthClass}`} />
                <SkeletonBlock className="h-4 w-16" />
              </View>
            </GroupRow>
          ))}
        </GroupedCard>
      ))}
    </Skeleton>
  );
}
