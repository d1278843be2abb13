import type { ScopeItem } from '@/types/records';

import { getRowItems, type IncludedRow } from './scopeRows';

export type MoveDirection = -1 | 1;

export interface Drop {
  /** The included items in their new order. */
  items: ScopeItem[];
  /** Set when the item landed in another area. */
  newArea?: string;
}

function getGroupKey(item: ScopeItem, target: ScopeItem): (other: ScopeItem) => string {
  if (item.area !== target.area) return (other) => other.area;
  if (item.trade !== target.trade) return (other) => JSON.stringify([other.area, other.trade]);
  return (other) => other.id;
}

/**
 * Moves `item` past `target` in `items`, which are in display order. Groups stay whole: passing
 * another trade moves the item's whole trade, and passing another area moves its whole area.
 */
function movePast(items: readonly ScopeItem[], item: ScopeItem, target: ScopeItem): ScopeItem[] {
  if (item === target) return [...items];
  const getKey = getGroupKey(item, target);
  const movedItems = items.filter((other) => getKey(other) === getKey(item));
  const otherItems = items.filter((other) => getKey(other) !== getKey(item));
  const otherKeys = otherItems.map(getKey);
  const index =
    items.indexOf(item) > items.indexOf(target)
      ? otherKeys.indexOf(getKey(target))
      : otherKeys.lastIndexOf(getKey(target)) + 1;
  return [...otherItems.slice(0, index), ...movedItems, ...otherItems.slice(index)];
}

/** Moves the item or the area with `rowKey` past its neighbor. */
export function moveRow(
  rows: readonly IncludedRow[],
  rowKey: string,
  direction: MoveDirection,
): ScopeItem[] {
  const items = getRowItems(rows);
  const row = rows.find(({ key }) => key === rowKey);
  const rowItems = items.filter((item) =>
    row?.type === 'area' ? item.area === row.area : item === row?.item,
  );
  const item = rowItems.at(direction === 1 ? -1 : 0);
  const target = item && items[items.indexOf(item) + direction];
  return item && target ? movePast(items, item, target) : items;
}

/** Applies the drag of the item at `fromIndex` to `toIndex`. */
export function dropRow(rows: readonly IncludedRow[], fromIndex: number, toIndex: number): Drop {
  const items = getRowItems(rows);
  const row = rows[fromIndex];
  // Row 0 is the first area's heading, and nothing goes above it.
  const dropIndex = Math.max(toIndex, 1);
  const targetRow = rows[dropIndex];
  if (row?.type !== 'item' || !targetRow) return { items };
  if (targetRow.type === 'item' && targetRow.item.area === row.item.area) {
    return { items: movePast(items, row.item, targetRow.item) };
  }

  const movedRows = rows.filter((other) => other !== row);
  const rowAbove = movedRows[dropIndex - 1];
  movedRows.splice(dropIndex, 0, row);
  const newArea = rowAbove?.type === 'area' ? rowAbove.area : rowAbove?.item.area;
  return { items: getRowItems(movedRows), newArea };
}
