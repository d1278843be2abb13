import { buildExcerpt, markMatches, mergeSpans } from './searchText';

test('marks the words that hold a term of the query', () => {
  const spans = markMatches('Replace both Sinks today', 'sink');
  expect(spans.filter((span) => span.isMatch)).toEqual([{ text: 'Sinks ', isMatch: true }]);
});

test('adjacent words with the same result become one span', () => {
  expect(mergeSpans(markMatches('Replace both kitchen sinks', 'kitchen sink'))).toEqual([
    { text: 'Replace both ', isMatch: false },
    { text: 'kitchen sinks', isMatch: true },
  ]);
});

test('an excerpt starts a few words before a late match', () => {
  const excerpt = buildExcerpt('one two three four five six seven sink', 'sink');
  expect(excerpt).toBe('… three four five six seven sink');
});

test('an excerpt keeps the whole text when only the server could match it', () => {
  expect(buildExcerpt('We will paint it', 'painting')).toBe('We will paint it');
});
