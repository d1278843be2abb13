import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TONE_FILL_CLASSES } from './toneClasses';

export interface StatusChipProps {
  tone: Tone;
  icon: IconSource;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full py-1 pl-2 pr-2.5 ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon icon={icon} color={tone} size={ICON_SIZES.chip} strokeWidth={2} />
      <Text variant="chip" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
