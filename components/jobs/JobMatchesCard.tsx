import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HighlightedText } from '@/components/transcript/HighlightedText';
import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useItems } from '@/hooks/useLocalData';
import type { SearchResult } from '@/lib/api/generated';
import type { Job } from '@/types/records';
import { formatDay, formatDuration } from '@/utils/formatTime';
import { getJobTitle } from '@/utils/jobDetails';
import { hasScope } from '@/utils/jobStatus';
import { buildExcerpt } from '@/utils/searchText';

import { JobStatusChip } from './JobStatusChip';

interface JobMatchesCardProps {
  job: Job;
  matches: readonly SearchResult[];
  query: string;
  onOpen: (job: Job) => void;
}

/** A job with its transcript lines and items that match the search. */
export function JobMatchesCard({ job, matches, query, onOpen }: JobMatchesCardProps): ReactElement {
  const navigation = useNavigation();
  const items = useItems(job.id);

  function openMatch(match: SearchResult): void {
    const item = items.find(({ id }) => id === match.itemId);
    const segmentIndex = match.segmentIndex ?? item?.sourceSegmentIdx ?? undefined;
    if (hasScope(job)) navigation.navigate('ScopeReview', { jobId: job.id, segmentIndex });
    else onOpen(job);
  }

  return (
    <GroupedCard>
      <GroupRow onPress={() => onOpen(job)} className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-2 pb-2 pt-1">
          <JobStatusChip status={job.status} />
          <Text variant="caption" color="muted">
            {formatDay(job.createdAt)}
          </Text>
        </View>
        <Text variant="heading" numberOfLines={2}>
          {getJobTitle(job)}
        </Text>
        {job.siteAddress ? (
          <Text color="muted" numberOfLines={2}>
            {job.siteAddress}
          </Text>
        ) : null}
      </GroupRow>
      {matches.map((match) => (
        <GroupRow
          key={match.itemId ?? match.segmentIndex}
          aria-label={
            match.startSec === null
              ? `Item: ${match.text}`
              : `Said at ${formatDuration(match.startSec)}: ${match.text}`
          }
          onPress={() => openMatch(match)}
        >
          <View className="flex-row items-center gap-3">
            <View className="min-w-9 items-center">
              {match.startSec === null ? (
                <Icon icon={CheckListIcon} color="muted" />
              ) : (
                <Text variant="amountSmall" color="muted">
                  {formatDuration(match.startSec)}
                </Text>
              )}
            </View>
            <Text numberOfLines={2} className="flex-1">
              <HighlightedText text={buildExcerpt(match.text, query)} query={query} />
            </Text>
          </View>
        </GroupRow>
      ))}
    </GroupedCard>
  );
}
