import type { Quote, QuoteLine } from '@/types/records';

export type QuoteTotals = Pick<Quote, 'subtotal' | 'tax' | 'total'>;
type PricedQuantity = Pick<QuoteLine, 'quantity' | 'unitPrice'>;

/** `value` has at most 3 decimals. */
function toThousandths(value: number): bigint {
  return BigInt(Math.round(value * 1000));
}

function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor / 2n) / divisor;
}

export function computeLineTotal({ quantity, unitPrice }: PricedQuantity): number | null {
  if (unitPrice === null) return null;
  return Number(divideHalfUp(toThousandths(quantity) * BigInt(unitPrice), 1000n));
}

/** Returns null when the total exceeds the safe integer range, which the server refuses too. */
export function computeTotals(
  lines: readonly PricedQuantity[],
  taxRatePct: number,
): QuoteTotals | null {
  const subtotal = lines.reduce((sum, line) => sum + BigInt(computeLineTotal(line) ?? 0), 0n);
  const tax = divideHalfUp(subtotal * toThousandths(taxRatePct), 100_000n);
  const total = Number(subtotal + tax);
  if (!Number.isSafeInteger(total)) return null;
  return { subtotal: Number(subtotal), tax: Number(tax), total };
}
