import { useEffect, useMemo, useRef, useState } from 'react';

import { createQuoteDraftStore, type QuoteDraftStore } from '@/store/quoteDraftStore';
import type { PricingSources } from '@/utils/draftLines';
import { createRateMatcher } from '@/utils/rateMatching';

import { useItems, useProfile, useQuote, useRates } from './useLocalData';

/** Starts from the saved quote or the rate card, and then follows the job's items and the rates. */
export function useQuoteDraft(jobId: string): { store: QuoteDraftStore; sources: PricingSources } {
  const items = useItems(jobId);
  const rates = useRates();
  const savedQuote = useQuote(jobId);
  const taxRatePct = useProfile()?.taxRatePct ?? 0;
  const matcher = useMemo(() => createRateMatcher(rates), [rates]);
  const sources = useMemo(() => ({ items, rates, matcher }), [items, rates, matcher]);
  const [store] = useState(() => createQuoteDraftStore(sources, savedQuote, taxRatePct));

  const appliedSources = useRef(sources);
  useEffect(() => {
    if (sources === appliedSources.current) return;
    appliedSources.current = sources;
    store.getState().refresh(sources);
  }, [store, sources]);

  return { store, sources };
}
