import { TRADES } from '@/constants/trades';
import UNIT_SPELLINGS from '@/constants/unitSpellings.json';
import vectors from '@/test-vectors/rate-labels.json';

import { normalizeUnit } from './units';

test('the trades equal the shared vector', () => {
  expect(TRADES).toEqual(vectors.trades);
});

test('the unit spellings equal the shared vector', () => {
  expect(UNIT_SPELLINGS).toEqual(vectors.unitSpellings);
});

test.each(Object.entries(vectors.unitExamples))('"%s" is the unit "%s"', (text, expectedUnit) => {
  expect(normalizeUnit(text)).toBe(expectedUnit);
});
