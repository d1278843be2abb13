import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const LAST_LINE_WIDTHS = ['w-3/5', 'w-4/5', 'w-2/5', 'w-3/4', 'w-1/2', 'w-2/3'];

/** Placeholders in the shape of `TranscriptLine`. */
export function TranscriptSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading transcript">
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} className="flex-row gap-3 pt-4">
          <SkeletonBlock className="h-3.5 w-9" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5" />
            <SkeletonBlock className={`h-3.5 ${width}`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
