import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPills } from '@/components/ui/FilterPills';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useItems } from '@/hooks/useLocalData';
import type { Playback } from '@/lib/playback/playback';
import type { Job, TranscriptSegment } from '@/types/records';
import { splitSearchTerms } from '@/utils/searchText';
import { createSegmentSearch, listMissedSegmentIndexes } from '@/utils/transcript';

import { type LineSelection, TranscriptList } from './TranscriptList';

export type TranscriptFilter = 'all' | 'missed';

export interface TranscriptProps {
  job: Job;
  playback: Playback;
  initialFilter: TranscriptFilter;
  onAddItem: (segmentIndex: number) => void;
  onShowScope: () => void;
}

interface TranscriptResultsProps extends TranscriptProps {
  segments: readonly TranscriptSegment[];
  query: string;
}

function NoMatchingLines(): ReactElement {
  return (
    // Centered in the free space, the message would be under the keyboard.
    <ScrollContent contentContainerStyle={{ flexGrow: 0, paddingTop: 0 }}>
      <EmptyState
        illustration="search"
        title="No matching lines"
        message="Try fewer words, or a similar one."
      />
    </ScrollContent>
  );
}

function NoMissedLines({ onShowScope }: Pick<TranscriptProps, 'onShowScope'>): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        illustration="scope"
        title="No missed lines found"
        message="Nothing else sounded like work."
        action={{ label: 'Back to scope', onPress: onShowScope }}
      />
    </ScrollContent>
  );
}

/** The filter pills, and the lines that match both the filter and `query`. */
export function TranscriptResults({
  segments,
  query,
  initialFilter,
  onShowScope,
  ...listProps
}: TranscriptResultsProps): ReactElement {
  const { job } = listProps;
  const items = useItems(job.id);
  const [filter, setFilter] = useState(initialFilter);

  const searchSegments = useMemo(() => createSegmentSearch(segments), [segments]);
  const missedIndexes = useMemo(() => listMissedSegmentIndexes(job, items), [items, job]);
  const matches = useMemo(() => {
    const all = searchSegments(splitSearchTerms(query));
    return { all, missed: missedIndexes.filter((index) => all.includes(index)) };
  }, [missedIndexes, query, searchSegments]);
  const selection = useMemo<LineSelection>(
    () => ({
      segmentIndexes: matches[filter],
      query,
      isFiltered: query !== '' || filter !== 'all',
    }),
    [filter, matches, query],
  );
  const isEmpty = selection.segmentIndexes.length === 0;

  // The last lines stay mounted under the empty state, so correcting a typo mounts no rows.
  const [listedSelection, setListedSelection] = useState(isEmpty ? null : selection);
  if (!isEmpty && selection !== listedSelection) setListedSelection(selection);

  return (
    <>
      <FilterPills
        options={[
          { value: 'all', label: 'All', count: matches.all.length },
          { value: 'missed', label: 'Possibly missed', count: matches.missed.length },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <View className="mt-1 flex-1">
        <View aria-hidden={isEmpty} className="flex-1">
          {listedSelection && (
            <TranscriptList
              {...listProps}
              {...listedSelection}
              segments={segments}
              missedIndexes={missedIndexes}
              items={items}
            />
          )}
        </View>
        {isEmpty && (
          <View className="absolute inset-0 bg-background">
            {query ? <NoMatchingLines /> : <NoMissedLines onShowScope={onShowScope} />}
          </View>
        )}
      </View>
    </>
  );
}
