import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { type ColorName, ICON_SIZES } from '@/constants/theme';

import { Icon, type IconSource } from './Icon';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'onPressIn' | 'onLongPress'> {
  icon: IconSource;
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'foreground',
  size = ICON_SIZES.header,
  isDisabled = false,
  ...pressHandlers
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`h-touch w-touch items-center justify-center rounded-full active:bg-card-strong ${isDisabled ? 'opacity-40' : ''}`}
      {...pressHandlers}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  );
}
