import type { AudioUrl, RecordingReceipt } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/fileUploader';
import type { Job } from '@/types/records';

import { AUDIO_URI_PREFIX, computeMd5, SPEECH } from '../../testing/fakeRecordingDevice';
import { processAudio } from '../fakeProcessor';
import type { MemoryAccount } from '../memoryAccount';
import { ErrorReply, type RouteContext, type Routes } from '../route';

type Upload = RouteContext<{ recordingId: string; file: LocalFile }>;

const AUDIO_URL_LIFETIME_MS = 3 * 60 * 60_000;

const audioByRecordingId = new Map<string, string>();

/** Returns the fake audio that the server holds for the job. */
export function getStoredAudio(account: MemoryAccount, jobId: string): string | undefined {
  return audioByRecordingId.get(account.getJob(jobId).recording?.id ?? '');
}

function startProcessing(account: MemoryAccount, jobId: string): Job {
  const job = account.updateJob(jobId, { status: 'queued', failureReason: null, progressPct: 0 });
  if (job.isOverLimit) return job;
  const hasSpeech = getStoredAudio(account, jobId)?.includes(SPEECH) ?? true;
  return processAudio(account, jobId, { hasSpeech });
}

function createReceipt(recordingId: string): RecordingReceipt {
  const audio = audioByRecordingId.get(recordingId) ?? '';
  const size = { sizeBytes: audio.length, durationSec: audio.length };
  return { remoteKey: `${recordingId}.m4a`, sha256: '', md5: computeMd5(audio), ...size };
}

export const recordingRoutes: Routes = {
  'POST /jobs/:id/recording': ({ account, id, body: { recordingId, file } }: Upload) => {
    const job = account.getJob(id);
    if (job.recording?.id === recordingId) return createReceipt(recordingId);
    if (job.status !== 'draft_recording' && job.failureReason !== 'No speech detected') {
      throw new ErrorReply(409, 'recording_exists', 'This job already has a recording or a scope.');
    }
    audioByRecordingId.set(recordingId, file.uri.slice(AUDIO_URI_PREFIX.length));
    const receipt = createReceipt(recordingId);
    const { durationSec, sizeBytes } = receipt;
    account.updateJob(id, { recording: { id: recordingId, durationSec, sizeBytes } });
    startProcessing(account, id);
    return receipt;
  },

  'POST /jobs/:id/process': ({ account, id }) => {
    const job = account.getJob(id);
    if (job.isOverLimit) throw new ErrorReply(402, 'plan_limit_reached', 'Upgrade your plan.');
    if (!job.recording) throw new ErrorReply(409, 'invalid_status', 'Record the job first.');
    return job.status === 'failed' || job.status === 'queued' ? startProcessing(account, id) : job;
  },

  'POST /jobs/:id/audio-url': ({ api, account, id }): AudioUrl => {
    if (!account.find('job', id)?.recording) {
      throw new ErrorReply(404, 'not_found', 'This job has no recording.');
    }
    const expiresAt = new Date(api.getNowMs() + AUDIO_URL_LIFETIME_MS).toISOString();
    return { url: `/jobs/${id}/audio?token=${api.getNowMs()}`, expiresAt };
  },
};
