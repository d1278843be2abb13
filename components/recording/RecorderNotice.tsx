import CallIncoming01Icon from '@hugeicons/core-free-icons/CallIncoming01Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MAX_RECORDING_DURATION_MS, WARNING_DURATION_MS } from '@/constants/recording';
import { useDevice } from '@/hooks/useDevice';
import { useRecorderState } from '@/hooks/useRecording';
import {
  getDurationMs,
  hasAudio,
  type LocalRecording,
  type PauseReason,
} from '@/lib/recording/localRecording';
import { formatCount } from '@/utils/formatCount';

type Notice = ComponentProps<typeof Banner>;

const PAUSE_NOTICES: Record<PauseReason, Notice | null> = {
  user: null,
  interrupted: {
    variant: 'warning',
    icon: CallIncoming01Icon,
    title: 'Paused by a call or another app',
    message: 'Tap Resume when you’re ready.',
  },
  recovered: {
    variant: 'success',
    title: 'Your recording was recovered',
    message: 'Resume it, or finish it as it is.',
  },
  failed: {
    variant: 'error',
    title: 'Recording stopped early',
    message: 'What you recorded is saved. Tap Resume.',
  },
  emptyChunk: {
    variant: 'error',
    title: 'The last part didn’t record',
    message: 'The rest is saved. Resume and say it again, or finish.',
  },
};

const NO_AUDIO_NOTICE: Notice = {
  variant: 'error',
  title: 'Nothing was recorded',
  message: 'The microphone gave no audio. Tap Record to try again.',
};

interface RecorderNoticeProps {
  recording: LocalRecording;
  isLive: boolean;
}

/** The most urgent notice about an unfinished recording. */
export function RecorderNotice({ recording, isLive }: RecorderNoticeProps): ReactElement | null {
  const device = useDevice();
  const canNotify = useRecorderState((state) => state.canNotify);
  const remainingMinutes = useRecorderState((state) => {
    const durationMs = isLive ? state.durationMs : getDurationMs(recording);
    if (durationMs < WARNING_DURATION_MS) return null;
    return Math.max(Math.ceil((MAX_RECORDING_DURATION_MS - durationMs) / 60_000), 0);
  });

  if (!hasAudio(recording)) return <Banner {...NO_AUDIO_NOTICE} />;
  const pauseNotice = recording.pauseReason && PAUSE_NOTICES[recording.pauseReason];
  if (pauseNotice) return <Banner {...pauseNotice} />;
  if (remainingMinutes !== null) {
    return (
      <Banner
        variant="warning"
        icon={Clock01Icon}
        title={`${formatCount(remainingMinutes, 'minute')} left`}
        message="It stops and saves at 90:00."
      />
    );
  }
  if (canNotify) return null;
  return (
    <Banner
      variant="neutral"
      icon={NotificationOff01Icon}
      title="Notifications are off"
      message="A locked phone can’t tell you that recording has paused."
      action={{ label: 'Open settings', onPress: () => device.recording.openSettings() }}
    />
  );
}
