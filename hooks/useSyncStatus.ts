import { useStore } from 'zustand';

import type { RejectedChange } from '@/lib/sync/outbox';

import { useWorkspace } from './useWorkspace';

export interface SyncStatus {
  isOnline: boolean;
  pendingCount: number;
  errorMessage: string | null;
}

export function useIsOnline(): boolean {
  return useStore(useWorkspace().sync.store, (state) => state.isOnline);
}

/** False until this phone has pulled the whole account once. Lists show skeletons until then. */
export function useIsFirstSyncComplete(): boolean {
  return useStore(useWorkspace().replica.store, (state) => state.isComplete);
}

export function useSyncStatus(): SyncStatus {
  const { sync, replica } = useWorkspace();
  return {
    isOnline: useIsOnline(),
    pendingCount: useStore(replica.store, (state) => state.pendingCount),
    errorMessage: useStore(sync.store, (state) => state.errorMessage),
  };
}

export function useRejectedChanges(): readonly RejectedChange[] {
  return useStore(useWorkspace().replica.store, (state) => state.rejectedChanges);
}
