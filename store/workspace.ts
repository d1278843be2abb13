import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '@/lib/api/accountApi';
import type { DeviceServices } from '@/lib/device/deviceServices';
import type { AccountStorage } from '@/lib/sync/accountStorage';
import { Replica } from '@/lib/sync/replica';
import { SyncEngine } from '@/lib/sync/syncEngine';
import { createEditTimestamp } from '@/utils/timestamps';

import { createActions, type Actions } from './actions/createActions';
import { loadRecordingService, type RecordingService } from './recordingService';

/** Everything that belongs to the signed-in account. */
export interface Workspace {
  api: AccountApi;
  storage: AccountStorage;
  replica: Replica;
  sync: SyncEngine;
  actions: Actions;
  recording: RecordingService;
  /** Counts the edits that the phone could not store, as when its storage is full. */
  saveFailures: StoreApi<{ count: number }>;
}

export async function loadWorkspace(
  api: AccountApi,
  storage: AccountStorage,
  device: DeviceServices,
): Promise<Workspace> {
  const replica = await Replica.load(storage);
  const sync = new SyncEngine(replica, api.client);
  const saveFailures = createStore(() => ({ count: 0 }));
  const actions = createActions({
    getData: () => replica.data,
    createTimestamp: (previous) => createEditTimestamp(Date.now(), previous),
    commit(operations) {
      try {
        replica.commit(operations);
      } catch {
        saveFailures.setState(({ count }) => ({ count: count + 1 }));
        return false;
      }
      for (const operation of operations) {
        if (operation.type === 'deleteJob') recording.discardJobAudio(operation.jobId);
      }
      sync.requestSync();
      return true;
    },
  });
  const recording = await loadRecordingService(device, { api, storage, replica, sync, actions });
  return { api, storage, replica, sync, actions, recording, saveFailures };
}
