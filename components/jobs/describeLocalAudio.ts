import CloudAlertIcon from '@hugeicons/core-free-icons/CloudAlertIcon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';

import { LIVE_ICON } from '@/components/recording/liveIcon';
import type { StatusChipProps } from '@/components/ui/StatusChip';
import {
  canRecordJob,
  formatRecordingDuration,
  hasAudio,
  type LocalRecording,
} from '@/lib/recording/localRecording';
import type { Job } from '@/types/records';

interface LocalAudioSummary {
  chip: StatusChipProps;
  text?: string;
}

/** Describes audio on this phone that `job.status` does not reflect. Returns null without any. */
export function describeLocalAudio(
  job: Job,
  recording: LocalRecording | undefined,
  isLive: boolean,
): LocalAudioSummary | null {
  if (isLive) return { chip: { tone: 'danger', icon: LIVE_ICON, label: 'Recording now' } };
  if (!recording || !hasAudio(recording) || !canRecordJob(job)) return null;
  const text = `${formatRecordingDuration(recording)} saved on this phone`;
  if (recording.status === 'unfinished') {
    return { chip: { tone: 'warning', icon: PauseIcon, label: 'Paused' }, text };
  }
  if (recording.status === 'refused') {
    return { chip: { tone: 'danger', icon: CloudAlertIcon, label: 'Not uploaded' }, text };
  }
  return null;
}
