import { NEW_JOB_STATE } from '@/lib/sync/applyOperation';
import type { JobFields } from '@/lib/sync/operation';
import type { ScopeItem } from '@/types/records';
import { isJobApproved } from '@/utils/jobStatus';
import { computeScopeHash, hasSameContent } from '@/utils/scopeHash';

import type { MemoryAccount } from '../memoryAccount';
import { ErrorReply, type RouteContext, type Routes } from '../route';

type ItemOrder = RouteContext<{ itemIds: string[]; updatedAt: string }>;

function withdrawApproval(account: MemoryAccount, jobId: string): void {
  if (!isJobApproved(account.getJob(jobId))) return;
  account.updateJob(jobId, { status: 'review', approvedAt: null });
}

function countNewJob(account: MemoryAccount): { isOverLimit: boolean } {
  account.monthJobCount += 1;
  return {
    isOverLimit: account.monthJobCount > (account.summary.usage.monthlyJobLimit ?? Infinity),
  };
}

export const jobRoutes: Routes = {
  'PUT /jobs/:id': ({ account, id, body }: RouteContext<JobFields>) => {
    account.rejectDeletedId(id);
    const storedJob = account.find('job', id);
    const updatedAt = account.resolveWrite(id, body.updatedAt, storedJob?.updatedAt);
    if (!updatedAt) return storedJob;
    const serverFields = storedJob ?? { ...NEW_JOB_STATE, ...countNewJob(account) };
    const templateId = account.find('template', body.templateId ?? '')?.id ?? null;
    return account.save('job', id, { ...serverFields, ...body, templateId, updatedAt });
  },

  'DELETE /jobs/:id': ({ account, id }) => account.delete('job', id),

  'POST /jobs/:id/manual-scope': ({ account, id }) => {
    const job = account.getJob(id);
    if (job.status !== 'draft_recording' && job.status !== 'failed') return job;
    return account.updateJob(id, { status: 'review', failureReason: null });
  },

  'POST /jobs/:id/approve': ({ account, id, body }: RouteContext<{ scopeHash: string }>) => {
    const job = account.getJob(id);
    const items = account.listItems(id);
    if (computeScopeHash(items) !== body.scopeHash) {
      throw new ErrorReply(409, 'scope_changed', 'The scope changed on another phone.');
    }
    if (items.some(({ flag }) => flag !== 'none')) {
      throw new ErrorReply(409, 'open_flags', 'Resolve every flag first.');
    }
    if (job.status !== 'review') return job;
    return account.updateJob(id, { status: 'approved', approvedAt: account.now });
  },

  'PUT /jobs/:id/item-order': ({ account, id, body }: ItemOrder) => {
    const { itemOrderUpdatedAt } = account.getJob(id);
    const updatedAt = account.resolveWrite(`${id}/order`, body.updatedAt, itemOrderUpdatedAt);
    if (!updatedAt) return;
    body.itemIds.forEach((itemId, sortOrder) => {
      const item = account.find('item', itemId);
      if (item) account.save('item', itemId, { ...item, sortOrder });
    });
    account.updateJob(id, { itemOrderUpdatedAt: updatedAt });
  },

  'PUT /items/:id': ({ account, id, body }: RouteContext<ScopeItem>) => {
    account.rejectDeletedId(id);
    const job = account.getJob(body.jobId);
    const storedItem = account.find('item', id);
    const updatedAt = account.resolveWrite(id, body.updatedAt, storedItem?.updatedAt);
    if (!updatedAt) return storedItem;
    const sortOrder = storedItem?.sortOrder ?? body.sortOrder;
    const rateId = account.find('rate', body.rateId ?? '')?.id ?? null;
    const item = account.save('item', id, { ...body, sortOrder, rateId, updatedAt });
    if (!storedItem || !hasSameContent(storedItem, item) || item.flag !== 'none') {
      withdrawApproval(account, job.id);
    }
    return item;
  },

  'DELETE /items/:id': ({ account, id }) => {
    const item = account.find('item', id);
    if (!item) return;
    account.delete('item', id);
    withdrawApproval(account, item.jobId);
  },
};
