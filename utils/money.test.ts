import fc from 'fast-check';

import { parseDecimal } from './decimal';
import { formatMoney, MAX_UNIT_PRICE_CENTS, parseMoney } from './money';
import { parseTaxRate } from './taxRate';

test.each([
  ['2.5', 250],
  ['$2.50', 250],
  ['2,50', 250],
  ['.5', 50],
  ['1,250', 125_000],
  ['1.250,50', 125_050],
  [' $ 1,250.00 ', 125_000],
  ['2.', 200],
  ['0', 0],
])('the price "%s" is %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

test.each(['', '.', '$', '-5', '1.250', '1e3', '12,34,5', '2.5.0', 'ten'])(
  '"%s" is not a price',
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test.each([
  [5, '$0.05'],
  [108_000, '$1,080.00'],
  [Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91'],
])('%i cents are shown as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

test('a formatted price parses to the same cents', () => {
  fc.assert(
    fc.property(fc.nat(MAX_UNIT_PRICE_CENTS), (cents) => parseMoney(formatMoney(cents)) === cents),
    { seed: 1 },
  );
});

test.each([
  ['1,200', 1200],
  ['0,125', 0.125],
  ['1.125', 1.125],
])('the decimal "%s" is %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['9.975', 9.975],
  ['6,625', 6.625],
  ['8 %', 8],
  ['', 0],
  ['30.001', null],
  ['8.1234', null],
  ['-1', null],
])('the tax rate "%s" is %p', (text, expectedPercentage) => {
  expect(parseTaxRate(text)).toBe(expectedPercentage);
});
