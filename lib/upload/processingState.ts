import type { Job } from '@/types/records';
import { hasScope } from '@/utils/jobStatus';

import {
  canRecordJob,
  hasAudio,
  isInUploadQueue,
  type LocalRecording,
} from '../recording/localRecording';
import type { UploadState } from './uploadQueue';

export const PROCESSING_STEPS = ['uploading', 'transcribing', 'drafting'] as const;
export type ProcessingStep = (typeof PROCESSING_STEPS)[number];

/** Where a walkthrough is between Stop and its scope. */
export type ProcessingState =
  /** `progress` runs from 0 to 1, and is undefined while the step waits for its turn. */
  | { type: 'running'; step: ProcessingStep; progress?: number }
  /** The phone holds the audio or a Retry, and is offline. */
  | { type: 'queuedOffline'; step: ProcessingStep }
  /** The server is working, but the phone cannot hear of its progress. */
  | { type: 'runningOffline'; step: ProcessingStep }
  | { type: 'uploadDelayed'; step: 'uploading'; reason: string; retryAtMs: number }
  | { type: 'overLimit'; step: 'transcribing' }
  | { type: 'failed'; step: ProcessingStep; reason: string }
  | { type: 'refused'; step: 'uploading'; reason: string };

export type ProcessingOutcome =
  | ProcessingState
  | { type: 'orphaned'; recording: LocalRecording }
  | { type: 'needsRecording' }
  | { type: 'done' }
  | { type: 'missing' };

interface ProcessingInput {
  job: Job | undefined;
  recording: LocalRecording | undefined;
  upload: UploadState;
  isOnline: boolean;
  hasTranscript: boolean;
}

function getUploadState(recording: LocalRecording, input: ProcessingInput): ProcessingState {
  const { upload, isOnline } = input;
  const step = 'uploading';
  if (!isOnline) return { type: 'queuedOffline', step };
  if (upload.recordingId === recording.id)
    return { type: 'running', step, progress: upload.progress };
  if (!upload.retry) return { type: 'running', step };
  const { errorMessage: reason, atMs: retryAtMs } = upload.retry;
  return { type: 'uploadDelayed', step, reason, retryAtMs };
}

function getServerState(job: Job, { isOnline, hasTranscript }: ProcessingInput): ProcessingState {
  if (job.status === 'failed') {
    const reason = job.failureReason ?? 'Processing failed';
    return { type: 'failed', step: hasTranscript ? 'drafting' : 'transcribing', reason };
  }
  if (job.isOverLimit) return { type: 'overLimit', step: 'transcribing' };
  if (job.status === 'queued') {
    return { type: isOnline ? 'running' : 'queuedOffline', step: 'transcribing' };
  }
  const step = job.status === 'drafting' ? 'drafting' : 'transcribing';
  if (!isOnline) return { type: 'runningOffline', step };
  return { type: 'running', step, progress: job.progressPct / 100 };
}

export function getProcessingOutcome(input: ProcessingInput): ProcessingOutcome {
  const { job, recording } = input;
  if (recording?.status === 'unfinished' && hasAudio(recording)) return { type: 'needsRecording' };
  if (recording?.status === 'orphaned') return { type: 'orphaned', recording };
  // A pull can bring the result before the upload's own reply has arrived.
  const isOnServer = recording?.status === 'uploaded' || job?.recording?.id === recording?.id;
  if (recording && isInUploadQueue(recording) && !(job && isOnServer)) {
    return getUploadState(recording, input);
  }
  if (recording?.status === 'refused') {
    const reason = recording.failureReason ?? '';
    return canRecordJob(job)
      ? { type: 'refused', step: 'uploading', reason }
      : { type: 'orphaned', recording };
  }
  if (!job) return { type: 'missing' };
  if (hasScope(job)) return { type: 'done' };
  return job.status === 'draft_recording' ? { type: 'needsRecording' } : getServerState(job, input);
}
