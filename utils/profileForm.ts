import { z } from 'zod';

import type { Profile } from '@/types/records';

import { optionalEmailSchema } from './email';
import { parseTaxRate, TAX_RATE_ERROR } from './taxRate';
import { createOptionalTextSchema, createTextSchema } from './textSchema';

const MAX_VALIDITY_DAYS = 365;
const VALIDITY_ERROR = `Enter 1 to ${MAX_VALIDITY_DAYS} days`;

export const profileSchema = z.object({
  name: createTextSchema(200).min(1, 'Business name required'),
  phone: createOptionalTextSchema(50),
  email: optionalEmailSchema,
  address: createOptionalTextSchema(500),
  licenseNo: createOptionalTextSchema(100),
  taxRatePct: z.string().transform(parseTaxRate).pipe(z.number(TAX_RATE_ERROR)),
});

export const proposalTermsSchema = z.object({
  proposalTerms: createTextSchema(10_000),
  validityDays: z
    .string()
    .transform(Number)
    .pipe(z.int(VALIDITY_ERROR).min(1, VALIDITY_ERROR).max(MAX_VALIDITY_DAYS, VALIDITY_ERROR)),
});

export type ProfileInput = z.input<typeof profileSchema>;
export type ProfileOutput = z.output<typeof profileSchema>;

export function getProfileInput(profile: Profile | null): ProfileInput {
  return {
    name: profile?.name ?? '',
    phone: profile?.phone ?? '',
    email: profile?.email ?? '',
    address: profile?.address ?? '',
    licenseNo: profile?.licenseNo ?? '',
    taxRatePct: profile?.taxRatePct ? String(profile.taxRatePct) : '',
  };
}
