import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { PrimaryGradient } from './PrimaryGradient';

/** The app icon's drawing: a roof over a waveform. `assets/icon.svg` has the same paths. */
export function LogoMark({ size = 56 }: { size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <PrimaryGradient borderRadius={size * 0.26} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          <Path
            d="M21 45 50 22 79 45M28 60v6M39 53v20M50 44v34M61 55v16M72 60v6"
            stroke={colors.onFill}
            strokeWidth={6.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
