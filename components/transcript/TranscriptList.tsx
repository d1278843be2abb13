import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { SCREEN_PADDING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useEditItem } from '@/hooks/useEditItem';
import type { Playback } from '@/lib/playback/playback';
import type { Job, ScopeItem, TranscriptSegment } from '@/types/records';
import { findSegmentIndex, groupItemsBySegment } from '@/utils/transcript';

import { SearchQueryContext } from './LineText';
import { TranscriptLine } from './TranscriptLine';

/** Where the current line is scrolled to, as a fraction of the list's height. */
const CURRENT_LINE_POSITION = 0.25;

/** The segments to list, and the search that selected them. */
export interface LineSelection {
  segmentIndexes: readonly number[];
  query: string;
  isFiltered: boolean;
}

interface TranscriptListProps extends LineSelection {
  job: Job;
  segments: readonly TranscriptSegment[];
  missedIndexes: readonly number[];
  items: readonly ScopeItem[];
  playback: Playback;
  onAddItem: (segmentIndex: number) => void;
}

export const TranscriptList = memo(function TranscriptList({
  job,
  segments,
  segmentIndexes,
  missedIndexes,
  items,
  query,
  isFiltered,
  playback,
  onAddItem,
}: TranscriptListProps): ReactElement {
  const editItem = useEditItem();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<number>>(null);
  const isFollowing = useRef(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const itemsBySegment = useMemo(() => groupItemsBySegment(items), [items]);
  const hasAudio = job.recording !== null;
  const currentIndex = useStore(playback.store, ({ positionSec }) =>
    positionSec === null ? -1 : findSegmentIndex(segments, positionSec),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isFiltered]);

  // Scrolling by hand stops the list from following the audio, until the next play or seek.
  useEffect(
    () =>
      playback.store.subscribe(({ status }) => {
        if (status !== 'playing') isFollowing.current = true;
      }),
    [playback],
  );

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || isFiltered || currentIndex < 0 || !isFollowing.current) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (currentIndex >= startIndex && currentIndex < endIndex) return;
    const animated = currentIndex === endIndex;
    void list.scrollToIndex({ index: currentIndex, viewPosition: CURRENT_LINE_POSITION, animated });
  }, [currentIndex, isFiltered, isLoaded]);

  const playLine = useCallback(
    ({ startSec }: TranscriptSegment) => {
      // The keyboard covers the player.
      Keyboard.dismiss();
      if (hasAudio) void playback.play(startSec);
      else playback.seekTo(startSec);
    },
    [hasAudio, playback],
  );

  const renderLine = useCallback(
    ({ item: index }: { item: number }): ReactElement | null => {
      const segment = segments[index];
      if (!segment) return null;
      return (
        <TranscriptLine
          segment={segment}
          segmentIndex={index}
          items={itemsBySegment.get(index)}
          isCurrent={index === currentIndex}
          isMissed={missedIndexes.includes(index)}
          onPress={playLine}
          onAddItem={onAddItem}
          onEditItem={editItem}
        />
      );
    },
    [currentIndex, editItem, itemsBySegment, missedIndexes, onAddItem, playLine, segments],
  );

  return (
    <SearchQueryContext value={query}>
      <FlashList
        ref={listRef}
        data={segmentIndexes}
        renderItem={renderLine}
        keyExtractor={String}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => {
          isFollowing.current = false;
          Keyboard.dismiss();
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: SCREEN_PADDING + (hasAudio ? 0 : bottomInset) }}
      />
    </SearchQueryContext>
  );
});
