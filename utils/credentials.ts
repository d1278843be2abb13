import { z } from 'zod';

import { emailSchema } from './email';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;

const currentPasswordSchema = z.string().min(1, 'Enter your password');

/** The server also refuses common passwords, and ones that resemble the email address. */
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .pipe(z.string().length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH}-digit code`)),
  password: newPasswordSchema,
});

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
