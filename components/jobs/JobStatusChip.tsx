import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import AudioWave01Icon from '@hugeicons/core-free-icons/AudioWave01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import MicOff01Icon from '@hugeicons/core-free-icons/MicOff01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import { memo, type ReactElement } from 'react';

import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import type { JobStatus } from '@/types/records';

const STATUS_CHIPS: Record<JobStatus, StatusChipProps> = {
  draft_recording: { tone: 'neutral', icon: MicOff01Icon, label: 'Not recorded' },
  queued: { tone: 'neutral', icon: Clock01Icon, label: 'Queued' },
  transcribing: { tone: 'info', icon: AudioWave01Icon, label: 'Transcribing' },
  drafting: { tone: 'info', icon: PencilEdit01Icon, label: 'Drafting' },
  review: { tone: 'warning', icon: ViewIcon, label: 'In review' },
  approved: { tone: 'primary', icon: CheckmarkCircle02Icon, label: 'Approved' },
  sent: { tone: 'success', icon: SentIcon, label: 'Sent' },
  failed: { tone: 'danger', icon: AlertCircleIcon, label: 'Failed' },
};

export const JobStatusChip = memo(function JobStatusChip({
  status,
}: {
  status: JobStatus;
}): ReactElement {
  return <StatusChip {...STATUS_CHIPS[status]} />;
});
