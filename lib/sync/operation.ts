import type { Job, Profile, Quote, Rate, ScopeItem, Template } from '@/types/records';

export type ProfileFields = Omit<Profile, 'logoUrl'>;

export type JobFields = Pick<
  Job,
  'id' | 'customerName' | 'customerEmail' | 'siteAddress' | 'templateId' | 'createdAt' | 'updatedAt'
>;

/** One change made on the phone. Each maps to one request that is safe to repeat. */
export type Operation =
  | { type: 'putProfile'; profile: ProfileFields }
  | { type: 'putJob'; jobId: string; job: JobFields }
  | { type: 'deleteJob'; jobId: string }
  | { type: 'processJob'; jobId: string }
  | { type: 'startManualScope'; jobId: string }
  | { type: 'approveJob'; jobId: string; scopeHash: string; approvedAt: string }
  | { type: 'putItem'; jobId: string; item: ScopeItem }
  | { type: 'deleteItem'; jobId: string; itemId: string }
  | { type: 'putItemOrder'; jobId: string; itemIds: string[]; updatedAt: string }
  | { type: 'putQuote'; jobId: string; quote: Quote }
  | { type: 'deleteQuote'; jobId: string; quoteId: string }
  | { type: 'putRate'; rate: Rate }
  | { type: 'deleteRate'; rateId: string }
  | { type: 'putTemplate'; template: Template }
  | { type: 'deleteTemplate'; templateId: string };

export type JobOperation = Extract<Operation, { jobId: string }>;
