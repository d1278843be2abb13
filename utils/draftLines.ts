import type { Quote, QuoteLine, Rate, RecordsById, ScopeItem } from '@/types/records';

import {
  applyRate,
  createUnpricedLine,
  type DraftLine,
  isOverride,
  isRateInDoubt,
  type LineCheck,
  setPrice,
} from './draftLine';
import { isQuoteCurrent } from './quoteStatus';
import type { RateMatcher } from './rateMatching';
import { computeScopeHash, hasSameContent } from './scopeHash';

/** By item id. */
export type DraftLines = RecordsById<DraftLine>;

export interface PricingSources {
  /** All of the job's items, excluded ones too. */
  items: readonly ScopeItem[];
  rates: RecordsById<Rate>;
  matcher: RateMatcher;
}

function mapIncludedItems(
  items: readonly ScopeItem[],
  createLine: (item: ScopeItem) => DraftLine,
): DraftLines {
  return Object.fromEntries(
    items.filter((item) => !item.isExcluded).map((item) => [item.id, createLine(item)]),
  );
}

function matchLine(item: ScopeItem, matcher: RateMatcher): DraftLine {
  const { rate, needsCheck } = matcher.matchItem(item);
  if (!rate) return createUnpricedLine(item);
  const line = applyRate(createUnpricedLine(item), rate);
  return { ...line, check: line.check ?? (needsCheck ? 'otherWork' : null) };
}

function requireCheck(line: DraftLine, check: LineCheck): DraftLine {
  return line.unitPrice === null || isRateInDoubt(line) ? line : { ...line, check };
}

/** A typed price stays, as does the price of a rate that still matches. Either is asked about. */
function repriceEditedLine(previous: DraftLine, item: ScopeItem, matcher: RateMatcher): DraftLine {
  const line = matchLine(item, matcher);
  const hasSameRate = line.rate !== null && line.rate.id === previous.rate?.id;
  if (previous.unitPrice === null) return requireCheck(line, 'editedItem');
  if (hasSameRate) {
    const keptLine = { ...setPrice(line, previous.unitPrice), rate: previous.rate };
    return requireCheck(keptLine, 'editedItem');
  }
  const hasNewLink = item.rateId !== null && item.rateId === line.rate?.id;
  if (!isOverride(previous) || hasNewLink) return requireCheck(line, 'editedItem');
  return requireCheck(setPrice(createUnpricedLine(item), previous.unitPrice), 'editedItem');
}

function restoreLine(saved: QuoteLine, item: ScopeItem, rates: RecordsById<Rate>): DraftLine {
  const line = createUnpricedLine(item);
  if (saved.unitPrice === null) return line;
  const ratePrice = saved.isOverride ? rates[saved.rateId ?? '']?.unitPrice : saved.unitPrice;
  const rate =
    saved.rateName === null || ratePrice === undefined
      ? null
      : { id: saved.rateId, name: saved.rateName, unitPrice: ratePrice };
  return { ...setPrice(line, saved.unitPrice), rate };
}

/** Returns the line that a clearly matching rate prices, or null. */
function findClearMatch(item: ScopeItem, matcher: RateMatcher): DraftLine | null {
  const line = matchLine(item, matcher);
  return line.rate && !line.check ? line : null;
}

export function createDraftLines({ items, matcher }: PricingSources): DraftLines {
  return mapIncludedItems(items, (item) => matchLine(item, matcher));
}

/** Keeps the saved prices of unchanged items, and asks about edited and new ones. */
export function reopenDraftLines(quote: Quote, sources: PricingSources): DraftLines {
  const { items, rates, matcher } = sources;
  const savedLines = new Map(quote.lines.map((line) => [line.scopeItemId, line]));
  const isCurrent = isQuoteCurrent(quote, items);
  return mapIncludedItems(items, (item) => {
    const saved = savedLines.get(item.id);
    if (!saved) return requireCheck(matchLine(item, matcher), 'newItem');

    const line = restoreLine(saved, item, rates);
    const isEdited = !isCurrent && saved.itemHash !== computeScopeHash([item]);
    // The scope hash does not cover an item's rate link.
    const isRelinked =
      item.rateId !== null && item.rateId !== saved.rateId && item.updatedAt > quote.updatedAt;
    if (isEdited || isRelinked) return repriceEditedLine(line, item, matcher);
    const newMatch = line.unitPrice === null ? findClearMatch(item, matcher) : null;
    return newMatch ? requireCheck(newMatch, 'newRate') : line;
  });
}

/** Follows changes to the scope and the rate card. A line that is not affected keeps its identity. */
export function refreshDraftLines(lines: DraftLines, sources: PricingSources): DraftLines {
  const { items, matcher } = sources;
  return mapIncludedItems(items, (item) => {
    const line = lines[item.id];
    if (!line) return requireCheck(matchLine(item, matcher), 'newItem');
    if (line.item !== item && !hasSameContent(line.item, item)) {
      return repriceEditedLine(line, item, matcher);
    }
    const isOpen = !line.isTouched && (line.unitPrice === null || line.check === 'otherWork');
    return (isOpen && findClearMatch(item, matcher)) || line;
  });
}
