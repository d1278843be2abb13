import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, ICON_SIZES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export type IconSource = IconSvgElement;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon,
  size = ICON_SIZES.row,
  color = 'foreground',
  strokeWidth = 1.75,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
