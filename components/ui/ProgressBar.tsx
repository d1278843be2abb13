import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. The bar is indeterminate without it. */
  progress?: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  tone = 'primary',
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percentage = progress === undefined ? undefined : Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[tone]}
        unfilledColor={colors.divider}
        animationType="timing"
        useNativeDriver
      />
    </View>
  );
}
