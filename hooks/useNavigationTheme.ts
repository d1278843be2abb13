import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { THEME_COLORS } from '@/constants/theme';

import { useThemeColors } from './useThemeColors';

export function useNavigationTheme(): Theme {
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...(colors === THEME_COLORS.dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.divider,
        notification: colors.dangerFill,
      },
    }),
    [colors],
  );
}
