import type { Job, ScopeItem, TranscriptSegment } from '@/types/records';

import { normalizeSearchText } from './searchText';

/** A player may report a position a few samples before the one that it was sent to. */
const POSITION_TOLERANCE_SEC = 0.1;
const MAX_FOLLOW_UP_GAP_SEC = 3;

export interface SourceQuote {
  text: string;
  /** The next line when it follows at once, since it often answers or corrects the source. */
  followUpText: string | null;
  startSec: number;
  endSec: number;
}

export function getSourceQuote(
  segments: readonly TranscriptSegment[],
  segmentIndex: number | null,
): SourceQuote | null {
  if (segmentIndex === null) return null;
  const [segment, nextSegment] = segments.slice(segmentIndex, segmentIndex + 2);
  if (!segment) return null;
  const { text, startSec, endSec } = segment;
  return nextSegment && nextSegment.startSec - endSec <= MAX_FOLLOW_UP_GAP_SEC
    ? { text, followUpText: nextSegment.text, startSec, endSec: nextSegment.endSec }
    : { text, followUpText: null, startSec, endSec };
}

/** Returns the index of the last segment that starts by `positionSec`, or -1. */
export function findSegmentIndex(
  segments: readonly TranscriptSegment[],
  positionSec: number,
): number {
  const nextIndex = segments.findIndex(
    ({ startSec }) => startSec > positionSec + POSITION_TOLERANCE_SEC,
  );
  return (nextIndex === -1 ? segments.length : nextIndex) - 1;
}

export function groupItemsBySegment(items: readonly ScopeItem[]): Map<number, ScopeItem[]> {
  const itemsBySegment = new Map<number, ScopeItem[]>();
  for (const item of items) {
    const index = item.sourceSegmentIdx;
    if (index !== null) itemsBySegment.set(index, [...(itemsBySegment.get(index) ?? []), item]);
  }
  return itemsBySegment;
}

/** Returns the indexes of the work-like lines that are the source of no item. */
export function listMissedSegmentIndexes(
  job: Pick<Job, 'possiblyMissedSegmentIndexes'>,
  items: readonly ScopeItem[],
): number[] {
  const sourceIndexes = new Set(items.map((item) => item.sourceSegmentIdx));
  return job.possiblyMissedSegmentIndexes.filter((index) => !sourceIndexes.has(index));
}

/** Returns a function that lists the indexes of the segments that contain all of its `terms`. */
export function createSegmentSearch(
  segments: readonly TranscriptSegment[],
): (terms: readonly string[]) => number[] {
  const texts = segments.map(({ text }) => normalizeSearchText(text));
  return (terms) =>
    texts.flatMap((text, index) => (terms.every((term) => text.includes(term)) ? [index] : []));
}
