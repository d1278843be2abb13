import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { JobMenu } from '@/components/jobs/JobMenu';
import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { OrphanedRecordingState } from '@/components/processing/OrphanedRecordingState';
import { ProcessingPanel } from '@/components/processing/ProcessingPanel';
import { DiscardRecordingDialog } from '@/components/recording/DiscardRecordingDialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useJob } from '@/hooks/useLocalData';
import { useProcessingOutcome } from '@/hooks/useProcessingOutcome';
import { useJobRecording, useLocalRecordings } from '@/hooks/useRecording';
import type { ScreenProps } from '@/types/navigation';

const NEXT_ROUTES: Partial<Record<string, 'ScopeReview' | 'Recorder'>> = {
  done: 'ScopeReview',
  needsRecording: 'Recorder',
};

export function ProcessingScreen({ navigation, route }: ScreenProps<'Processing'>): ReactElement {
  const { jobId, recordingId } = route.params;
  const job = useJob(jobId);
  const newestRecording = useJobRecording(jobId);
  const recording = useLocalRecordings().find(({ id }) => id === recordingId) ?? newestRecording;
  const outcome = useProcessingOutcome(job, recording);
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const nextRoute = NEXT_ROUTES[outcome.type];

  useEffect(() => {
    if (nextRoute && isFocused && navigation.isFocused()) navigation.replace(nextRoute, { jobId });
  }, [isFocused, jobId, navigation, nextRoute]);

  if (outcome.type === 'missing') return <MissingJobScreen />;

  const discardAction = {
    label: 'Discard recording',
    icon: Delete02Icon,
    onPress: () => setIsConfirmingDiscard(true),
  };
  const details = job ?? recording?.jobDetails;
  const extraActions = outcome.type === 'refused' ? [discardAction] : [];
  return (
    <Screen>
      <Header
        title={details?.customerName || 'New walkthrough'}
        subtitle={details?.siteAddress ?? undefined}
        onBack={navigation.goBack}
        actions={
          job && outcome.type !== 'orphaned' && <JobMenu job={job} extraActions={extraActions} />
        }
      />
      {outcome.type === 'orphaned' && (
        <OrphanedRecordingState recording={outcome.recording} onDiscard={discardAction.onPress} />
      )}
      {'step' in outcome && <ProcessingPanel jobId={jobId} state={outcome} />}
      <DiscardRecordingDialog
        recordingId={recording?.id}
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscarded={navigation.popToTop}
      />
    </Screen>
  );
}
