import type { Job, Profile, Quote, ScopeItem } from '@/types/records';

import { isJobApproved } from './jobStatus';
import { isQuoteCurrent } from './quoteStatus';
import { computeScopeHash } from './scopeHash';

/** The records that a proposal prints. */
export interface ProposalSource {
  job: Job;
  items: readonly ScopeItem[];
  quote: Quote | null;
  profile: Profile | null;
}

export type PreviewBlocker = 'unapproved' | 'missingBusinessName' | 'outdatedQuote';
export type SendBlocker = 'overLimit' | 'missingCustomerName';

/** Returns the first reason why there can be no PDF. */
export function findPreviewBlocker(source: ProposalSource): PreviewBlocker | null {
  const { job, items, quote, profile } = source;
  if (!isJobApproved(job)) return 'unapproved';
  if (!profile?.name.trim()) return 'missingBusinessName';
  if (quote && !isQuoteCurrent(quote, items)) return 'outdatedQuote';
  return null;
}

/** Returns the first reason why the PDF cannot be sent, shared or printed. */
export function findSendBlocker(job: Job): SendBlocker | null {
  if (job.isOverLimit) return 'overLimit';
  if (!job.customerName.trim()) return 'missingCustomerName';
  return null;
}

/** Returns a string that changes whenever the PDF would. */
export function computeContentKey({ job, items, quote, profile }: ProposalSource): string {
  return JSON.stringify([
    job.customerName,
    job.siteAddress,
    computeScopeHash(items),
    items.map(({ id }) => id),
    quote?.updatedAt,
    profile?.updatedAt,
    profile?.logoUrl,
  ]);
}
