import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_FILL_CLASSES } from '@/components/ui/toneClasses';
import { ICON_SIZES } from '@/constants/theme';
import type { Proposal } from '@/types/records';

import { describeRevision } from './describeRevision';

export function RevisionSummary({ revision }: { revision: Proposal }): ReactElement {
  const { status, time } = describeRevision(revision);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={`flex-row gap-3 rounded-card p-4 ${TONE_FILL_CLASSES[status.tone]}`}
    >
      <Icon icon={status.icon} color={status.tone} size={ICON_SIZES.header} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" color={status.tone}>
          {status.label}
        </Text>
        <Text variant="label">{time}</Text>
        <Text color="neutral">{revision.recipientEmail}</Text>
        {revision.deliveryStatus === 'pending' && (
          <Text color="neutral" className="pt-1.5">
            {revision.failureReason ?? 'The mail server hasn’t confirmed it.'} Ask your customer
            before you send it again.
          </Text>
        )}
      </View>
    </View>
  );
}
