import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useItems, useQuote } from '@/hooks/useLocalData';
import { useJobRecording, useRecorderState } from '@/hooks/useRecording';
import type { Job } from '@/types/records';
import { formatDay } from '@/utils/formatTime';
import { getJobTitle } from '@/utils/jobDetails';
import { summarizeJob } from '@/utils/jobSummary';
import { formatMoney } from '@/utils/money';

import { describeLocalAudio } from './describeLocalAudio';
import { JobStatusChip } from './JobStatusChip';

interface JobCardProps {
  job: Job;
  onOpen: (job: Job) => void;
  onOpenMenu: (jobId: string) => void;
}

function JobCardFooter({ job }: { job: Job }): ReactElement {
  const documents = { items: useItems(job.id), quote: useQuote(job.id) };
  const { text, needsAttention, quoteTotal } = summarizeJob(job, documents);
  const attentionColor = job.status === 'failed' ? 'danger' : 'warning';

  if (job.status === 'transcribing' || job.status === 'drafting') {
    return (
      <View className="flex-1 gap-2">
        <Text variant="label" color="muted">
          {text}
        </Text>
        <ProgressBar label="Progress" progress={job.progressPct / 100} tone="info" height={4} />
      </View>
    );
  }
  return (
    <>
      <View className="shrink flex-row items-center gap-1.5">
        {needsAttention && job.status === 'review' && (
          <Icon icon={Flag02Icon} color="warning" size={16} strokeWidth={2} />
        )}
        <Text
          variant="label"
          color={needsAttention ? attentionColor : 'muted'}
          numberOfLines={2}
          className="shrink"
        >
          {text}
        </Text>
      </View>
      {quoteTotal !== null && <Text variant="amount">{formatMoney(quoteTotal)}</Text>}
    </>
  );
}

export const JobCard = memo(function JobCard({
  job,
  onOpen,
  onOpenMenu,
}: JobCardProps): ReactElement {
  const title = getJobTitle(job);
  const isLive = useRecorderState((state) => state.activeJobId === job.id);
  const localAudio = describeLocalAudio(job, useJobRecording(job.id), isLive);
  const localAudioFooter = localAudio?.text && (
    <Text variant="label" color="muted">
      {localAudio.text}
    </Text>
  );
  return (
    <ListCard
      title={title}
      description={job.siteAddress ?? undefined}
      chips={
        <>
          {localAudio ? <StatusChip {...localAudio.chip} /> : <JobStatusChip status={job.status} />}
          <Text variant="caption" color="muted">
            {formatDay(job.createdAt)}
          </Text>
        </>
      }
      footer={localAudio ? localAudioFooter : <JobCardFooter job={job} />}
      action={
        <IconButton
          icon={MoreVerticalIcon}
          label={`Options for ${title}`}
          color="muted"
          size={ICON_SIZES.row}
          onPress={() => onOpenMenu(job.id)}
        />
      }
      onPress={() => onOpen(job)}
      onLongPress={() => onOpenMenu(job.id)}
    />
  );
});
