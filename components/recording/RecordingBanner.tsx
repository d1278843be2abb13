import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useJob } from '@/hooks/useLocalData';
import { useLocalRecordings, useRecorderState } from '@/hooks/useRecording';
import {
  formatRecordingDuration,
  hasAudio,
  isInUploadQueue,
  type LocalRecording,
} from '@/lib/recording/localRecording';

import { LiveRecordingBar } from './LiveRecordingBar';

function RecordingNotice({ recording }: { recording: LocalRecording }): ReactElement {
  const navigation = useNavigation();
  const { id, jobId, status, pauseReason, jobDetails } = recording;
  const customerName = useJob(jobId)?.customerName ?? jobDetails.customerName;
  const isLive = useRecorderState(({ activeJobId }) => activeJobId === jobId);
  const duration = formatRecordingDuration(recording);
  const summary = customerName ? `${duration} · ${customerName}` : duration;

  if (status !== 'unfinished') {
    const openRecording = () => navigation.navigate('Processing', { jobId, recordingId: id });
    return (
      <Banner
        variant="warning"
        title={status === 'orphaned' ? 'A recording needs a job' : 'A recording wasn’t accepted'}
        message={`${summary}\n${recording.failureReason}`}
        action={{ label: 'Choose what to do', onPress: openRecording }}
      />
    );
  }

  const openRecorder = () => navigation.navigate('Recorder', { jobId });
  if (isLive) return <LiveRecordingBar onPress={openRecorder} />;
  return (
    <Banner
      variant="warning"
      icon={PauseIcon}
      title={pauseReason === 'recovered' ? 'Recording recovered' : 'Recording paused'}
      message={summary}
      action={{ label: 'Resume or finish', onPress: openRecorder }}
    />
  );
}

/** A banner for each recording on this phone that is running or waits for the contractor. */
export function RecordingBanner(): ReactElement {
  const recordings = useLocalRecordings().filter(
    (recording) => hasAudio(recording) && !isInUploadQueue(recording),
  );
  return (
    <>
      {recordings.map((recording) => (
        <RecordingNotice key={recording.id} recording={recording} />
      ))}
    </>
  );
}
