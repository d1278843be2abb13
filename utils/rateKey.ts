import type { Rate, RecordsById } from '@/types/records';

import { normalizeUnit } from './units';

type RateLabels = Pick<Rate, 'trade' | 'name' | 'unit'>;

function getLabelKey(label: string): string {
  return label.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Two rates with equal keys are the same rate, whatever their prices. The import agrees. */
export function getRateKey({ trade, name, unit }: RateLabels): string {
  return `${getLabelKey(trade)}\n${getLabelKey(name)}\n${normalizeUnit(unit)}`;
}

export function findSameRate(rates: RecordsById<Rate>, labels: RateLabels): Rate | undefined {
  const key = getRateKey(labels);
  return Object.values(rates).find((rate) => getRateKey(rate) === key);
}
