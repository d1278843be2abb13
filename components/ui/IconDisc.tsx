import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon, type IconSource } from './Icon';
import { TONE_FILL_CLASSES } from './toneClasses';

interface IconDiscProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 40 }: IconDiscProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONE_FILL_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
