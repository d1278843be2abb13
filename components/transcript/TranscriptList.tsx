import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { SCREEN_PADDING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { Playback } from '@/lib/playback/playback';
import type { Job, ScopeItem, TranscriptSegment } from '@/types/records';
import { findSegmentIndex, groupItemsBySegment } from '@/utils/transcript';

import { SearchQueryContext } from './LineText';
import { TranscriptLine } from './TranscriptLine';

/** Where the current line is scrolled to, as a fraction of the list's height. */
const CURRENT_LINE_POSITION = 0.25;

interface TranscriptListProps {
  job: Job;
  segments: readonly TranscriptSegment[];
  /** The segments to list. */
  segmentIndexes: readonly number[];
  missedIndexes: readonly number[];
  items: readonly ScopeItem[];
  query: string;
  isFiltered: boolean;
  playback: Playback;
  onAddItem: (segmentIndex: number) => void;
}

export function TranscriptList({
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
  const navigation = useNavigation();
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
    ({ startSec }: TranscriptSegment) =>
      hasAudio ? void playback.play(startSec) : playback.seekTo(startSec),
    [hasAudio, playback],
  );
  const editItem = useCallback(
    ({ id, jobId }: ScopeItem) => navigation.navigate('ItemEditor', { jobId, itemId: id }),
    [navigation],
  );

  function renderLine({ item: index }: { item: number }): ReactElement | null {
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
  }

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
}
