import type { Job, JobDocuments, ScopeItem } from '@/types/records';
import { isJobApproved } from '@/utils/jobStatus';
import { mergeRecordList, overlayRecord, sortItems } from '@/utils/records';
import { hasSameContent } from '@/utils/scopeHash';
import { getLaterTimestamp } from '@/utils/timestamps';

import type { JobOperation } from './operation';

/** An omitted property is unchanged. */
interface JobChange {
  job?: Job;
  documents?: JobDocuments;
}

function withdrawApproval(job: Job): Job {
  return isJobApproved(job) ? { ...job, status: 'review', approvedAt: null } : job;
}

function leaveUnprocessedStatus(job: Job, status: 'queued' | 'review'): JobChange {
  const isUnprocessed = job.status === 'draft_recording' || job.status === 'failed';
  return isUnprocessed ? { job: { ...job, status, failureReason: null, progressPct: 0 } } : {};
}

function putItem(job: Job, documents: JobDocuments, item: ScopeItem): JobChange {
  const storedItem = documents.items.find(({ id }) => id === item.id);
  const sortOrder = storedItem?.sortOrder ?? item.sortOrder;
  const changedItem = overlayRecord(storedItem, { ...item, sortOrder });
  const keepsApproval = storedItem && hasSameContent(storedItem, item) && item.flag === 'none';
  return {
    job: keepsApproval ? job : withdrawApproval(job),
    documents: { ...documents, items: sortItems(mergeRecordList(documents.items, [changedItem])) },
  };
}

function reorderItems(items: readonly ScopeItem[], itemIds: readonly string[]): ScopeItem[] {
  const sortOrders = new Map(itemIds.map((id, index) => [id, index]));
  return sortItems(
    items.map((item) => {
      const sortOrder = sortOrders.get(item.id) ?? item.sortOrder;
      return sortOrder === item.sortOrder ? item : { ...item, sortOrder };
    }),
  );
}

/** Applies an operation on an existing job's status, items or quote. */
export function applyJobOperation(
  job: Job,
  documents: JobDocuments,
  operation: Exclude<JobOperation, { type: 'putJob' | 'deleteJob' }>,
): JobChange {
  switch (operation.type) {
    case 'processJob':
      return leaveUnprocessedStatus(job, 'queued');
    case 'startManualScope':
      return leaveUnprocessedStatus(job, 'review');
    case 'approveJob':
      return job.status === 'review'
        ? { job: { ...job, status: 'approved', approvedAt: operation.approvedAt } }
        : {};
    case 'putItem':
      return putItem(job, documents, operation.item);
    case 'deleteItem': {
      const items = mergeRecordList(documents.items, [], [operation.itemId]);
      const wasDeleted = items.length < documents.items.length;
      return wasDeleted ? { job: withdrawApproval(job), documents: { ...documents, items } } : {};
    }
    case 'putItemOrder': {
      const itemOrderUpdatedAt = getLaterTimestamp(operation.updatedAt, job.itemOrderUpdatedAt);
      return {
        job: { ...job, itemOrderUpdatedAt },
        documents: { ...documents, items: reorderItems(documents.items, operation.itemIds) },
      };
    }
    case 'putQuote':
      return {
        documents: { ...documents, quote: overlayRecord(documents.quote, operation.quote) },
      };
    case 'deleteQuote':
      return documents.quote?.id === operation.quoteId
        ? { documents: { ...documents, quote: null } }
        : {};
  }
}
