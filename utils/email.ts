import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(INVALID_EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE));

/** Parses blank text as null. */
export const optionalEmailSchema = z
  .string()
  .trim()
  .transform((text) => text || null)
  .pipe(emailSchema.nullable());
