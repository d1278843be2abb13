import { TRADES } from '@/constants/trades';
import type { Rate } from '@/types/records';

import { formatMoney } from './money';
import { getTradeKey } from './rateMatching';
import { normalizeSearchText, splitSearchTerms } from './searchText';

export interface RateGroup {
  title: string;
  rates: readonly Rate[];
}

export type RateListEntry =
  | { type: 'heading'; key: string; title: string; rateCount: number }
  | { type: 'rate'; key: string; rate: Rate; isLast: boolean };

const TRADES_BY_KEY = new Map<string, string>(TRADES.map((trade) => [getTradeKey(trade), trade]));

/** Rates keep their identity until they change, so each is normalized once. */
const searchTextsByRate = new WeakMap<Rate, string>();

function getSearchText(rate: Rate): string {
  let text = searchTextsByRate.get(rate);
  if (text === undefined) {
    text = normalizeSearchText(`${rate.name}\n${rate.trade}\n${rate.unit}`);
    searchTextsByRate.set(rate, text);
  }
  return text;
}

/** Returns "$2.50 / sq ft", or "$325.00 each". */
export function formatUnitPrice({ unitPrice, unit }: Pick<Rate, 'unitPrice' | 'unit'>): string {
  return `${formatMoney(unitPrice)} ${formatPerUnit(unit)}`;
}

export function formatPerUnit(unit: string): string {
  return unit === 'each' || unit === 'lump sum' ? unit : `/ ${unit}`;
}

export function sortRates(rates: readonly Rate[]): Rate[] {
  return rates
    .map((rate) => ({ rate, text: getSearchText(rate) }))
    .sort((first, second) => (first.text < second.text ? -1 : 1))
    .map(({ rate }) => rate);
}

/** Returns one group a trade, in alphabetical order, each sorted by name. */
export function groupRatesByTrade(rates: readonly Rate[]): RateGroup[] {
  const groupsByKey = new Map<string, { title: string; rates: Rate[] }>();
  for (const rate of sortRates(rates)) {
    const key = getTradeKey(rate.trade);
    const group = groupsByKey.get(key);
    if (group) group.rates.push(rate);
    else groupsByKey.set(key, { title: TRADES_BY_KEY.get(key) ?? rate.trade, rates: [rate] });
  }
  return [...groupsByKey.values()].sort((first, second) => first.title.localeCompare(second.title));
}

/** Flattens `groups` for a virtualized list, keeping the rates that contain each word of `query`. */
export function buildRateListEntries(groups: readonly RateGroup[], query: string): RateListEntry[] {
  const terms = splitSearchTerms(query);
  const entries: RateListEntry[] = [];
  groups.forEach(({ title, rates }, groupIndex) => {
    const matches = rates.filter((rate) =>
      terms.every((term) => getSearchText(rate).includes(term)),
    );
    if (matches.length === 0) return;
    entries.push({ type: 'heading', key: `group-${groupIndex}`, title, rateCount: matches.length });
    matches.forEach((rate, index) =>
      entries.push({ type: 'rate', key: rate.id, rate, isLast: index === matches.length - 1 }),
    );
  });
  return entries;
}
