import vectors from '@/test-vectors/scope-hash.json';

import { computeScopeHash } from './scopeHash';

test.each(vectors)('matches the shared vector for $name', ({ items, scopeHash }) => {
  expect(computeScopeHash(items)).toBe(scopeHash);
});
