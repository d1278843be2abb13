import fc from 'fast-check';

import vectors from '@/test-vectors/quote-totals.json';

import { MAX_UNIT_PRICE_CENTS } from './money';
import { computeLineTotal, computeTotals } from './quoteTotals';

test.each(vectors)('shared vector: $name', ({ lines, taxRatePct, expected }) => {
  const lineTotals = lines.map(computeLineTotal);
  expect({ lineTotals, ...computeTotals(lines, taxRatePct) }).toEqual(expected);
});

/** Rounds half up by reading the first dropped digit. */
function dropDigits(value: bigint, digitCount: number): bigint {
  const digits = value.toString().padStart(digitCount + 1, '0');
  return BigInt(digits.slice(0, -digitCount)) + (Number(digits.at(-digitCount)) >= 5 ? 1n : 0n);
}

test('totals equal decimal arithmetic on the digits', () => {
  // Small multiples of 5 often land on half a cent, and large values exceed a float's precision.
  const thousandths = fc.oneof(
    fc.integer({ min: 1, max: 400 }).map((value) => value * 5),
    fc.integer({ min: 1, max: 1e9 }),
  );
  const price = fc.option(fc.oneof(fc.nat(2000), fc.nat(MAX_UNIT_PRICE_CENTS)));
  const rows = fc.array(fc.tuple(thousandths, price), { maxLength: 6 });

  fc.assert(
    fc.property(rows, fc.nat(30_000), (pairs, taxThousandths) => {
      const subtotal = pairs
        .map(([quantity, unitPrice]) => dropDigits(BigInt(quantity) * BigInt(unitPrice ?? 0), 3))
        .reduce((sum, lineTotal) => sum + lineTotal, 0n);
      const tax = dropDigits(subtotal * BigInt(taxThousandths), 5);
      const lines = pairs.map(([quantity, unitPrice]) => ({
        quantity: quantity / 1000,
        unitPrice,
      }));

      expect(computeTotals(lines, taxThousandths / 1000)).toEqual({
        subtotal: Number(subtotal),
        tax: Number(tax),
        total: Number(subtotal + tax),
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a total above the safe integer range is refused', () => {
  const lines = Array(10).fill({ quantity: 1_000_000, unitPrice: MAX_UNIT_PRICE_CENTS });
  expect(computeTotals(lines, 0)).toBeNull();
});
