import type { ScopeItem } from '@/types/records';

import { groupItems } from './groupItems';

export interface AreaRow {
  type: 'area';
  key: string;
  area: string;
  itemCount: number;
}

export interface ItemRow {
  type: 'item';
  key: string;
  item: ScopeItem;
  /** The label above the first item of a group: its trade, or its area under "Not included". */
  groupLabel: string | null;
  isLast: boolean;
}

interface ExcludedHeadingRow {
  type: 'excludedHeading';
  key: string;
  itemCount: number;
}

export type IncludedRow = AreaRow | ItemRow;
export type ScopeRow = IncludedRow | ExcludedHeadingRow;

function buildItemRows(items: readonly ScopeItem[], labelField: 'area' | 'trade'): ItemRow[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    groupLabel: item[labelField] === items[index - 1]?.[labelField] ? null : item[labelField],
    isLast: index === items.length - 1,
  }));
}

/** Returns a heading for each area, followed by its included items grouped by trade. */
export function buildIncludedRows(items: readonly ScopeItem[]): IncludedRow[] {
  return groupItems(items.filter((item) => !item.isExcluded)).flatMap((group) => [
    { type: 'area', key: `area/${group.area}`, area: group.area, itemCount: group.items.length },
    ...buildItemRows(group.items, 'trade'),
  ]);
}

export function buildScopeRows(items: readonly ScopeItem[]): ScopeRow[] {
  const includedRows = buildIncludedRows(items);
  const excludedItems = groupItems(items.filter((item) => item.isExcluded)).flatMap(
    (group) => group.items,
  );
  if (excludedItems.length === 0) return includedRows;
  return [
    ...includedRows,
    { type: 'excludedHeading', key: 'excluded', itemCount: excludedItems.length },
    ...buildItemRows(excludedItems, 'area'),
  ];
}

export function getRowItems(rows: readonly ScopeRow[]): ScopeItem[] {
  return rows.flatMap((row) => (row.type === 'item' ? [row.item] : []));
}
