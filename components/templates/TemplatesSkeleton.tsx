import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const NAME_WIDTHS = ['w-1/4', 'w-2/5', 'w-3/5', 'w-1/3', 'w-1/2'];

/** Placeholders in the shape of a group of `TemplateRow`. */
export function TemplatesSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading templates">
      <SkeletonBlock className="ml-1 mt-1 h-3.5 w-32" />
      <GroupedCard>
        {NAME_WIDTHS.map((width) => (
          <GroupRow key={width}>
            <View className="flex-row items-center gap-3">
              <SkeletonBlock className="h-10 w-10" />
              <View className="flex-1 gap-2 py-1">
                <SkeletonBlock className={`h-4 ${width}`} />
                <SkeletonBlock className="h-3 w-32" />
              </View>
            </View>
          </GroupRow>
        ))}
      </GroupedCard>
    </Skeleton>
  );
}
