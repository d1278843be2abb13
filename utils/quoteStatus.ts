import type { Quote, QuoteLine, ScopeItem } from '@/types/records';

import { computeScopeHash } from './scopeHash';

interface PricedLines {
  lines: readonly Pick<QuoteLine, 'unitPrice' | 'isQuantityDefaulted'>[];
}

/** `items` are all of the job's items, excluded ones too. */
export function isQuoteCurrent(
  quote: Pick<Quote, 'scopeHash'>,
  items: readonly ScopeItem[],
): boolean {
  return quote.scopeHash === computeScopeHash(items);
}

export function countUnpricedLines({ lines }: PricedLines): number {
  return lines.filter((line) => line.unitPrice === null).length;
}

/** Counts the priced lines whose missing quantity was taken as 1. */
export function countDefaultedLines({ lines }: PricedLines): number {
  return lines.filter((line) => line.isQuantityDefaulted && line.unitPrice !== null).length;
}
