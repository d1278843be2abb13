import { createId } from '@/lib/createId';
import { getJobDocuments } from '@/lib/sync/localData';
import type { Quote, Rate } from '@/types/records';

import type { ActionContext } from './actionContext';

export type RateFields = Omit<Rate, 'id' | 'updatedAt'>;
export type QuoteFields = Omit<Quote, 'id' | 'jobId' | 'updatedAt'>;

export interface PricingActions {
  /** Creates the rate unless `rateId` is given. Returns its id, or null when it was not stored. */
  saveRate(fields: RateFields, rateId?: string): string | null;
  deleteRate(rateId: string): boolean;
  saveQuote(jobId: string, fields: QuoteFields): boolean;
  deleteQuote(jobId: string): boolean;
}

export function createPricingActions(context: ActionContext): PricingActions {
  const { getData, createTimestamp, commit } = context;
  return {
    saveRate(fields, id = createId()) {
      const updatedAt = createTimestamp(getData().rates[id]?.updatedAt);
      return commit([{ type: 'putRate', rate: { ...fields, id, updatedAt } }]) ? id : null;
    },

    deleteRate: (rateId) => commit([{ type: 'deleteRate', rateId }]),

    saveQuote(jobId, fields) {
      const storedQuote = getJobDocuments(getData(), jobId).quote;
      const id = storedQuote?.id ?? createId();
      const updatedAt = createTimestamp(storedQuote?.updatedAt);
      return commit([{ type: 'putQuote', jobId, quote: { ...fields, id, jobId, updatedAt } }]);
    },

    deleteQuote(jobId) {
      const { quote } = getJobDocuments(getData(), jobId);
      return commit(quote ? [{ type: 'deleteQuote', jobId, quoteId: quote.id }] : []);
    },
  };
}
