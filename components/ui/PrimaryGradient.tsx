import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT } from '@/constants/theme';

/** Fills its parent with the brand gradient. */
export function PrimaryGradient({ borderRadius }: { borderRadius?: number }): ReactElement {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENT}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
