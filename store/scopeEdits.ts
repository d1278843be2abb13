import { getJobDocuments, type LocalData } from '@/lib/sync/localData';
import type { ScopeItem } from '@/types/records';
import type { FlagDecision } from '@/utils/flags';
import { formatCount } from '@/utils/formatCount';
import { isJobApproved } from '@/utils/jobStatus';
import { findArea, type ItemContent, listAreas, RESOLVED_FLAG } from '@/utils/scopeItem';
import { type Drop, type MoveDirection, moveRow } from '@/utils/scopeOrder';
import { buildIncludedRows } from '@/utils/scopeRows';

import type { ItemActions } from './actions/itemActions';

/** A stored edit, described in the contractor's words. */
export interface EditResult {
  title: string;
  detail: string;
  onUndo?: () => void;
}

/** Each function returns null when there is nothing to announce, or the edit was not stored. */
export interface ScopeEdits {
  addItem(content: ItemContent): EditResult | null;
  /** Adds the item again if another phone has deleted it meanwhile. */
  saveItem(itemId: string, content: ItemContent): EditResult | null;
  /** "keep" and "exclude" also clear the items' flags. */
  settleItems(items: readonly ScopeItem[], decision: FlagDecision): EditResult | null;
  /** Merges the two areas when `name` is another of the job's areas. */
  renameArea(area: string, name: string): EditResult | null;
  moveRow(rowKey: string, direction: MoveDirection): void;
  dropItem(item: ScopeItem, drop: Drop): EditResult | null;
}

const DECISION_TITLES: Record<FlagDecision, string> = {
  keep: 'Kept in scope',
  exclude: 'Moved to Not included',
  remove: 'Removed',
};

function describeItems(items: readonly ScopeItem[]): string {
  return (items.length === 1 && items[0]?.description) || formatCount(items.length, 'item');
}

export function createScopeEdits(
  jobId: string,
  actions: ItemActions,
  getData: () => LocalData,
): ScopeEdits {
  const getItems = () => getJobDocuments(getData(), jobId).items;

  function isApproved(): boolean {
    const job = getData().jobs[jobId];
    return job !== undefined && isJobApproved(job);
  }

  function applyEdit(write: () => boolean, result: EditResult): EditResult | null {
    const wasApproved = isApproved();
    if (!write()) return null;
    return wasApproved && !isApproved() ? { ...result, detail: 'Back in review' } : result;
  }

  function updateItems(
    items: readonly ScopeItem[],
    fields: Partial<ItemContent>,
    title: string,
  ): EditResult | null {
    const edits = items.map(({ id }) => ({ id, ...fields }));
    const undoEdits = items.map((item) => ({
      id: item.id,
      ...Object.fromEntries(Object.entries(item).filter(([name]) => name in fields)),
    }));
    return applyEdit(() => actions.updateItems(jobId, edits), {
      title,
      detail: describeItems(items),
      onUndo: () => actions.updateItems(jobId, undoEdits),
    });
  }

  function addItem(content: ItemContent): EditResult | null {
    return applyEdit(() => actions.addItems(jobId, [content]), {
      title: `Added to ${content.area}`,
      detail: content.description,
    });
  }

  function reorderItems(includedItems: readonly ScopeItem[]): void {
    const items = [...includedItems, ...getItems().filter((item) => item.isExcluded)];
    actions.reorderItems(
      jobId,
      items.map(({ id }) => id),
    );
  }

  return {
    addItem,

    moveRow: (rowKey, direction) =>
      reorderItems(moveRow(buildIncludedRows(getItems()), rowKey, direction)),

    saveItem(itemId, content) {
      if (!getItems().some(({ id }) => id === itemId)) return addItem(content);
      return applyEdit(() => actions.updateItems(jobId, [{ ...content, id: itemId }]), {
        title: 'Item saved',
        detail: content.description,
      });
    },

    settleItems(items, decision) {
      const title = DECISION_TITLES[decision];
      if (decision !== 'remove') {
        return updateItems(items, { ...RESOLVED_FLAG, isExcluded: decision === 'exclude' }, title);
      }
      const itemIds = items.map(({ id }) => id);
      return applyEdit(() => actions.deleteItems(jobId, itemIds), {
        title,
        detail: describeItems(items),
        onUndo: () => actions.addItems(jobId, items),
      });
    },

    renameArea(area, name) {
      const otherAreas = listAreas(getItems()).filter((other) => other !== area);
      const targetArea = findArea(otherAreas, name);
      const title = targetArea ? `Merged into ${targetArea}` : `Renamed to ${name}`;
      const items = getItems().filter((item) => item.area === area);
      return updateItems(items, { area: targetArea ?? name }, title);
    },

    dropItem(item, { items, newArea }) {
      const previousItems = getItems().filter(({ isExcluded }) => !isExcluded);
      reorderItems(items);
      const result = newArea ? updateItems([item], { area: newArea }, `Moved to ${newArea}`) : null;
      if (!result) return null;
      return {
        ...result,
        onUndo() {
          result.onUndo?.();
          reorderItems(previousItems);
        },
      };
    },
  };
}
