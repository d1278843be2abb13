import { createStore } from 'zustand/vanilla';

import { MAX_RECORDING_DURATION_MS, WARNING_DURATION_MS } from '@/constants/recording';
import type { Job } from '@/types/records';

import { createId } from '../createId';
import type {
  Capture,
  CaptureEndReason,
  CaptureStatus,
  RecordingDevice,
} from '../device/recordingDevice';
import {
  findJobRecording,
  getDurationMs,
  pickJobDetails,
  type LocalRecording,
  type PauseReason,
} from './localRecording';
import { NOTIFICATIONS } from './notifications';
import type { RecordingRepository } from './recordingRepository';
import { findStartProblem, type StartProblem } from './startProblem';

/** The native timer and the recorded audio can differ by this much at the limit. */
const LIMIT_TOLERANCE_MS = 2000;
/** How long after `WARNING_DURATION_MS` the system warns, if no status has reported that time. */
const FALLBACK_WARNING_DELAY_MS = 10_000;

export interface RecorderState {
  /** The job that the microphone is open for. */
  activeJobId: string | null;
  /** Of the active recording, with its earlier chunks. */
  durationMs: number;
  levelDb: number;
  /** False when the contractor will not hear of a pause or the time limit on a locked phone. */
  canNotify: boolean;
}

export interface StartOptions {
  /** Without it, a job is created once the microphone is ready. */
  jobId?: string;
  ignoresLowStorage?: boolean;
}

export interface StartResult {
  jobId: string | undefined;
  problem: StartProblem | null;
}

interface JobAccess {
  findJob(jobId: string): Job | undefined;
  /** Returns null when the job could not be stored. */
  createJob(): string | null;
}

interface ActiveCapture {
  capture: Capture;
  recording: LocalRecording;
  durationMs: number;
  hasWarned: boolean;
  isEnding: boolean;
}

/** Owns the microphone for one account. Commands run one at a time, in the order of the calls. */
export class RecordingController {
  readonly store = createStore<RecorderState>(() => ({
    activeJobId: null,
    durationMs: 0,
    levelDb: -Infinity,
    canNotify: true,
  }));

