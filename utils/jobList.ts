import type { Job, JobStatus, RecordsById } from '@/types/records';

import { normalizeSearchText, splitSearchTerms } from './searchText';

const FILTER_LABELS = {
  all: 'All',
  failed: 'Failed',
  review: 'In review',
  approved: 'Approved',
  sent: 'Sent',
  processing: 'Processing',
  notRecorded: 'Not recorded',
};

export type JobFilter = keyof typeof FILTER_LABELS;

export interface JobFilterOption {
  value: JobFilter;
  label: string;
  count: number;
}

const FILTERS_BY_STATUS: Record<JobStatus, JobFilter> = {
  draft_recording: 'notRecorded',
  queued: 'processing',
  transcribing: 'processing',
  drafting: 'processing',
  review: 'review',
  approved: 'approved',
  sent: 'sent',
  failed: 'failed',
};

/** A job keeps its identity until it changes, so its text is normalized once. */
const searchTextCache = new WeakMap<Job, string>();

function getSearchText(job: Job): string {
  let searchText = searchTextCache.get(job);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${job.customerName} ${job.siteAddress ?? ''}`);
    searchTextCache.set(job, searchText);
  }
  return searchText;
}

export function sortJobsNewestFirst(jobs: RecordsById<Job>): Job[] {
  // ISO 8601 times in UTC sort as text.
  return Object.values(jobs).sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}

/** Returns the jobs whose customer name and address together hold every word of `query`. */
export function findJobs(jobs: readonly Job[], query: string): readonly Job[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return jobs;
  return jobs.filter((job) => {
    const searchText = getSearchText(job);
    return terms.every((term) => searchText.includes(term));
  });
}

export function filterJobs(jobs: readonly Job[], filter: JobFilter): readonly Job[] {
  return filter === 'all' ? jobs : jobs.filter((job) => FILTERS_BY_STATUS[job.status] === filter);
}

/** Returns the filters that match any of `jobs`, and always "All" and `selectedFilter`. */
export function listFilterOptions(
  jobs: readonly Job[],
  selectedFilter: JobFilter,
): JobFilterOption[] {
  const filters = Object.keys(FILTER_LABELS) as JobFilter[];
  return filters
    .map((value) => ({ value, label: FILTER_LABELS[value], count: filterJobs(jobs, value).length }))
    .filter(({ value, count }) => count > 0 || value === 'all' || value === selectedFilter);
}
