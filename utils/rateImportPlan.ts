import type { Rate, RateImportPreview, RateRow, RecordsById, SkippedRow } from '@/types/records';

import { getRateKey } from './rateKey';

export type TradeAndUnit = Pick<Rate, 'trade' | 'unit'>;

export interface ImportChoices {
  /** For the rows that lack a trade or a unit. An empty text is not chosen yet. */
  defaults: TradeAndUnit;
  byRowNumber: Readonly<Record<number, TradeAndUnit>>;
}

/** `trade` and `unit` are empty while they are missing. */
export interface PlannedRate extends Omit<RateRow, 'trade' | 'unit'>, TradeAndUnit {
  /** The price that the rate card has now. */
  storedPrice?: number;
}

export interface ImportPlan {
  added: PlannedRate[];
  updated: PlannedRate[];
  unchanged: PlannedRate[];
  skipped: SkippedRow[];
}

export const NO_IMPORT_CHOICES: ImportChoices = {
  defaults: { trade: '', unit: '' },
  byRowNumber: {},
};

/** Counts the rows whose `field` has to come from `choices.defaults`. */
export function countRowsWithout(
  field: keyof TradeAndUnit,
  { rates }: RateImportPreview,
  choices: ImportChoices,
): number {
  return rates.filter((row) => row[field] === null && !choices.byRowNumber[row.rowNumber]).length;
}

export function planImport(
  preview: RateImportPreview,
  { defaults, byRowNumber }: ImportChoices,
  storedRates: RecordsById<Rate>,
): ImportPlan {
  const storedPrices = new Map(
    Object.values(storedRates).map((rate) => [getRateKey(rate), rate.unitPrice]),
  );
  const rowNumbersByKey = new Map<string, number>();
  const plan: ImportPlan = { added: [], updated: [], unchanged: [], skipped: [] };

  for (const row of preview.rates) {
    const rate = {
      ...row,
      trade: row.trade ?? defaults.trade.trim(),
      unit: row.unit ?? defaults.unit.trim(),
      ...byRowNumber[row.rowNumber],
    };
    const key = getRateKey(rate);
    const storedPrice = storedPrices.get(key);
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber !== undefined) {
      const reason = `Row ${earlierRowNumber} has the same name, trade and unit.`;
      plan.skipped.push({ rowNumber: row.rowNumber, name: row.name, reason });
      continue;
    }
    rowNumbersByKey.set(key, row.rowNumber);
    if (storedPrice === undefined) plan.added.push(rate);
    else if (storedPrice === rate.unitPrice) plan.unchanged.push(rate);
    else plan.updated.push({ ...rate, storedPrice });
  }
  plan.skipped.push(...preview.skippedRows);
  plan.skipped.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
