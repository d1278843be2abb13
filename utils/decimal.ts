/** Each pattern captures the integer part, then the fraction. The first match applies. */
const DECIMAL_FORMATS = [
  /^(\d*)(?:\.(\d*))?$/, // 1200.50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,200.50
  /^(\d*),(\d*)$/, // 1200,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 1.200,50
];

export interface DecimalDigits {
  integer: string;
  fraction: string;
}

/** Returns the digits on each side of the decimal mark, or null if `text` is not a number ≥ 0. */
export function splitDecimal(text: string): DecimalDigits | null {
  if (!/\d/.test(text)) return null;
  for (const format of DECIMAL_FORMATS) {
    const [, integer, fraction = ''] = format.exec(text.trim()) ?? [];
    if (integer !== undefined) return { integer: integer.replace(/\D/g, '') || '0', fraction };
  }
  return null;
}

/** Reads "1,200", "2,50" and ".5". A comma before exactly three digits groups thousands. */
export function parseDecimal(text: string): number | null {
  const digits = splitDecimal(text);
  return digits && Number(`${digits.integer}.${digits.fraction}`);
}
