import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useJobRecording, useRecordingService } from '@/hooks/useRecording';
import { useActions } from '@/hooks/useWorkspace';
import { useWriteScope } from '@/hooks/useWriteScope';
import type { ProcessingState } from '@/lib/upload/processingState';

import { NO_SPEECH_REASON } from './describeProcessing';

interface ProcessingActionsProps {
  jobId: string;
  state: ProcessingState;
}

function FailureActions({ jobId, state }: ProcessingActionsProps): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const recordingService = useRecordingService();
  const recording = useJobRecording(jobId);
  const writeScope = useWriteScope();

  function retryFailedStep(): void {
    if (recording?.status === 'refused') recordingService.retryUpload(recording.id);
    else actions.retryProcessing(jobId);
  }

  const recordAgain = () => navigation.dispatch(StackActions.replace('Recorder', { jobId }));
  // New audio replaces the stored walkthrough, so it is offered only when that one is of no use.
  const isAudioUnusable =
    state.type === 'refused' || (state.type === 'failed' && state.reason === NO_SPEECH_REASON);
  return (
    <>
      {isAudioUnusable ? (
        <ButtonRow>
          <Button label="Retry" variant="secondary" onPress={retryFailedStep} />
          <Button label="Record again" onPress={recordAgain} />
        </ButtonRow>
      ) : (
        <Button label="Retry" icon={RefreshIcon} onPress={retryFailedStep} />
      )}
      <Button
        label="Write scope myself"
        variant="text"
        size="compact"
        onPress={() => writeScope(jobId)}
      />
    </>
  );
}

export function ProcessingActions({ jobId, state }: ProcessingActionsProps): ReactElement {
  const navigation = useNavigation();
  const { uploads } = useRecordingService();
  if (state.type === 'failed' || state.type === 'refused') {
    return <FailureActions jobId={jobId} state={state} />;
  }
  return (
    <ButtonRow>
      <Button
        label="Back to jobs"
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
      {state.type === 'uploadDelayed' && (
        <Button label="Retry" onPress={() => uploads.requestUpload()} />
      )}
      {state.type === 'overLimit' && (
        <Button label="See plans" onPress={() => navigation.navigate('Plans')} />
      )}
    </ButtonRow>
  );
}
