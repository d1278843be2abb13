import { format } from 'date-fns';

import type { Job, JobDocuments } from '@/types/records';

import { formatCount } from './formatCount';
import { hasScope } from './jobStatus';
import { countUnpricedLines, isQuoteCurrent } from './quoteStatus';

export interface JobSummary {
  /** What matters next for the job, in the contractor's words. */
  text: string;
  needsAttention: boolean;
  /** In cents. Null unless the job has a quote for its current scope. */
  quoteTotal: number | null;
}

type NextStep = Omit<JobSummary, 'quoteTotal'>;
type ScopeDocuments = Pick<JobDocuments, 'items' | 'quote'>;

const createNotice = (text: string): NextStep => ({ text, needsAttention: false });
const createWarning = (text: string): NextStep => ({ text, needsAttention: true });

const OVER_LIMIT_WARNING = createWarning('On hold: over your plan’s monthly limit');

function describeProcessing(job: Job): NextStep {
  if (job.status === 'draft_recording') return createNotice('Ready to record');
  if (job.status === 'failed') return createWarning(job.failureReason ?? 'Tap to try again');
  if (job.isOverLimit) return OVER_LIMIT_WARNING;
  if (job.status === 'transcribing') return createNotice('Writing down what was said');
  if (job.status === 'drafting') return createNotice('Drafting the scope');
  return createNotice(job.recording ? 'Waiting to be transcribed' : 'Waiting to upload');
}

function describeReview({ items }: ScopeDocuments): NextStep {
  const flagCount = items.filter((item) => item.flag !== 'none').length;
  const itemCount = items.filter((item) => !item.isExcluded).length;
  if (flagCount > 0) return createWarning(formatCount(flagCount, 'open flag'));
  if (itemCount === 0) return createNotice('No items yet');
  return createNotice(`${formatCount(itemCount, 'item')} to approve`);
}

function describeApproval(job: Job, documents: ScopeDocuments, hasStaleQuote: boolean): NextStep {
  if (job.status === 'sent' && job.sentAt) {
    return createNotice(`Emailed ${format(job.sentAt, 'MMM d')}`);
  }
  if (job.isOverLimit) return OVER_LIMIT_WARNING;
  if (hasStaleQuote) return createWarning('Quote is out of date');
  const unpricedCount = documents.quote ? countUnpricedLines(documents.quote) : 0;
  if (unpricedCount > 0) return createWarning(`${formatCount(unpricedCount, 'item')} not priced`);
  return createNotice('Ready to send');
}

export function summarizeJob(job: Job, documents: ScopeDocuments): JobSummary {
  if (!hasScope(job)) return { ...describeProcessing(job), quoteTotal: null };
  const { quote, items } = documents;
  const hasStaleQuote = quote !== null && !isQuoteCurrent(quote, items);
  const nextStep =
    job.status === 'review'
      ? describeReview(documents)
      : describeApproval(job, documents, hasStaleQuote);
  return { ...nextStep, quoteTotal: quote && !hasStaleQuote ? quote.total : null };
}
