import type { LocalRecording } from '@/lib/recording/localRecording';
import { getProcessingOutcome, type ProcessingOutcome } from '@/lib/upload/processingState';
import type { Job } from '@/types/records';

import { useTranscript } from './useLocalData';
import { useUploadState } from './useRecording';
import { useIsOnline } from './useSyncStatus';

export function useProcessingOutcome(
  job: Job | undefined,
  recording: LocalRecording | undefined,
): ProcessingOutcome {
  const upload = useUploadState();
  const isOnline = useIsOnline();
  const hasTranscript = Boolean(useTranscript(job?.id ?? '')?.segments.length);
  return getProcessingOutcome({ job, recording, upload, isOnline, hasTranscript });
}
