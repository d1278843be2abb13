import type { Proposal, Quote, ScopeItem } from '@/lib/api/generated';

export type {
  Account,
  ItemFlag,
  Job,
  JobStatus,
  Plan,
  Profile,
  Proposal,
  Quote,
  QuoteLine,
  Rate,
  RateImportPreview,
  RateRow,
  ScopeItem,
  SkippedRow,
  Template,
  TemplateTask,
  Transcript,
  TranscriptSegment,
} from '@/lib/api/generated';

export type RecordsById<T> = Readonly<Record<string, T>>;

/** The records that belong to one job, apart from its transcript. */
export interface JobDocuments {
  /** Sorted by `sortOrder`. */
  items: readonly ScopeItem[];
  quote: Quote | null;
  proposals: readonly Proposal[];
}
