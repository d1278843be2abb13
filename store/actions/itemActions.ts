import { createId } from '@/lib/createId';
import { getJobDocuments } from '@/lib/sync/localData';
import type { Operation } from '@/lib/sync/operation';
import type { ScopeItem } from '@/types/records';

import type { ActionContext } from './actionContext';

export type ItemFields = Omit<ScopeItem, 'id' | 'jobId' | 'updatedAt'>;
export type NewItem = Pick<ItemFields, 'area' | 'trade' | 'description'> & Partial<ItemFields>;
export type ItemEdit = { id: string } & Partial<Omit<ItemFields, 'sortOrder'>>;

export interface ItemActions {
  /** Each item gets a new id, and goes last unless it has a `sortOrder`. Also undoes a delete. */
  addItems(jobId: string, items: readonly NewItem[]): boolean;
  updateItems(jobId: string, edits: readonly ItemEdit[]): boolean;
  deleteItems(jobId: string, itemIds: readonly string[]): boolean;
  reorderItems(jobId: string, itemIds: readonly string[]): boolean;
}

export const ITEM_DEFAULTS = {
  quantity: null,
  unit: null,
  quantityExpression: null,
  flag: 'none',
  flagReason: null,
  sourceSegmentIdx: null,
  rateId: null,
  isExcluded: false,
} as const;

export function buildNewItemOperations(
  { getData, createTimestamp }: ActionContext,
  jobId: string,
  items: readonly NewItem[],
): Operation[] {
  const lastSortOrder = getJobDocuments(getData(), jobId).items.at(-1)?.sortOrder ?? -1;
  return items.map((fields, index) => ({
    type: 'putItem',
    jobId,
    item: {
      ...ITEM_DEFAULTS,
      sortOrder: lastSortOrder + 1 + index,
      ...fields,
      id: createId(),
      jobId,
      updatedAt: createTimestamp(),
    },
  }));
}

export function createItemActions(context: ActionContext): ItemActions {
  const { getData, createTimestamp, commit } = context;
  return {
    addItems: (jobId, items) => commit(buildNewItemOperations(context, jobId, items)),

    updateItems(jobId, edits) {
      const editsById = new Map(edits.map((edit) => [edit.id, edit]));
      const operations = getJobDocuments(getData(), jobId)
        .items.filter(({ id }) => editsById.has(id))
        .map((item): Operation => {
          const updatedAt = createTimestamp(item.updatedAt);
          return {
            type: 'putItem',
            jobId,
            item: { ...item, ...editsById.get(item.id), updatedAt },
          };
        });
      return commit(operations);
    },

    deleteItems: (jobId, itemIds) =>
      commit(itemIds.map((itemId) => ({ type: 'deleteItem', jobId, itemId }))),

    reorderItems(jobId, itemIds) {
      const updatedAt = createTimestamp(getData().jobs[jobId]?.itemOrderUpdatedAt);
      return commit([{ type: 'putItemOrder', jobId, itemIds: [...itemIds], updatedAt }]);
    },
  };
}
