import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { AccountApi } from '../api/accountApi';
import { ApiError } from '../api/apiError';
import type { DeviceServices } from '../device/deviceServices';
import { isInUploadQueue, pickJobDetails, type LocalRecording } from '../recording/localRecording';
import type { RecordingRepository } from '../recording/recordingRepository';
import type { Replica } from '../sync/replica';
import type { SyncEngine } from '../sync/syncEngine';
import { uploadRecording } from './uploadRecording';

/** The last delay repeats. */
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const FILE_ERROR_MESSAGE = 'Your phone may be out of storage. Free some space.';

export interface UploadState {
  /** The recording that is being sent. */
  recordingId: string | null;
  /** From 0 to 1. */
  progress: number;
  /** Set while the queue waits to try again. */
  retry: { errorMessage: string; atMs: number } | null;
}

interface UploadDependencies {
  api: AccountApi;
  repository: RecordingRepository;
  replica: Replica;
  sync: SyncEngine;
}

/** Uploads the queued recordings, oldest first and one at a time, until each has an answer. */
export class UploadQueue {
  readonly store = createStore<UploadState>(() => ({
    recordingId: null,
    progress: 0,
    retry: null,
  }));

  private readonly heldJobIds = new Set<string>();
  private queuedJobIds: readonly string[] = [];
  private unsubscribers: (() => void)[] = [];
  private abortController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;
  private isOnline = true;
  private isRunning = false;
  private isRunRequested = false;

  constructor(private readonly dependencies: UploadDependencies) {
    this.handleRecordingsChange();
  }

  start(device: Pick<DeviceServices, 'isOnline' | 'isForeground'>): void {
    this.unsubscribers = [
      this.dependencies.repository.store.subscribe(() => this.handleRecordingsChange()),
      device.isOnline.subscribe((isOnline) => {
        this.isOnline = isOnline;
        this.requestUpload();
      }),
      device.isForeground.subscribe((isForeground) => {
        if (isForeground) this.requestUpload();
      }),
    ];
    this.isStarted = true;
    this.requestUpload();
  }

  /** After this call the queue no longer changes a recording. */
  stop(): void {
    this.isStarted = false;
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  /** Holds back the job's upload until the returned function is called or the app restarts. */
  holdJob(jobId: string): () => void {
    this.heldJobIds.add(jobId);
    return () => {
      this.heldJobIds.delete(jobId);
      this.requestUpload();
    };
  }

  /** Tries the queue now, without waiting for the retry delay. */
  requestUpload(): void {
    this.isRunRequested = true;
    if (!this.isRunning) void this.runQueue();
  }

  private handleRecordingsChange(): void {
    const { repository, replica } = this.dependencies;
    const { recordingId } = this.store.getState();
    if (recordingId && !repository.find(recordingId)) this.abortController.abort();

    const jobIds = repository.recordings.filter(isInUploadQueue).map(({ jobId }) => jobId);
    if (shallow(jobIds, this.queuedJobIds)) return;
    const hasNewJob = jobIds.some((jobId) => !this.queuedJobIds.includes(jobId));
    this.queuedJobIds = jobIds;
    replica.setQueuedJobIds(jobIds);
    if (hasNewJob) this.requestUpload();
  }

  private async runQueue(): Promise<void> {
    this.isRunning = true;
    while (this.isRunRequested && this.isStarted && this.isOnline) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      this.store.setState({ retry: null });
      const errorMessage = await this.uploadAll();
      if (errorMessage === null) this.failureCount = 0;
      else if (this.isStarted) this.scheduleRetry(errorMessage);
    }
    this.isRunning = false;
  }

  /** Returns the last failure's message. One recording that fails does not block the others. */
  private async uploadAll(): Promise<string | null> {
    const { repository } = this.dependencies;
    let errorMessage: string | null = null;
    for (const { id } of repository.recordings) {
      const recording = repository.find(id);
      if (!this.isStarted) break;
      if (!recording || !isInUploadQueue(recording)) continue;
      if (this.heldJobIds.has(recording.jobId)) continue;
      this.abortController = new AbortController();
      const { signal } = this.abortController;
      this.store.setState({ recordingId: id, progress: 0 });
      try {
        await this.deliverRecording(recording, signal);
      } catch (error) {
        const message = error instanceof ApiError ? error.message : FILE_ERROR_MESSAGE;
        if (!signal.aborted) errorMessage = message;
      }
      this.store.setState({ recordingId: null });
    }
    return errorMessage;
  }

  private async deliverRecording(recording: LocalRecording, signal: AbortSignal): Promise<void> {
    const { api, repository, replica, sync } = this.dependencies;
    if (recording.status === 'queued') {
      const localJob = replica.data.jobs[recording.jobId];
      if (localJob) repository.update(recording.id, { jobDetails: pickJobDetails(localJob) });
      // The server must have the job, and its template for the drafter, before the audio.
      await sync.syncNow();
      if (signal.aborted) return;
      const outcome = await uploadRecording(recording, {
        api,
        repository,
        job: replica.data.jobs[recording.jobId],
        signal,
        onProgress: (progress) => this.store.setState({ progress }),
      });
      if (signal.aborted) return;
      repository.update(recording.id, outcome);
      if (outcome.status !== 'uploaded') return;
    }
    // Until a pull brings the job's new status, only the recording shows the job as queued.
    await sync.syncNow();
    if (!signal.aborted) await repository.remove(recording.id);
  }

  private scheduleRetry(errorMessage: string): void {
    const delayMs = RETRY_DELAYS_MS[Math.min(this.failureCount, RETRY_DELAYS_MS.length - 1)] ?? 0;
    this.failureCount += 1;
    this.store.setState({ retry: { errorMessage, atMs: Date.now() + delayMs } });
    this.retryTimer = setTimeout(() => this.requestUpload(), delayMs);
  }
}
