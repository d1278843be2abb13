import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPills } from '@/components/ui/FilterPills';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useItems, useTranscript } from '@/hooks/useLocalData';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';
import type { Playback } from '@/lib/playback/playback';
import type { Job, TranscriptSegment } from '@/types/records';
import { splitSearchTerms } from '@/utils/searchText';
import { createSegmentSearch, listMissedSegmentIndexes } from '@/utils/transcript';

import { PlayerBar } from './PlayerBar';
import { TranscriptList } from './TranscriptList';

export type TranscriptFilter = 'all' | 'missed';

interface TranscriptTabProps {
  job: Job;
  playback: Playback;
  initialFilter: TranscriptFilter;
  onAddItem: (segmentIndex: number) => void;
  onShowScope: () => void;
}

function MissingTranscript({ job, onShowScope }: TranscriptTabProps): ReactElement {
  const isFirstSyncComplete = useIsFirstSyncComplete();
  return (
    <ScrollContent>
      {isFirstSyncComplete ? (
        <EmptyState
          illustration="microphone"
          title="No transcript"
          message={
            job.recording
              ? 'The recording couldn’t be transcribed, but you can still listen to it.'
              : 'This scope was written without a recording.'
          }
          action={{ label: 'Back to scope', onPress: onShowScope }}
        />
      ) : (
        <SkeletonCards label="Loading transcript" />
      )}
    </ScrollContent>
  );
}

function SearchableTranscript({
  job,
  segments,
  playback,
  initialFilter,
  onAddItem,
  onShowScope,
}: TranscriptTabProps & { segments: readonly TranscriptSegment[] }): ReactElement {
  const items = useItems(job.id);
  const [filter, setFilter] = useState(initialFilter);
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();

  const searchSegments = useMemo(() => createSegmentSearch(segments), [segments]);
  const matchIndexes = useMemo(
    () => searchSegments(splitSearchTerms(query)),
    [query, searchSegments],
  );
  const missedIndexes = useMemo(() => {
    const matches = new Set(matchIndexes);
    return listMissedSegmentIndexes(job, items).filter((index) => matches.has(index));
  }, [items, job, matchIndexes]);
  const segmentIndexes = filter === 'missed' ? missedIndexes : matchIndexes;

  const emptyState = query ? (
    <EmptyState
      illustration="search"
      title="No matching lines"
      message="Try fewer words, or one that sounds the same."
    />
  ) : (
    <EmptyState
      illustration="scope"
      title="No missed lines found"
      message="Every line that sounded like work has an item."
      action={{ label: 'Back to scope', onPress: onShowScope }}
    />
  );

  return (
    <>
      <View className="gap-1 pb-1 pt-3">
        <SearchField
          label="Search transcript"
          value={queryText}
          onChangeText={setQueryText}
          className="mx-4"
        />
        <FilterPills
          options={[
            { value: 'all', label: 'All', count: matchIndexes.length },
            { value: 'missed', label: 'Possibly missed', count: missedIndexes.length },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {segmentIndexes.length === 0 ? (
        <ScrollContent>{emptyState}</ScrollContent>
      ) : (
        <TranscriptList
          job={job}
          segments={segments}
          segmentIndexes={segmentIndexes}
          missedIndexes={missedIndexes}
          items={items}
          query={query}
          isFiltered={query !== '' || filter === 'missed'}
          playback={playback}
          onAddItem={onAddItem}
        />
      )}
    </>
  );
}

export function TranscriptTab(props: TranscriptTabProps): ReactElement {
  const { job, playback } = props;
  const segments = useTranscript(job.id)?.segments;
  return (
    <>
      {segments?.length ? (
        <SearchableTranscript {...props} segments={segments} />
      ) : (
        <MissingTranscript {...props} />
      )}
      {job.recording && <PlayerBar playback={playback} durationSec={job.recording.durationSec} />}
    </>
  );
}
