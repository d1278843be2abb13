import { z } from 'zod';

import type { Rate } from '@/types/records';

import { formatAmount, formatMoney, MAX_UNIT_PRICE_CENTS, parseMoney } from './money';
import { normalizeUnit } from './units';

export const MAX_RATE_LABEL_LENGTH = 200;

function createLabelSchema(requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_RATE_LABEL_LENGTH, `Use ${MAX_RATE_LABEL_LENGTH} characters or fewer`);
}

/** A typed unit price, in cents. */
export const priceSchema = z
  .string()
  .transform(parseMoney)
  .pipe(
    z
      .number('Enter a price like 2.50')
      .max(MAX_UNIT_PRICE_CENTS, `The limit is ${formatMoney(MAX_UNIT_PRICE_CENTS)}`),
  );

export const tradeAndUnitSchema = z.object({
  trade: createLabelSchema('Choose a trade'),
  unit: createLabelSchema('Choose a unit').transform(normalizeUnit),
});

export const rateSchema = tradeAndUnitSchema.extend({
  name: createLabelSchema('Name the work'),
  unitPrice: priceSchema.refine((cents) => cents > 0, 'Enter a price above $0'),
});

export type RateInput = z.input<typeof rateSchema>;
export type RateOutput = z.output<typeof rateSchema>;

export function getRateInput(rate: Partial<Rate>): RateInput {
  const { name = '', trade = '', unit = '', unitPrice } = rate;
  return { name, trade, unit, unitPrice: unitPrice === undefined ? '' : formatAmount(unitPrice) };
}
