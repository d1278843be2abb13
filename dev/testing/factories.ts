import { createId } from '@/lib/createId';
import { NEW_JOB_STATE } from '@/lib/sync/applyOperation';
import { ITEM_DEFAULTS } from '@/store/actions/itemActions';
import { BLANK_PROFILE } from '@/store/actions/profileActions';
import type { Job, Profile, Rate, ScopeItem } from '@/types/records';

import type { MemoryAccount } from '../memoryApi/memoryAccount';

// Each function stores a record on the in-memory server, for a phone to pull.

const UPDATED_AT = '2020-01-01T00:00:00.000Z';

export function seedProfile(account: MemoryAccount, fields: Partial<Profile> = {}): Profile {
  const profile = { ...BLANK_PROFILE, name: 'Oak Street Remodeling', logoUrl: null, ...fields };
  return account.save('profile', account.id, { updatedAt: UPDATED_AT, ...profile });
}

export function seedJob(account: MemoryAccount, fields: Partial<Job> = {}): Job {
  const job: Job = {
    ...NEW_JOB_STATE,
    id: createId(),
    customerName: 'Dana Ortiz',
    customerEmail: 'dana@example.com',
    siteAddress: '418 Alder Lane',
    templateId: null,
    status: 'review',
    createdAt: account.now,
    updatedAt: UPDATED_AT,
    ...fields,
  };
  return account.save('job', job.id, job);
}

export function seedItem(
  account: MemoryAccount,
  jobId: string,
  fields: Partial<ScopeItem> = {},
): ScopeItem {
  const item: ScopeItem = {
    ...ITEM_DEFAULTS,
    id: createId(),
    jobId,
    area: 'Kitchen',
    trade: 'Painting',
    description: 'Paint walls',
    quantity: 400,
    unit: 'sq ft',
    sortOrder: fields.sortOrder ?? account.listItems(jobId).length,
    updatedAt: UPDATED_AT,
    ...fields,
  };
  return account.save('item', item.id, item);
}

export function seedRate(account: MemoryAccount, fields: Partial<Rate> = {}): Rate {
  const rate: Rate = {
    id: createId(),
    trade: 'Painting',
    name: 'Paint walls',
    unit: 'sq ft',
    unitPrice: 250,
    updatedAt: UPDATED_AT,
    ...fields,
  };
  return account.save('rate', rate.id, rate);
}
