import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Job } from '@/types/records';
import { hasScope } from '@/utils/jobStatus';

/** Returns a function that opens the screen for a job's status. */
export function useOpenJob(): (job: Pick<Job, 'id' | 'status'>) => void {
  const navigation = useNavigation();
  return useCallback(
    (job) => {
      const params = { jobId: job.id };
      if (hasScope(job)) navigation.navigate('ScopeReview', params);
      else if (job.status === 'draft_recording') navigation.navigate('Recorder', params);
      else navigation.navigate('Processing', params);
    },
    [navigation],
  );
}
