import type { ApiError } from '../api/apiError';
import type { LocalData } from './localData';
import type { Operation } from './operation';
import type { RejectedChange } from './outbox';

function getTitle(operation: Operation, data: LocalData): string {
  if ('jobId' in operation) {
    const customerName = data.jobs[operation.jobId]?.customerName;
    const jobName = customerName ? `the job for ${customerName}` : 'a job';
    if (operation.type === 'approveJob') return `Couldn’t approve ${jobName}`;
    if (operation.type === 'processJob') return `Couldn’t process ${jobName}`;
    return `Couldn’t save a change to ${jobName}`;
  }
  switch (operation.type) {
    case 'putProfile':
      return 'Couldn’t save your business profile';
    case 'putRate':
      return `Couldn’t save the rate “${operation.rate.name}”`;
    case 'deleteRate':
      return 'Couldn’t delete a rate';
    case 'putTemplate':
      return `Couldn’t save the template “${operation.template.name}”`;
    case 'deleteTemplate':
      return 'Couldn’t delete a template';
  }
}

export function describeRejection(
  operation: Operation,
  error: ApiError,
  data: LocalData,
): RejectedChange {
  const fieldMessages = Object.values(error.fields).flat();
  return {
    title: getTitle(operation, data),
    reason: fieldMessages.length > 0 ? fieldMessages.join(' ') : error.message,
    jobId: 'jobId' in operation ? operation.jobId : null,
  };
}