  private active: ActiveCapture | null = null;
  private lastCommand: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly device: RecordingDevice,
    private readonly repository: RecordingRepository,
    private readonly jobs: JobAccess,
  ) {}

  /** Starts or resumes the job's recording. While one is active, returns that one's job. */
  start({ jobId, ignoresLowStorage = false }: StartOptions = {}): Promise<StartResult> {
    return this.enqueue(async () => {
      if (this.active) return { jobId: this.active.recording.jobId, problem: null };
      try {
        const permissions = await this.device.requestPermissions();
        this.store.setState({ canNotify: permissions.notifications });
        const problem = await findStartProblem(this.device, permissions);
        const acceptsLowStorage = ignoresLowStorage || this.findUnfinished(jobId) !== undefined;
        if (problem && !(problem === 'lowStorage' && acceptsLowStorage)) return { jobId, problem };
        return this.isClosed ? { jobId, problem: null } : await this.openChunk(jobId);
      } catch {
        return { jobId, problem: 'microphoneUnavailable' };
      }
    });
  }

  pause(): Promise<void> {
    return this.enqueue(async () => void (await this.stopCapture('user')));
  }

  /** Queues the job's recording for upload, unless its last chunk turns out to be empty. */
  finish(jobId: string): Promise<void> {
    return this.enqueue(() => this.finishRecording(jobId));
  }

  /** Deletes the recording and its audio, also while it is being recorded. */
  discard(recordingId: string): Promise<void> {
    return this.enqueue(async () => {
      if (this.active?.recording.id === recordingId) await this.stopCapture('user');
      await this.repository.remove(recordingId);
    });
  }

  /** Pauses an active recording for the account's next session, and starts no other. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => {
      if (this.active) this.device.showNotification(NOTIFICATIONS.sessionEnded);
      await this.stopCapture('recovered');
    });
  }

  private enqueue<T>(command: () => Promise<T>): Promise<T> {
    const result = this.lastCommand.then(command);
    this.lastCommand = result.catch(() => undefined);
    return result;
  }

  private findUnfinished(jobId: string | undefined): LocalRecording | undefined {
    const recording = findJobRecording(this.repository.recordings, jobId);
    return recording?.status === 'unfinished' ? recording : undefined;
  }

  private async openChunk(requestedJobId: string | undefined): Promise<StartResult> {
    const pausedRecording = this.findUnfinished(requestedJobId);
    if (pausedRecording) {
      await this.repository.closeChunk(pausedRecording.id);
      if (this.isAtLimit(pausedRecording.id)) {
        await this.finishRecording(pausedRecording.jobId);
        return { jobId: requestedJobId, problem: null };
      }
    }

    const capture = await this.device.prepareCapture();
    const jobId = requestedJobId ?? this.jobs.createJob() ?? undefined;
    const recording = jobId === undefined ? null : this.persistOpenChunk(jobId, capture.path);
    if (!recording) {
      await capture.stop();
      await this.device.files.remove(capture.path);
      return { jobId, problem: 'noStorage' };
    }
    await this.startCapture(capture, recording);
    return { jobId, problem: null };
  }

  /** Returns null when the path could not be stored, as its audio would not survive a kill. */
  private persistOpenChunk(jobId: string, openChunkPath: string): LocalRecording | null {
    const recording: LocalRecording = {
      id: createId(),
      jobId,
      jobDetails: pickJobDetails(this.jobs.findJob(jobId)),
      status: 'unfinished',
      chunks: [],
      failureReason: null,
      ...this.findUnfinished(jobId),
      openChunkPath,
      pauseReason: null,
    };
    try {
      this.repository.put(recording);
      return recording;
    } catch {
      return null;
    }
  }

  private async startCapture(capture: Capture, recording: LocalRecording): Promise<void> {
    const durationMs = getDurationMs(recording);
    const hasWarned = durationMs >= WARNING_DURATION_MS;
    const active = { capture, recording, durationMs: 0, hasWarned, isEnding: false };
    this.active = active;
    this.store.setState({ activeJobId: recording.jobId, durationMs, levelDb: -Infinity });
    this.device.dismissNotification();
    if (!hasWarned) {
      const delayMs = WARNING_DURATION_MS - durationMs + FALLBACK_WARNING_DELAY_MS;
      this.device.scheduleNotification(NOTIFICATIONS.nearLimitFallback, delayMs);
    }
    try {
      capture.start(MAX_RECORDING_DURATION_MS - durationMs, {
        onStatus: (status) => this.handleStatus(active, status),
        onEnd: (reason) => this.handleEnd(active, reason),
      });
    } catch {
      await this.stopCapture('failed');
    }
  }

  private handleStatus(active: ActiveCapture, status: CaptureStatus): void {
    active.durationMs = status.durationMs;
    const durationMs = getDurationMs(active.recording) + status.durationMs;
    this.store.setState({ durationMs, levelDb: status.levelDb });
    if (durationMs >= MAX_RECORDING_DURATION_MS) {
      this.handleEnd(active, 'stopped');
    } else if (durationMs >= WARNING_DURATION_MS && !active.hasWarned) {
      active.hasWarned = true;
      this.device.cancelScheduledNotification();
      this.device.showNotification(NOTIFICATIONS.nearLimit);
    }
  }

  private handleEnd(active: ActiveCapture, reason: CaptureEndReason): void {
    if (active.isEnding) return;
    active.isEnding = true;
    // This comes before any file work, because iOS suspends the app soon after its audio stops.
    if (this.store.getState().durationMs >= MAX_RECORDING_DURATION_MS - LIMIT_TOLERANCE_MS) {
      this.device.showNotification(NOTIFICATIONS.limitReached);
    } else if (reason !== 'stopped') {
      this.device.showNotification(NOTIFICATIONS[reason]);
    }

    const { id, jobId } = active.recording;
    void this.enqueue(async () => {
      if (this.active !== active) return;
      const isSaved = await this.stopCapture(reason === 'stopped' ? 'user' : reason);
      if (isSaved && (reason === 'stopped' || this.isAtLimit(id))) this.queueRecording(jobId);
    });
  }

  private async finishRecording(jobId: string): Promise<void> {
    const recording = this.findUnfinished(jobId);
    if (!recording) return;
    const isActive = this.active?.recording.id === recording.id;
    const isSaved = isActive
      ? await this.stopCapture('user')
      : await this.saveChunk(recording.id, 'user');
    if (!isSaved) return;
    this.device.dismissNotification();
    this.queueRecording(jobId);
  }

  private queueRecording(jobId: string): void {
    const recording = this.findUnfinished(jobId);
    if (!recording?.chunks.length) return;
    this.repository.update(recording.id, { status: 'queued', pauseReason: null });
  }

  /** Returns whether audio was saved. */
  private async stopCapture(pauseReason: PauseReason): Promise<boolean> {
    if (!this.active) return false;
    const { capture, recording, durationMs } = this.active;
    this.device.cancelScheduledNotification();
    // Whatever reached the file is kept, also when the recorder fails to stop cleanly.
    await capture.stop().catch(() => undefined);
    const isSaved = await this.saveChunk(recording.id, pauseReason, durationMs);
    this.active = null;
    this.store.setState({ activeJobId: null, levelDb: -Infinity });
    return isSaved;
  }

  /** A chunk that cannot be closed stays open, for the next command or launch to close. */
  private async saveChunk(id: string, pauseReason: PauseReason, durationMs = 0): Promise<boolean> {
    try {
      const isSaved = await this.repository.closeChunk(id, durationMs);
      this.repository.update(id, { pauseReason: isSaved ? pauseReason : 'emptyChunk' });
      return isSaved;
    } catch {
      this.repository.update(id, { pauseReason: 'failed' });
      return false;
    }
  }

  private isAtLimit(recordingId: string): boolean {
    const recording = this.repository.find(recordingId);
    const durationMs = recording ? getDurationMs(recording) : 0;
    return durationMs >= MAX_RECORDING_DURATION_MS - LIMIT_TOLERANCE_MS;
  }
}
