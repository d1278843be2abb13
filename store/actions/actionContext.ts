import type { LocalData } from '@/lib/sync/localData';
import type { Operation } from '@/lib/sync/operation';

export interface ActionContext {
  getData(): LocalData;
  /** Returns the `updatedAt` for an edit of a record that was last changed at `previous`. */
  createTimestamp(previous?: string | null): string;
  /** Returns false when the phone could not store the operations, which is shown to the user. */
  commit(operations: readonly Operation[]): boolean;
}
