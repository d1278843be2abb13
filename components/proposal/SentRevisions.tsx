import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useProposals } from '@/hooks/useLocalData';
import { listRevisions } from '@/utils/proposalRevisions';

import { describeRevision } from './describeRevision';

interface SentRevisionsProps {
  jobId: string;
  /** The revision that the screen already shows. */
  omittedProposalId?: string;
  className?: string;
}

/** The job's revisions, each of which opens its PDF. Renders nothing when there are none. */
export function SentRevisions(props: SentRevisionsProps): ReactElement | null {
  const { jobId, omittedProposalId, className } = props;
  const navigation = useNavigation();
  const revisions = listRevisions(useProposals(jobId)).filter(({ id }) => id !== omittedProposalId);
  if (revisions.length === 0) return null;

  return (
    <GroupedCard
      title={omittedProposalId ? 'Earlier revisions' : 'Sent proposals'}
      className={className}
    >
      {revisions.map((revision) => {
        const { status, time } = describeRevision(revision);
        const title = `Revision ${revision.revision}`;
        return (
          <GroupRow
            key={revision.id}
            aria-label={`${title}, ${status.label}, ${time}, to ${revision.recipientEmail}`}
            onPress={() => navigation.navigate('SentProposal', { jobId, proposalId: revision.id })}
          >
            <View className="flex-row items-center gap-3">
              <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                  <Text variant="subheading">{title}</Text>
                  <StatusChip {...status} />
                </View>
                <Text variant="caption" color="muted">
                  {time}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {revision.recipientEmail}
                </Text>
              </View>
              <Icon icon={ArrowRight01Icon} color="muted" />
            </View>
          </GroupRow>
        );
      })}
    </GroupedCard>
  );
}
