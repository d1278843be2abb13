import { NEW_JOB_STATE } from '@/lib/sync/applyOperation';
import type { Job, Quote, ScopeItem } from '@/types/records';

import { summarizeJob } from './jobSummary';
import { computeScopeHash } from './scopeHash';

const createJob = (fields: Partial<Job>) => ({ ...NEW_JOB_STATE, ...fields }) as Job;
const item = {
  id: 'a',
  area: 'Kitchen',
  trade: 'Painting',
  description: 'Paint walls',
  quantity: 400,
  unit: 'sq ft',
  flag: 'none',
  isExcluded: false,
} as ScopeItem;
const quote = {
  scopeHash: computeScopeHash([item]),
  total: 108_000,
  lines: [{ unitPrice: 250 }],
} as Quote;
const approvedJob = createJob({ status: 'approved' });

test.each<[Partial<Job>, string]>([
  [{ status: 'draft_recording' }, 'Ready to record'],
  [{ status: 'queued' }, 'Waiting to upload'],
  [{ status: 'queued', isOverLimit: true }, 'On hold: over your plan’s monthly limit'],
  [{ status: 'failed', failureReason: 'No speech detected' }, 'No speech detected'],
  [{ status: 'review' }, '1 item to approve'],
  [{ status: 'approved' }, 'Ready to send'],
  [{ status: 'sent', sentAt: new Date(2027, 2, 4).toISOString() }, 'Emailed Mar 4'],
])('describes %j as "%s"', (fields, expectedText) => {
  expect(summarizeJob(createJob(fields), { items: [item], quote: null }).text).toBe(expectedText);
});

test('counts the open flags of a job in review', () => {
  const items = [
    item,
    { ...item, flag: 'unclear' as const },
    { ...item, flag: 'assumed' as const },
  ];
  const summary = summarizeJob(createJob({ status: 'review' }), { items, quote: null });
  expect(summary).toMatchObject({ text: '2 open flags', needsAttention: true });
});

test('gives the total of a current quote', () => {
  expect(summarizeJob(approvedJob, { items: [item], quote }).quoteTotal).toBe(108_000);
});

test('withholds the total of a quote for an earlier scope', () => {
  const summary = summarizeJob(approvedJob, { items: [{ ...item, quantity: 500 }], quote });
  expect(summary).toMatchObject({ text: 'Quote is out of date', quoteTotal: null });
});

test('warns when the total leaves out an unpriced line', () => {
  const partialQuote = { ...quote, lines: [{ unitPrice: null }] } as Quote;
  const summary = summarizeJob(approvedJob, { items: [item], quote: partialQuote });
  expect(summary.text).toBe('1 item not priced');
});
