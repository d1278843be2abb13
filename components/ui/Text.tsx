import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'timer' ? 1.1 : 2}
      // Android's font padding pushes Poppins above the vertical center.
      style={[TEXT_STYLES[variant], { color: colors[color], includeFontPadding: false }, style]}
      {...props}
    />
  );
}
