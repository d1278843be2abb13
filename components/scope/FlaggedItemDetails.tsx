import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceQuoteCard } from '@/components/transcript/SourceQuoteCard';
import { Text } from '@/components/ui/Text';
import type { Playback } from '@/lib/playback/playback';
import type { Job, ScopeItem } from '@/types/records';

import { FlagBanner } from './FlagBanner';
import { ItemSummary } from './ItemSummary';

interface FlaggedItemDetailsProps {
  job: Job;
  item: ScopeItem;
  playback: Playback;
}

export function FlaggedItemDetails({ job, item, playback }: FlaggedItemDetailsProps): ReactElement {
  return (
    <View className="gap-3">
      <View accessible aria-live="polite" className="gap-0.5 px-1">
        <Text variant="chip" color="muted">
          {[item.area, item.trade, ...(item.isExcluded ? ['Not included'] : [])].join(' · ')}
        </Text>
        <ItemSummary item={item} />
      </View>
      <FlagBanner flag={item.flag} flagReason={item.flagReason} />
      <SourceQuoteCard job={job} segmentIndex={item.sourceSegmentIdx} playback={playback} />
    </View>
  );
}
