import type { ThemeColors } from '@/constants/theme';

export interface SceneProps {
  colors: ThemeColors;
}
