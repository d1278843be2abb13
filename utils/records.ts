import type { RecordsById, ScopeItem } from '@/types/records';

import { getLaterTimestamp } from './timestamps';

interface Identified {
  id: string;
}

export function upsertRecords<T extends Identified>(
  records: RecordsById<T>,
  changedRecords: readonly T[],
): RecordsById<T> {
  if (changedRecords.length === 0) return records;
  const result = { ...records };
  for (const record of changedRecords) result[record.id] = record;
  return result;
}

export function omitRecords<T>(records: RecordsById<T>, ids: readonly string[]): RecordsById<T> {
  if (ids.length === 0) return records;
  const result = { ...records };
  for (const id of ids) delete result[id];
  return result;
}

/** Returns `list` with `changedRecords` replaced or appended, and `deletedIds` removed. */
export function mergeRecordList<T extends Identified>(
  list: readonly T[],
  changedRecords: readonly T[],
  deletedIds: readonly string[] = [],
): T[] {
  const records = new Map([...list, ...changedRecords].map((record) => [record.id, record]));
  for (const id of deletedIds) records.delete(id);
  return [...records.values()];
}

/** Ties are broken by id, so that every phone shows the same order. */
export function sortItems(items: readonly ScopeItem[]): ScopeItem[] {
  return [...items].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
}

/** Keeps the later `updatedAt`, so that the next edit is stamped after both versions. */
export function overlayRecord<T extends { updatedAt: string }>(
  storedRecord: T | null | undefined,
  record: T,
): T {
  return { ...record, updatedAt: getLaterTimestamp(record.updatedAt, storedRecord?.updatedAt) };
}
