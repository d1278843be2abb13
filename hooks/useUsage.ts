import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { computeUsage, type Usage } from '@/utils/usage';

import { useAccount } from './useLocalData';
import { useWorkspace } from './useWorkspace';

/** Returns this month's usage, including jobs created offline, or null before the first sync. */
export function useUsage(): Usage | null {
  const account = useAccount();
  const unsyncedJobTimestamps = useStore(
    useWorkspace().replica.store,
    useShallow((state) => state.unsyncedJobTimestamps),
  );
  return account && computeUsage(account.usage, unsyncedJobTimestamps, new Date());
}
