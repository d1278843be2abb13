import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { findJobRecording } from '@/lib/recording/localRecording';
import type { Job } from '@/types/records';
import { hasScope } from '@/utils/jobStatus';

import { useRecordingService } from './useRecording';

/** Returns a function that opens the screen for a job's status. */
export function useOpenJob(): (job: Pick<Job, 'id' | 'status'>) => void {
  const navigation = useNavigation();
  const { repository } = useRecordingService();
  return useCallback(
    (job) => {
      const params = { jobId: job.id };
      const isRefused = findJobRecording(repository.recordings, job.id)?.status === 'refused';
      const needsRecording = job.status === 'draft_recording' && !isRefused;
      if (hasScope(job)) navigation.navigate('ScopeReview', params);
      else navigation.navigate(needsRecording ? 'Recorder' : 'Processing', params);
    },
    [navigation, repository],
  );
}
