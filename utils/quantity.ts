import { parseDecimal } from './decimal';

export const MAX_QUANTITY = 1_000_000;

const MULTIPLICATION_SIGN = /[x×*]|by/i;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const FRACTION_CHARACTER = /[¼-¾⅐-⅞]/;

/** Reads "1,200", "2.5", "2 1/2", "2-1/2" or "2½". */
function parseFactor(text: string): number | null {
  const plainText = text
    .replace(FRACTION_CHARACTER, (character) => ` ${character.normalize('NFKC')}`)
    .trim();
  const [, integer = '0', numerator, denominator] = FRACTION.exec(plainText) ?? [];
  if (numerator === undefined) return parseDecimal(plainText);
  if (Number(denominator) === 0) return null;
  return Number(integer) + Number(numerator) / Number(denominator);
}

/** Reads a number, a fraction or a product such as "12x14", rounded to 3 decimals; else null. */
export function parseQuantity(text: string): number | null {
  let product = 1;
  for (const factor of text.split(MULTIPLICATION_SIGN).map(parseFactor)) {
    if (factor === null) return null;
    product *= factor;
  }
  return Number.isFinite(product) ? Math.round(product * 1000) / 1000 : null;
}

/** Returns "12 × 14" for "12x14", and null when `text` is not a product. */
export function getQuantityExpression(text: string): string | null {
  const factors = text.split(MULTIPLICATION_SIGN).map((factor) => factor.trim());
  return factors.length > 1 ? factors.join(' × ') : null;
}

/** Returns "1,200 sq ft", "2.5" when there is no unit, and "" when there is no quantity. */
export function formatQuantity(quantity: number | null, unit: string | null = null): string {
  if (quantity === null) return '';
  const digits = String(quantity).replace(/^\d+/, (integer) =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return unit ? `${digits} ${unit}` : digits;
}
