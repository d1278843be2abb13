import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import type { ReactElement } from 'react';

import { JobDetailsSheet } from '@/components/jobs/JobDetailsSheet';
import { JobMenu } from '@/components/jobs/JobMenu';
import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { OtherRecordingState } from '@/components/recording/OtherRecordingState';
import { RecorderPanel } from '@/components/recording/RecorderPanel';
import { StartProblemState } from '@/components/recording/StartProblemState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useJob } from '@/hooks/useLocalData';
import { useRecorderCommands } from '@/hooks/useRecorderCommands';
import { useRecorderExit } from '@/hooks/useRecorderExit';
import { useJobRecording, useRecorderState } from '@/hooks/useRecording';
import { useWriteScope } from '@/hooks/useWriteScope';
import type { ScreenProps } from '@/types/navigation';

export function RecorderScreen({ navigation, route }: ScreenProps<'Recorder'>): ReactElement {
  const jobId = route.params?.jobId;
  const job = useJob(jobId ?? '');
  const recording = useJobRecording(jobId);
  const activeJobId = useRecorderState((state) => state.activeJobId);
  const commands = useRecorderCommands(jobId);
  const writeScope = useWriteScope();
  const { isAskingForDetails, closeDetails } = useRecorderExit(jobId);
  const isUnfinished = recording?.status === 'unfinished';
  const isQueued = recording?.status === 'queued';

  if (jobId && !job && !recording) return <MissingJobScreen />;

  function renderBody(): ReactElement {
    if (jobId && activeJobId && activeJobId !== jobId) {
      return <OtherRecordingState onOpen={() => navigation.setParams({ jobId: activeJobId })} />;
    }
    if (commands.problem) {
      return (
        <StartProblemState
          problem={commands.problem}
          commands={commands}
          hasRecording={isUnfinished}
        />
      );
    }
    return (
      <RecorderPanel
        recording={isUnfinished || isQueued ? recording : undefined}
        isLive={activeJobId !== null}
        commands={commands}
      />
    );
  }

  const writeScopeAction = {
    label: 'Write scope myself',
    icon: PencilEdit01Icon,
    onPress: () => jobId && writeScope(jobId),
  };
  return (
    <Screen>
      <Header
        title={job?.customerName || 'New walkthrough'}
        subtitle={job?.siteAddress ?? undefined}
        onBack={navigation.goBack}
        actions={job && <JobMenu job={job} extraActions={recording ? [] : [writeScopeAction]} />}
      />
      {renderBody()}
      {job && (
        <JobDetailsSheet
          job={job}
          isVisible={isAskingForDetails}
          title="Who is this job for?"
          subtitle="Your recording is saved."
          cancelLabel="Skip"
          isNameRequired={false}
          hasJobType
          onClose={closeDetails}
        />
      )}
    </Screen>
  );
}
