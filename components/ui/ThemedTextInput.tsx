import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's font and colors. */
export function ThemedTextInput({ style, ...props }: ThemedTextInputProps): ReactElement {
  const colors = useThemeColors();
  // A lineHeight misaligns a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES.bodyLarge;
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[{ fontFamily, fontSize, color: colors.foreground, includeFontPadding: false }, style]}
      {...props}
    />
  );
}
