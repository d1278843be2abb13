import ArrowUpDownIcon from '@hugeicons/core-free-icons/ArrowUpDownIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { JobStatusChip } from '@/components/jobs/JobStatusChip';
import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Job, ScopeItem } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { formatDateTime } from '@/utils/formatTime';

interface ScopeSummaryProps {
  job: Job;
  items: readonly ScopeItem[];
  onReorder: () => void;
}

export function ScopeSummary({ job, items, onReorder }: ScopeSummaryProps): ReactElement {
  const navigation = useNavigation();
  const includedCount = items.filter((item) => !item.isExcluded).length;
  return (
    <View className="-mb-2 gap-1 pt-1">
      <View className="min-h-touch flex-row flex-wrap content-center items-center gap-x-2">
        <View>
          <JobStatusChip status={job.status} />
        </View>
        <Text variant="caption" color="muted" className="grow">
          {formatCount(includedCount, 'item')}
        </Text>
        {includedCount > 1 && (
          <Button
            label="Reorder"
            icon={ArrowUpDownIcon}
            variant="text"
            size="compact"
            className="-mr-2"
            onPress={onReorder}
          />
        )}
      </View>
      <RejectedChanges jobId={job.id} className="mb-2" />
      {job.sentAt !== null && job.status === 'sent' && (
        <Banner
          variant="success"
          title="Proposal sent"
          message={formatDateTime(job.sentAt)}
          action={{
            label: 'See revisions',
            onPress: () => navigation.navigate('ProposalPreview', { jobId: job.id }),
          }}
          className="mb-2"
        />
      )}
      {job.sentAt !== null && job.status !== 'sent' && (
        <Banner
          title="Changed since it was sent"
          message={`Your customer has the proposal from ${formatDateTime(job.sentAt)}.`}
          className="mb-2"
        />
      )}
    </View>
  );
}
