import type { ScopeItem } from '@/types/records';

import { formatCount } from './formatCount';
import { buildScopeRows, getRowItems } from './scopeRows';

export type FlagDecision = 'keep' | 'exclude' | 'remove';

/** What the flag review shows at a time: a single item, or all of the assumed tasks. */
export type FlagStep = readonly [ScopeItem, ...ScopeItem[]];

export function countOpenFlags(items: readonly ScopeItem[]): number {
  return items.filter((item) => item.flag !== 'none').length;
}

/** True for a task that no spoken words support, such as one from the job's template. */
function isAssumedTask(item: ScopeItem): boolean {
  return item.flag === 'assumed' && item.sourceSegmentIdx === null;
}

/** Returns the open flags in display order, with the assumed tasks last. */
export function listFlagSteps(items: readonly ScopeItem[]): FlagStep[] {
  const flaggedItems = getRowItems(buildScopeRows(items)).filter((item) => item.flag !== 'none');
  const steps = flaggedItems.filter((item) => !isAssumedTask(item)).map((item): FlagStep => [item]);
  const [firstTask, ...otherTasks] = flaggedItems.filter(isAssumedTask);
  return firstTask ? [...steps, [firstTask, ...otherTasks]] : steps;
}

/** Returns why the scope cannot be approved, in the contractor's words, or null when it can. */
export function getApprovalBlocker(items: readonly ScopeItem[]): string | null {
  const flagCount = countOpenFlags(items);
  if (flagCount > 0) return `Settle ${formatCount(flagCount, 'flag')} to approve`;
  if (items.length === 0) return 'Add an item to approve';
  return items.every((item) => item.isExcluded) ? 'Include an item to approve' : null;
}
