import type { Job } from '@/types/records';

import type { AccountApi } from '../api/accountApi';
import { isRejection } from '../api/apiError';
import type { RecordingReceipt } from '../api/generated';
import type { LocalRecording } from '../recording/localRecording';
import type { RecordingRepository } from '../recording/recordingRepository';

export type UploadOutcome = Pick<LocalRecording, 'status' | 'failureReason'>;

interface UploadContext {
  api: AccountApi;
  repository: RecordingRepository;
  /** The recording's job after a sync. */
  job: Job | undefined;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

// Deleted on another phone, or lost with this phone's outbox in a power loss.
const JOB_MISSING: UploadOutcome = {
  status: 'orphaned',
  failureReason: 'Its job no longer exists.',
};
const JOB_TAKEN: UploadOutcome = {
  status: 'orphaned',
  failureReason: 'Its job already has another recording or a scope.',
};
// The server answers a repeat with the copy that it stored, so only a new job can take a good one.
const CHECKSUM_MISMATCH: UploadOutcome = {
  status: 'orphaned',
  failureReason: 'It was damaged on its way to its job.',
};

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, UploadOutcome>> = {
  not_found: JOB_MISSING,
  deleted: JOB_MISSING,
  recording_exists: JOB_TAKEN,
};

/** Returns the server's definite answer. Throws when the upload should be tried again. */
export async function uploadRecording(
  recording: LocalRecording,
  { api, repository, job, signal, onProgress }: UploadContext,
): Promise<UploadOutcome> {
  if (!job) return JOB_MISSING;
  try {
    return await repository.withJoinedAudio(recording, async ({ file, md5 }) => {
      const receipt = await api.uploadFile<RecordingReceipt>(`/jobs/${job.id}/recording`, {
        file,
        fields: { recordingId: recording.id },
        signal,
        onProgress,
        continuesInBackground: true,
      });
      return receipt.md5 === md5 ? { status: 'uploaded', failureReason: null } : CHECKSUM_MISMATCH;
    });
  } catch (error) {
    if (!isRejection(error)) throw error;
    return (
      OUTCOMES_BY_ERROR_CODE[error.code] ?? { status: 'refused', failureReason: error.message }
    );
  }
}
