import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const DESCRIPTION_WIDTHS = ['w-3/5', 'w-2/5'];

/** Three placeholders in the shape of an area and its items. */
export function ScopeSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading scope">
      <SkeletonBlock className="mt-1.5 h-7 w-24" />
      {[0, 1, 2].map((areaIndex) => (
        <GroupedCard key={areaIndex}>
          <View className="h-12 justify-center bg-card-strong px-4">
            <SkeletonBlock className="h-4 w-20" />
          </View>
          {DESCRIPTION_WIDTHS.map((width) => (
            <GroupRow key={width} className="gap-2.5">
              <View className="flex-row justify-between pt-1">
                <SkeletonBlock className={`h-4 ${width}`} />
                <SkeletonBlock className="h-4 w-12" />
              </View>
              <SkeletonBlock className="mb-1 h-3 w-4/5" />
            </GroupRow>
          ))}
        </GroupedCard>
      ))}
    </Skeleton>
  );
}
