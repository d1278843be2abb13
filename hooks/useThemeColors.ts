import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/constants/theme';

/** Returns the system theme's colors, for props that take a color value and no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
