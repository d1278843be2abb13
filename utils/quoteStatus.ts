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

/** True for a priced line whose missing quantity was taken as 1. */
export function isDefaultedLine(line: PricedLines['lines'][number]): boolean {
  return line.isQuantityDefaulted && line.unitPrice !== null;
}

export function countDefaultedLines({ lines }: PricedLines): number {
  return lines.filter(isDefaultedLine).length;
}
