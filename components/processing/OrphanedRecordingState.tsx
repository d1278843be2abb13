import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRecordingService } from '@/hooks/useRecording';
import { formatRecordingDuration, type LocalRecording } from '@/lib/recording/localRecording';

interface OrphanedRecordingStateProps {
  recording: LocalRecording;
  onDiscard: () => void;
}

/** Offers audio that its job cannot take as a new job. */
export function OrphanedRecordingState({
  recording,
  onDiscard,
}: OrphanedRecordingStateProps): ReactElement {
  const navigation = useNavigation();
  const recordingService = useRecordingService();

  function saveAsNewJob(): void {
    const jobId = recordingService.saveAsNewJob(recording);
    if (jobId) navigation.dispatch(StackActions.replace('Processing', { jobId }));
  }

  const duration = formatRecordingDuration(recording);
  return (
    <ScrollContent>
      <EmptyState
        illustration="microphone"
        title="This recording needs a job"
        message={`${recording.failureReason} The audio (${duration}) is safe on this phone.`}
        action={{ label: 'Save as a new job', onPress: saveAsNewJob }}
        secondaryAction={{ label: 'Discard recording', onPress: onDiscard }}
      />
    </ScrollContent>
  );
}
