import type { Job } from '@/types/records';
import { formatDuration } from '@/utils/formatTime';

export type RecordingJobDetails = Pick<
  Job,
  'customerName' | 'customerEmail' | 'siteAddress' | 'templateId'
>;

export interface Chunk {
  path: string;
  durationMs: number;
}

/** `recovered`: the app closed or signed out while the microphone was open. */
export type PauseReason = 'user' | 'interrupted' | 'failed' | 'emptyChunk' | 'recovered';

export type RecordingStatus =
  /** Being recorded, or paused. */
  | 'unfinished'
  | 'queued'
  /** Confirmed by the server, and kept until a pull has brought the job's new status. */
  | 'uploaded'
  /** The server did not accept the audio. */
  | 'refused'
  /** Its job cannot take it, so it is offered as a new job. */
  | 'orphaned';

/** A walkthrough whose audio is on this phone. */
export interface LocalRecording {
  /** The `recordingId` of the upload. */
  id: string;
  jobId: string;
  /** For a new job, in case this one is deleted on another phone. */
  jobDetails: RecordingJobDetails;
  status: RecordingStatus;
  chunks: readonly Chunk[];
  /** The file that the microphone is writing, or was writing when the app was killed. */
  openChunkPath: string | null;
  pauseReason: PauseReason | null;
  /** Why it is refused or orphaned, in the contractor's words. */
  failureReason: string | null;
}

export function getDurationMs(recording: LocalRecording): number {
  return recording.chunks.reduce((total, chunk) => total + chunk.durationMs, 0);
}

/** Returns the length of the closed chunks, such as "12:05". */
export function formatRecordingDuration(recording: LocalRecording): string {
  return formatDuration(getDurationMs(recording) / 1000);
}

export function hasAudio(recording: LocalRecording): boolean {
  return recording.chunks.length > 0 || recording.openChunkPath !== null;
}

export function isInUploadQueue(recording: LocalRecording): boolean {
  return recording.status === 'queued' || recording.status === 'uploaded';
}

/** Returns the job's newest recording. Older ones are refused or orphaned. */
export function findJobRecording(
  recordings: readonly LocalRecording[],
  jobId: string | undefined,
): LocalRecording | undefined {
  return recordings.filter((recording) => recording.jobId === jobId).pop();
}

export function pickJobDetails(job: Job | undefined): RecordingJobDetails {
  return {
    customerName: job?.customerName ?? '',
    customerEmail: job?.customerEmail ?? null,
    siteAddress: job?.siteAddress ?? null,
    templateId: job?.templateId ?? null,
  };
}

/** True while the job has neither a scope nor audio that is being processed. */
export function canRecordJob(job: Job | undefined): boolean {
  return job?.status === 'draft_recording' || job?.status === 'failed';
}
