import { useMemo } from 'react';

import type { SearchResult } from '@/lib/api/generated';
import type { Job, RecordsById } from '@/types/records';
import {
  filterJobs,
  findJobs,
  type JobFilter,
  type JobFilterOption,
  listFilterOptions,
  sortJobsNewestFirst,
} from '@/utils/jobList';

import { useJobs } from './useLocalData';

interface JobList {
  jobs: readonly Job[];
  /** The transcript lines and items that match the query. */
  matchesByJobId: RecordsById<SearchResult[]>;
  filterOptions: JobFilterOption[];
}

function groupResultsByJob(results: readonly SearchResult[]): RecordsById<SearchResult[]> {
  const groups: Record<string, SearchResult[]> = {};
  for (const result of results) (groups[result.jobId] ??= []).push(result);
  return groups;
}

/**
 * Lists the jobs whose customer or address matches `query`, then those found only through
 * `contentResults`.
 */
export function useJobList(
  query: string,
  filter: JobFilter,
  contentResults: readonly SearchResult[],
): JobList {
  const jobsById = useJobs();
  const sortedJobs = useMemo(() => sortJobsNewestFirst(jobsById), [jobsById]);
  const matchesByJobId = useMemo(() => groupResultsByJob(contentResults), [contentResults]);

  return useMemo(() => {
    const localJobs = findJobs(sortedJobs, query);
    const contentJobs = Object.keys(matchesByJobId)
      .flatMap((jobId) => jobsById[jobId] ?? [])
      .filter((job) => !localJobs.includes(job));
    const jobs = localJobs.concat(contentJobs);
    return {
      jobs: filterJobs(jobs, filter),
      matchesByJobId,
      filterOptions: listFilterOptions(jobs, filter),
    };
  }, [filter, jobsById, matchesByJobId, query, sortedJobs]);
}
