import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import type { IconSource } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';

const CONSEQUENCES: { icon: IconSource; tone: Tone; text: string }[] = [
  {
    icon: Delete02Icon,
    tone: 'danger',
    text: 'Every job, recording, transcript, proposal, rate and template is erased from our server and this phone.',
  },
  { icon: CreditCardIcon, tone: 'danger', text: 'A paid plan is canceled right away.' },
  { icon: Mail01Icon, tone: 'primary', text: 'Customers keep the proposals you’ve emailed.' },
];

export function DeletionSummary(): ReactElement {
  return (
    <GroupedCard title="This can’t be undone">
      {CONSEQUENCES.map(({ icon, tone, text }) => (
        <GroupRow key={text}>
          <View className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone={tone} size={36} />
            <Text className="flex-1">{text}</Text>
          </View>
        </GroupRow>
      ))}
    </GroupedCard>
  );
}
