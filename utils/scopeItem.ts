import { z } from 'zod';

import { UNITS } from '@/constants/trades';
import type { Rate, ScopeItem } from '@/types/records';

import { formatQuantity, getQuantityExpression, MAX_QUANTITY, parseQuantity } from './quantity';
import { createTextSchema } from './textSchema';
import { normalizeUnit } from './units';

export const MAX_ITEM_COUNT = 1_000;
export const MAX_LABEL_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const DEFAULT_AREA = 'General';
export const DEFAULT_TRADE = 'General';
export const RESOLVED_FLAG = { flag: 'none', flagReason: null } as const;

const MAX_QUANTITY_TEXT_LENGTH = 50;
const QUANTITY_FORMAT_MESSAGE = 'Enter a number, like 40 or 12x14';
const MEASURED_UNITS: readonly string[] = UNITS.filter(
  (unit) => unit !== 'each' && unit !== 'lump sum',
);

/** What the contractor and the drafter decide about an item. */
export type ItemContent = Omit<ScopeItem, 'id' | 'jobId' | 'sortOrder' | 'updatedAt'>;

export const areaSchema = createTextSchema(MAX_LABEL_LENGTH).min(1, 'Area required');
export const tradeSchema = createTextSchema(MAX_LABEL_LENGTH).min(1, 'Trade required');

export const itemFormSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, 'Description required'),
  area: areaSchema,
  trade: tradeSchema,
  quantityText: createTextSchema(MAX_QUANTITY_TEXT_LENGTH)
    .refine((text) => text === '' || parseQuantity(text) !== null, QUANTITY_FORMAT_MESSAGE)
    .refine(
      (text) => (parseQuantity(text) ?? 0) <= MAX_QUANTITY,
      `Enter ${formatQuantity(MAX_QUANTITY)} or less`,
    ),
  unit: createTextSchema(MAX_LABEL_LENGTH),
  rateId: z.string().nullable(),
  isExcluded: z.boolean(),
});

export type ItemFormValues = z.infer<typeof itemFormSchema>;

export function createItemContent(fields: Partial<ItemContent>): ItemContent {
  return {
    area: DEFAULT_AREA,
    trade: DEFAULT_TRADE,
    description: '',
    quantity: null,
    unit: null,
    quantityExpression: null,
    sourceSegmentIdx: null,
    rateId: null,
    isExcluded: false,
    ...RESOLVED_FLAG,
    ...fields,
  };
}

/** A rate that is charged by measure gives a flagged item, since its quantity is unknown. */
export function createItemFromRate({ id, trade, name, unit }: Rate): ItemContent {
  const fields = { trade, description: name, unit, rateId: id };
  return MEASURED_UNITS.includes(normalizeUnit(unit))
    ? createItemContent({ ...fields, flag: 'unclear', flagReason: `How many ${unit}?` })
    : createItemContent({ ...fields, quantity: 1 });
}

export function getItemFormValues(item: ItemContent): ItemFormValues {
  const { description, area, trade, rateId, isExcluded } = item;
  const quantityText = formatQuantity(item.quantity);
  return { description, area, trade, quantityText, unit: item.unit ?? '', rateId, isExcluded };
}

/** A typed product becomes the expression. The stored one lasts only while its result does. */
export function getQuantityFields(
  { quantityText, unit }: Pick<ItemFormValues, 'quantityText' | 'unit'>,
  storedItem: ItemContent,
): Pick<ItemContent, 'quantity' | 'unit' | 'quantityExpression'> {
  const quantity = parseQuantity(quantityText);
  const isUnchanged = quantity === storedItem.quantity && unit === (storedItem.unit ?? unit);
  const storedExpression = isUnchanged ? storedItem.quantityExpression : null;
  return {
    quantity,
    unit: unit || null,
    quantityExpression: getQuantityExpression(quantityText) ?? storedExpression,
  };
}

export function listAreas(items: readonly ScopeItem[]): string[] {
  return [...new Set(items.map((item) => item.area))];
}

/** Returns the entry of `areas` that `name` spells, ignoring case. */
export function findArea(areas: readonly string[], name: string): string | undefined {
  return areas.find((area) => area.toLowerCase() === name.trim().toLowerCase());
}

/** Returns the area under discussion at `segmentIndex`: that of the latest item up to it. */
export function findAreaAtSegment(
  items: readonly ScopeItem[],
  segmentIndex: number,
): string | undefined {
  let latestIndex = -1;
  let area: string | undefined;
  for (const item of items) {
    const index = item.sourceSegmentIdx ?? -1;
    if (index > latestIndex && index <= segmentIndex) [latestIndex, area] = [index, item.area];
  }
  return area;
}
