import { buildExcerpt } from './searchText';

test('marks the words that hold a term of the query', () => {
  const spans = buildExcerpt('Replace both Sinks today', 'sink');
  expect(spans.filter((span) => span.isMatch)).toEqual([{ text: 'Sinks ', isMatch: true }]);
});

test('starts a few words before a late match', () => {
  const spans = buildExcerpt('one two three four five six seven sink', 'sink');
  expect(spans.map((span) => span.text).join('')).toBe('… three four five six seven sink');
});

test('keeps the whole text when only the server could match it', () => {
  const spans = buildExcerpt('We will paint it', 'painting');
  expect(spans.map((span) => span.text).join('')).toBe('We will paint it');
});
