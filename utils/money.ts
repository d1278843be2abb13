import { splitDecimal } from './decimal';

export const MAX_UNIT_PRICE_CENTS = 10_000_000 * 100;

/** Returns "1,250.00" for 125000: the text of a price field. */
export function formatAmount(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',')}.${digits.slice(-2)}`;
}

/** Returns "$1,250.00" for 125000. */
export function formatMoney(cents: number): string {
  return `$${formatAmount(cents)}`;
}

/** Returns the cents of a typed price, or null for other text and for more than 2 decimals. */
export function parseMoney(text: string): number | null {
  const digits = splitDecimal(text.replace(/^\s*\$/, ''));
  if (digits === null || digits.fraction.length > 2) return null;
  return Number(digits.integer + digits.fraction.padEnd(2, '0'));
}
