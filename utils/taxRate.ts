import { parseDecimal } from './decimal';

const MAX_TAX_RATE_PCT = 30;

export const TAX_RATE_ERROR = `Enter 0 to ${MAX_TAX_RATE_PCT}, with up to 3 decimals`;

/** Returns the percentage, 0 for a blank field, or null when `text` is not a valid tax rate. */
export function parseTaxRate(text: string): number | null {
  // A tax rate has no thousands, so "6,625" is 6.625.
  const percentage = parseDecimal(text.replace('%', '').replace(',', '.').trim() || '0');
  if (percentage === null || percentage > MAX_TAX_RATE_PCT) return null;
  return Number(percentage.toFixed(3)) === percentage ? percentage : null;
}
