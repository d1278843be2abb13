import { omitRecords, overlayRecord, upsertRecords } from '@/utils/records';

import { applyJobOperation } from './applyJobOperation';
import { getJobDocuments, type LocalData } from './localData';
import type { JobFields, Operation } from './operation';

/** The fields that the server owns, as it sets them on a new job. */
export const NEW_JOB_STATE = {
  status: 'draft_recording',
  failureReason: null,
  progressPct: 0,
  approvedAt: null,
  sentAt: null,
  itemOrderUpdatedAt: null,
  possiblyMissedSegmentIndexes: [] as number[],
  isOverLimit: false,
  recording: null,
} as const;

function putJob(data: LocalData, fields: JobFields): LocalData {
  const storedJob = data.jobs[fields.id];
  const job = overlayRecord(storedJob, { ...NEW_JOB_STATE, ...storedJob, ...fields });
  return { ...data, jobs: upsertRecords(data.jobs, [job]) };
}

/** Returns `data` as it is expected to be once the server has accepted `operation`. */
export function applyOperation(data: LocalData, operation: Operation): LocalData {
  switch (operation.type) {
    case 'putProfile': {
      const profile = { ...operation.profile, logoUrl: data.profile?.logoUrl ?? null };
      return { ...data, profile: overlayRecord(data.profile, profile) };
    }
    case 'putRate': {
      const rate = overlayRecord(data.rates[operation.rate.id], operation.rate);
      return { ...data, rates: upsertRecords(data.rates, [rate]) };
    }
    case 'deleteRate':
      return { ...data, rates: omitRecords(data.rates, [operation.rateId]) };
    case 'putTemplate': {
      const template = overlayRecord(data.templates[operation.template.id], operation.template);
      return { ...data, templates: upsertRecords(data.templates, [template]) };
    }
    case 'deleteTemplate':
      return { ...data, templates: omitRecords(data.templates, [operation.templateId]) };
    case 'putJob':
      return putJob(data, operation.job);
    case 'deleteJob':
      return { ...data, jobs: omitRecords(data.jobs, [operation.jobId]) };
    default: {
      const storedJob = data.jobs[operation.jobId];
      if (!storedJob) return data;
      const storedDocuments = getJobDocuments(data, operation.jobId);
      const { job = storedJob, documents } = applyJobOperation(
        storedJob,
        storedDocuments,
        operation,
      );
      return {
        ...data,
        jobs: job === storedJob ? data.jobs : upsertRecords(data.jobs, [job]),
        editedDocuments: documents
          ? { ...data.editedDocuments, [job.id]: documents }
          : data.editedDocuments,
      };
    }
  }
}
