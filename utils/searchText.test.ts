import { buildExcerpt, markMatches } from './searchText';

test('marks the words that hold a term of the query', () => {
  const spans = markMatches('Replace both Sinks today', 'sink');
  expect(spans.filter((span) => span.isMatch)).toEqual([{ text: 'Sinks ', isMatch: true }]);
});

test('an excerpt starts a few words before a late match', () => {
  const excerpt = buildExcerpt('one two three four five six seven sink', 'sink');
  expect(excerpt).toBe('… three four five six seven sink');
});

test('an excerpt keeps the whole text when only the server could match it', () => {
  expect(buildExcerpt('We will paint it', 'painting')).toBe('We will paint it');
});
