import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Text } from '@/components/ui/Text';

const COLUMNS = [
  { name: 'Name', description: 'The work, such as Paint walls' },
  { name: 'Price', description: 'What you charge for one unit' },
  { name: 'Trade and Unit', description: 'Optional. You can set them next.' },
];

export function ImportColumnsCard(): ReactElement {
  return (
    <GroupedCard title="Columns in your spreadsheet">
      {COLUMNS.map(({ name, description }) => (
        <GroupRow key={name}>
          <Text variant="label">{name}</Text>
          <Text color="muted">{description}</Text>
        </GroupRow>
      ))}
    </GroupedCard>
  );
}

export function ImportIntro(): ReactElement {
  return (
    <View className="items-center gap-1.5 pb-2">
      <Illustration name="rates" width={170} />
      <Text variant="title" role="heading" className="pt-2 text-center">
        Bring your price list
      </Text>
      <Text color="muted" className="max-w-[340px] text-center">
        Choose a CSV file from a spreadsheet, Jobber, Housecall Pro or QuickBooks. You check it
        before anything is saved.
      </Text>
    </View>
  );
}
