import type { Job } from '@/types/records';

/** A sent job counts as approved until its scope changes. */
export function isJobApproved(job: Pick<Job, 'status'>): boolean {
  return job.status === 'approved' || job.status === 'sent';
}

export function hasScope(job: Pick<Job, 'status'>): boolean {
  return job.status === 'review' || isJobApproved(job);
}

/** True while the server holds the job's audio and is expected to report progress. */
export function isJobProcessing(job: Job): boolean {
  const isWaitingForWorker = job.status === 'queued' && job.recording !== null && !job.isOverLimit;
  return isWaitingForWorker || job.status === 'transcribing' || job.status === 'drafting';
}
