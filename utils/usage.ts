import { addMonths, startOfMonth } from 'date-fns';

import type { Account } from '@/types/records';

import { formatCount } from './formatCount';

export interface Usage {
  jobCount: number;
  monthlyJobLimit: number | null;
  resetsAt: Date;
  isLimitReached: boolean;
}

/**
 * Adds the jobs that the server has not counted yet to its last count, which no longer applies
 * once its month has ended.
 */
export function computeUsage(
  serverUsage: Account['usage'],
  unsyncedJobTimestamps: readonly string[],
  now: Date,
): Usage {
  const monthStart = startOfMonth(now);
  const serverJobCount = now < new Date(serverUsage.resetsAt) ? serverUsage.jobCount : 0;
  const unsyncedJobs = unsyncedJobTimestamps.filter(
    (createdAt) => new Date(createdAt) >= monthStart,
  );
  const jobCount = serverJobCount + unsyncedJobs.length;
  const { monthlyJobLimit } = serverUsage;
  return {
    jobCount,
    monthlyJobLimit,
    resetsAt: addMonths(monthStart, 1),
    isLimitReached: monthlyJobLimit !== null && jobCount >= monthlyJobLimit,
  };
}

/** Returns "2 of 3 jobs this month", or "12 jobs this month" for a plan with no limit. */
export function formatUsage({ jobCount, monthlyJobLimit }: Usage): string {
  return monthlyJobLimit === null
    ? `${formatCount(jobCount, 'job')} this month`
    : `${jobCount} of ${monthlyJobLimit} jobs this month`;
}
