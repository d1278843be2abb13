import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useJob } from '@/hooks/useLocalData';
import { useLocalRecordings, useRecorderState } from '@/hooks/useRecording';
import {
  getDurationMs,
  hasAudio,
  isInUploadQueue,
  type LocalRecording,
} from '@/lib/recording/localRecording';
import { formatDuration } from '@/utils/formatTime';

import { LIVE_ICON } from './liveIcon';

interface NoticeProps {
  recording: LocalRecording;
  className?: string;
}

function RecordingNotice({ recording, className }: NoticeProps): ReactElement {
  const navigation = useNavigation();
  const { id, jobId, status, pauseReason, jobDetails } = recording;
  const customerName = useJob(jobId)?.customerName ?? jobDetails.customerName;
  const liveDurationSec = useRecorderState(({ activeJobId, durationMs }) =>
    activeJobId === jobId && status === 'unfinished' ? Math.floor(durationMs / 1000) : null,
  );
  const duration = formatDuration(liveDurationSec ?? getDurationMs(recording) / 1000);
  const summary = customerName ? `${duration} · ${customerName}` : duration;

  if (status !== 'unfinished') {
    const openRecording = () => navigation.navigate('Processing', { jobId, recordingId: id });
    return (
      <Banner
        variant="warning"
        title={status === 'orphaned' ? 'A recording needs a job' : 'A recording wasn’t accepted'}
        message={`${summary}\n${recording.failureReason}`}
        action={{ label: 'Choose what to do', onPress: openRecording }}
        className={className}
      />
    );
  }

  const openRecorder = () => navigation.navigate('Recorder', { jobId });
  if (liveDurationSec !== null) {
    // The time is in the button, because a screen reader announces each change of a banner's text.
    return (
      <Banner
        variant="info"
        icon={LIVE_ICON}
        title="Recording in progress"
        action={{ label: `Open · ${duration}`, onPress: openRecorder }}
        className={className}
      />
    );
  }
  return (
    <Banner
      variant="warning"
      icon={pauseReason === 'recovered' ? undefined : PauseIcon}
      title={pauseReason === 'recovered' ? 'Recording recovered' : 'Recording paused'}
      message={summary}
      action={{ label: 'Resume or finish', onPress: openRecorder }}
      className={className}
    />
  );
}

/** A banner for each recording on this phone that is running or waits for the contractor. */
export function RecordingBanner({ className }: { className?: string }): ReactElement {
  const recordings = useLocalRecordings().filter(
    (recording) => hasAudio(recording) && !isInUploadQueue(recording),
  );
  return (
    <>
      {recordings.map((recording) => (
        <RecordingNotice key={recording.id} recording={recording} className={className} />
      ))}
    </>
  );
}
