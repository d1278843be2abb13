import { z } from 'zod';

/** Trims the text. `maxLength` is the server's limit for the field. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer`);
}

/** Parses blank text as null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
