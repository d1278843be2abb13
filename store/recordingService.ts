import type { AccountApi } from '@/lib/api/accountApi';
import { createId } from '@/lib/createId';
import type { DeviceServices } from '@/lib/device/deviceServices';
import type { LocalRecording } from '@/lib/recording/localRecording';
import { RecordingController } from '@/lib/recording/recordingController';
import { RecordingRepository } from '@/lib/recording/recordingRepository';
import type { AccountStorage } from '@/lib/sync/accountStorage';
import type { Replica } from '@/lib/sync/replica';
import type { SyncEngine } from '@/lib/sync/syncEngine';
import { UploadQueue } from '@/lib/upload/uploadQueue';

import type { Actions } from './actions/createActions';

interface RecordingDependencies {
  api: AccountApi;
  storage: AccountStorage;
  replica: Replica;
  sync: SyncEngine;
  actions: Actions;
}

/** One account's audio, from the microphone to the server. It lives as long as the session. */
export interface RecordingService {
  repository: RecordingRepository;
  controller: RecordingController;
  uploads: UploadQueue;
  start(): void;
  /** Resolves when the microphone is closed and nothing more is written to the account. */
  stop(): Promise<void>;
  /** Deletes the audio of a job that was deleted on this phone. */
  discardJobAudio(jobId: string): void;
  /** Queues a refused recording again. */
  retryUpload(recordingId: string): void;
  /** Queues the recording for a new job. Returns its id, or null when it could not be stored. */
  saveAsNewJob(recording: LocalRecording): string | null;
}

export async function loadRecordingService(
  device: DeviceServices,
  { api, storage, replica, sync, actions }: RecordingDependencies,
): Promise<RecordingService> {
  const repository = await RecordingRepository.load(storage, device.recording.files);
  // A recording that was killed has left its warning scheduled.
  device.recording.cancelScheduledNotification();
  const controller = new RecordingController(device.recording, repository, {
    findJob: (jobId) => replica.data.jobs[jobId],
    createJob: () => actions.createJob(),
  });
  const uploads = new UploadQueue({ api, repository, replica, sync });

  return {
    repository,
    controller,
    uploads,
    start: () => uploads.start(device),

    stop() {
      uploads.stop();
      return controller.close();
    },

    discardJobAudio(jobId) {
      for (const recording of repository.recordings) {
        // An orphaned recording is a walkthrough of its own, with its own offer on Jobs.
        if (recording.jobId === jobId && recording.status !== 'orphaned') {
          void controller.discard(recording.id);
        }
      }
    },

    retryUpload: (id) => repository.update(id, { status: 'queued', failureReason: null }),

    saveAsNewJob({ id, jobDetails }) {
      if (!repository.find(id)) return null;
      const jobId = actions.createJob(jobDetails);
      // The server may hold the old recording id for the old job.
      if (jobId)
        repository.update(id, { id: createId(), jobId, status: 'queued', failureReason: null });
      return jobId;
    },
  };
}
