import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Quote, ScopeItem } from '@/types/records';
import { type DraftLine, isRateInDoubt, needsAttention, toQuoteLine } from '@/utils/draftLine';
import {
  createDraftLines,
  type DraftLines,
  type PricingSources,
  refreshDraftLines,
  reopenDraftLines,
} from '@/utils/draftLines';
import { computeTotals, type QuoteTotals } from '@/utils/quoteTotals';
import { computeScopeHash } from '@/utils/scopeHash';
import { parseTaxRate } from '@/utils/taxRate';

import type { QuoteFields } from './actions/pricingActions';

export type LineFilter = 'all' | 'toCheck' | 'unpriced';

interface QuoteOptions extends Pick<Quote, 'kind' | 'priceDisplay'> {
  taxText: string;
}

export interface QuoteDraft extends QuoteOptions {
  /** The scope that `lines` price. */
  items: readonly ScopeItem[];
  lines: DraftLines;
  isDirty: boolean;
  filter: LineFilter;
  /** Fixed when the filter is chosen, so that a row stays while its price is typed. */
  filteredItemIds: ReadonlySet<string> | null;
  editLine(itemId: string, edit: (line: DraftLine) => DraftLine): void;
  /** Confirms the prices of edited and new items. A rate in doubt is confirmed on its own line. */
  confirmChangedLines(): void;
  setOptions(options: Partial<QuoteOptions>): void;
  setFilter(filter: LineFilter): void;
  refresh(sources: PricingSources): void;
}

export type QuoteDraftStore = StoreApi<QuoteDraft>;

const LINE_FILTERS = {
  all: () => true,
  toCheck: needsAttention,
  unpriced: (line) => line.unitPrice === null,
} satisfies Record<LineFilter, (line: DraftLine) => boolean>;

export function filterLines({ lines }: QuoteDraft, filter: LineFilter): DraftLine[] {
  return Object.values(lines).filter(LINE_FILTERS[filter]);
}

export function listChangedLines({ lines }: QuoteDraft): DraftLine[] {
  return Object.values(lines).filter((line) => line.check !== null && !isRateInDoubt(line));
}

/** An invalid tax rate counts as 0. Returns null when the total is too large. */
export function computeDraftTotals({ lines, taxText }: QuoteDraft): QuoteTotals | null {
  return computeTotals(Object.values(lines), parseTaxRate(taxText) ?? 0);
}

/** Returns null while a line needs attention, or the tax rate or the total is invalid. */
export function buildQuoteFields(draft: QuoteDraft): QuoteFields | null {
  const taxRatePct = parseTaxRate(draft.taxText);
  const totals = computeDraftTotals(draft);
  if (taxRatePct === null || !totals || filterLines(draft, 'toCheck').length > 0) return null;
  return {
    kind: draft.kind,
    priceDisplay: draft.priceDisplay,
    scopeHash: computeScopeHash(draft.items),
    taxRatePct,
    lines: Object.values(draft.lines).map(toQuoteLine),
    ...totals,
  };
}

/** The unsaved state of one Quote Builder. Each row subscribes to its own line. */
export function createQuoteDraftStore(
  sources: PricingSources,
  savedQuote: Quote | null,
  defaultTaxRatePct: number,
): QuoteDraftStore {
  return createStore<QuoteDraft>((set, get) => ({
    items: sources.items,
    lines: savedQuote ? reopenDraftLines(savedQuote, sources) : createDraftLines(sources),
    kind: savedQuote?.kind ?? 'quote',
    priceDisplay: savedQuote?.priceDisplay ?? 'itemized',
    taxText: String(savedQuote?.taxRatePct ?? defaultTaxRatePct),
    isDirty: false,
    filter: 'all',
    filteredItemIds: null,

    editLine(itemId, edit) {
      const { lines } = get();
      const line = lines[itemId];
      if (!line) return;
      set({ lines: { ...lines, [itemId]: { ...edit(line), isTouched: true } }, isDirty: true });
    },

    confirmChangedLines() {
      const lines = { ...get().lines };
      for (const line of listChangedLines(get())) lines[line.item.id] = { ...line, check: null };
      set({ lines, isDirty: true });
    },

    setOptions: (options) => set({ ...options, isDirty: true }),

    setFilter(filter) {
      const itemIds = filterLines(get(), filter).map((line) => line.item.id);
      set({ filter, filteredItemIds: filter === 'all' ? null : new Set(itemIds) });
    },

    refresh(nextSources) {
      set({ items: nextSources.items, lines: refreshDraftLines(get().lines, nextSources) });
    },
  }));
}
