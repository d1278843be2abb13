import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { canRecordJob, findJobRecording } from '@/lib/recording/localRecording';

import { useJob } from './useLocalData';
import { useJobRecording, useRecordingService } from './useRecording';

interface RecorderExit {
  isAskingForDetails: boolean;
  closeDetails(): void;
}

/**
 * Replaces the Recorder with Processing once the job has its recording, however that ended. A job
 * without a customer first asks for its details.
 */
export function useRecorderExit(jobId: string | undefined): RecorderExit {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { repository, uploads } = useRecordingService();
  const job = useJob(jobId ?? '');
  const recording = useJobRecording(jobId);
  const [hasClosedDetails, setHasClosedDetails] = useState(false);
  const [finishedJobId, setFinishedJobId] = useState<string | null>(null);

  // A subscription sees the queued status even when the upload has failed before the next render.
  useEffect(
    () =>
      repository.store.subscribe(({ recordings }) => {
        const current = findJobRecording(recordings, jobId);
        if (current?.status === 'queued') setFinishedJobId(current.jobId);
      }),
    [jobId, repository],
  );

  // The job type must reach the server before the audio, or the drafter would miss its checklist.
  const needsDetails = job?.customerName === '' && !hasClosedDetails;
  useEffect(() => {
    if (jobId && needsDetails) return uploads.holdJob(jobId);
  }, [jobId, needsDetails, uploads]);

  const isAskingForDetails = needsDetails && recording?.status === 'queued';
  const canRecord = recording?.status === 'unfinished' || canRecordJob(job);
  const isFinished = finishedJobId === jobId || !canRecord;
  const shouldExit = isFinished && Boolean(job ?? recording) && !isAskingForDetails && isFocused;
  useEffect(() => {
    if (shouldExit && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Processing', { jobId }));
    }
  }, [jobId, navigation, shouldExit]);

  return { isAskingForDetails, closeDetails: () => setHasClosedDetails(true) };
}
