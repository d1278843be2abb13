import type { QuoteLine, Rate, ScopeItem } from '@/types/records';

import { formatAmount } from './money';
import { computeLineTotal } from './quoteTotals';
import { MAX_RATE_LABEL_LENGTH, priceSchema } from './rateForm';
import { buildRateName, hasMatchingUnit } from './rateMatching';
import { computeScopeHash } from './scopeHash';
import { normalizeUnit } from './units';

/** Why a line's price must be confirmed before the quote can be saved. */
export type LineCheck = 'otherWork' | 'otherUnit' | 'editedItem' | 'newItem' | 'newRate';

/** A line of the quote being built. */
export interface DraftLine {
  item: ScopeItem;
  quantity: number;
  /** The rate as it was when it was applied. `id` is null once it has been deleted. */
  rate: { id: string | null; name: string; unitPrice: number } | null;
  priceText: string;
  /** Null while `priceText` is blank or invalid. */
  unitPrice: number | null;
  check: LineCheck | null;
  /** True once the contractor has set or cleared the price, which matching then leaves alone. */
  isTouched: boolean;
}

export function createUnpricedLine(item: ScopeItem): DraftLine {
  const price = { rate: null, priceText: '', unitPrice: null };
  return { item, quantity: item.quantity ?? 1, ...price, check: null, isTouched: false };
}

export function setPrice(line: DraftLine, unitPrice: number): DraftLine {
  return { ...line, unitPrice, priceText: formatAmount(unitPrice) };
}

export function applyRate(line: DraftLine, rate: Rate): DraftLine {
  const { id, name, unitPrice } = rate;
  const check = hasMatchingUnit(line.item, rate) ? null : 'otherUnit';
  return { ...setPrice(line, unitPrice), rate: { id, name, unitPrice }, check };
}

export function isRateInDoubt({ check }: Pick<DraftLine, 'check'>): boolean {
  return check === 'otherWork' || check === 'otherUnit';
}

/** A typed price settles the line's check, and replaces a rate that was in doubt. */
export function typePrice(line: DraftLine, priceText: string): DraftLine {
  const unitPrice = priceSchema.safeParse(priceText).data ?? null;
  const rate = isRateInDoubt(line) ? null : line.rate;
  return { ...line, priceText, unitPrice, rate, check: null };
}

export function getPriceError({ priceText, unitPrice }: DraftLine): string | undefined {
  if (unitPrice !== null || priceText.trim() === '') return undefined;
  return priceSchema.safeParse(priceText).error?.issues[0]?.message;
}

export function needsAttention(line: DraftLine): boolean {
  return line.check !== null || getPriceError(line) !== undefined;
}

export function isOverride({ unitPrice, rate }: DraftLine): boolean {
  return unitPrice !== null && unitPrice !== rate?.unitPrice;
}

/** Returns the rate that the typed price would become, or null if it cannot become one. */
export function buildRateFields(line: DraftLine): Omit<Rate, 'id' | 'updatedAt'> | null {
  const { item, unitPrice } = line;
  const unit = normalizeUnit(item.unit ?? '') || 'each';
  // Without a quantity, a price typed for "sq ft" is probably for the whole item.
  const isUnitPrice = item.quantity !== null || hasMatchingUnit({ unit: null }, { unit });
  if (!unitPrice || !isOverride(line) || !isUnitPrice) return null;
  const characters = [...buildRateName(item)].slice(0, MAX_RATE_LABEL_LENGTH);
  return { trade: item.trade.trim(), name: characters.join('').trim(), unit, unitPrice };
}

export function toQuoteLine(line: DraftLine): QuoteLine {
  const { item, quantity, unitPrice } = line;
  const rate = unitPrice === null ? null : line.rate;
  return {
    scopeItemId: item.id,
    itemHash: computeScopeHash([item]),
    quantity,
    isQuantityDefaulted: item.quantity === null,
    unitPrice,
    rateId: rate?.id ?? null,
    rateName: rate?.name ?? null,
    isOverride: isOverride(line),
    lineTotal: computeLineTotal(line),
  };
}
