import { createSegmentSearch, findSegmentIndex, getSourceQuote } from './transcript';

const SEGMENTS = [
  { startSec: 2, endSec: 5, speaker: null, text: 'The floor is twelve by fourteen.' },
  { startSec: 6, endSec: 7, speaker: null, text: 'No, fifteen.' },
  { startSec: 72, endSec: 75, speaker: null, text: 'Peña wants a new floor.' },
];

test.each([
  [0, -1],
  [2, 0],
  [30, 1],
  [71.99, 2],
  [500, 2],
])('the position %d s is in segment %d', (positionSec, expected) => {
  expect(findSegmentIndex(SEGMENTS, positionSec)).toBe(expected);
});

test('a source quote includes a line that follows at once', () => {
  expect(getSourceQuote(SEGMENTS, 0)).toMatchObject({ followUpText: 'No, fifteen.', endSec: 7 });
});

test('a source quote leaves out a line that follows after a silence', () => {
  expect(getSourceQuote(SEGMENTS, 1)).toMatchObject({ followUpText: null, endSec: 7 });
});

test('an index past the transcript has no source quote', () => {
  expect(getSourceQuote(SEGMENTS, 3)).toBeNull();
});

test('search needs every term and ignores accents', () => {
  expect(createSegmentSearch(SEGMENTS)(['floor', 'pena'])).toEqual([2]);
});
