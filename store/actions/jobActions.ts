import { createId } from '@/lib/createId';
import { getJobDocuments } from '@/lib/sync/localData';
import type { JobFields, Operation } from '@/lib/sync/operation';
import { computeScopeHash } from '@/utils/scopeHash';

import type { ActionContext } from './actionContext';
import { buildNewItemOperations } from './itemActions';

export type JobDetails = Omit<JobFields, 'id' | 'createdAt' | 'updatedAt'>;

export interface JobActions {
  /** Returns the new job's id, or null when it could not be stored. */
  createJob(details?: Partial<JobDetails>): string | null;
  updateJob(jobId: string, details: Partial<JobDetails>): boolean;
  deleteJob(jobId: string): boolean;
  retryProcessing(jobId: string): boolean;
  /** Moves the job to review with its template's tasks, each flagged as assumed. */
  startManualScope(jobId: string): boolean;
  approveJob(jobId: string): boolean;
}

const BLANK_DETAILS: JobDetails = {
  customerName: '',
  customerEmail: null,
  siteAddress: null,
  templateId: null,
};

export function createJobActions(context: ActionContext): JobActions {
  const { getData, createTimestamp, commit } = context;

  function buildTemplateOperations(jobId: string): Operation[] {
    const { jobs, templates } = getData();
    const template = templates[jobs[jobId]?.templateId ?? ''];
    if (!template) return [];
    const flagReason = `From the ${template.name} template. Confirm it’s part of this job.`;
    const items = template.tasks.map((task) => ({ ...task, flag: 'assumed' as const, flagReason }));
    return buildNewItemOperations(context, jobId, items);
  }

  return {
    createJob(details) {
      const jobId = createId();
      const createdAt = createTimestamp();
      const job = { ...BLANK_DETAILS, ...details, id: jobId, createdAt, updatedAt: createdAt };
      return commit([{ type: 'putJob', jobId, job }]) ? jobId : null;
    },

    updateJob(jobId, details) {
      const storedJob = getData().jobs[jobId];
      if (!storedJob) return false;
      const { id, customerName, customerEmail, siteAddress, templateId, createdAt } = storedJob;
      const storedFields = { id, customerName, customerEmail, siteAddress, templateId, createdAt };
      const job = { ...storedFields, ...details, updatedAt: createTimestamp(storedJob.updatedAt) };
      return commit([{ type: 'putJob', jobId, job }]);
    },

    deleteJob: (jobId) => commit([{ type: 'deleteJob', jobId }]),

    retryProcessing: (jobId) => commit([{ type: 'processJob', jobId }]),

    startManualScope: (jobId) =>
      commit([{ type: 'startManualScope', jobId }, ...buildTemplateOperations(jobId)]),

    approveJob(jobId) {
      const scopeHash = computeScopeHash(getJobDocuments(getData(), jobId).items);
      return commit([{ type: 'approveJob', jobId, scopeHash, approvedAt: createTimestamp() }]);
    },
  };
}
