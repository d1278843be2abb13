import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { STATUS_INTERVAL_MS } from '@/constants/recording';
import { useRecordingService } from '@/hooks/useRecording';
import { useThemeColors } from '@/hooks/useThemeColors';
import { convertDbToLevel } from '@/utils/audioLevel';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_WIDTH = 4;
const BAR_PITCH = 7;
const BAR_COUNT = 48;
const VERTICAL_MARGIN = 12;
/** The share of the width at which new bars appear. */
const CURSOR_POSITION = 0.72;
const SLIDE_TIMING = { duration: STATUS_INTERVAL_MS, easing: Easing.linear };

/** A waveform of the last few seconds that scrolls away from a cursor. It fills its parent. */
export function LevelMeter({ isLive }: { isLive: boolean }): ReactElement {
  const colors = useThemeColors();
  const { controller } = useRecordingService();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  /** Newest first. */
  const levels = useSharedValue<number[]>(Array.from({ length: BAR_COUNT }, () => 0));
  /** How far the bars have moved towards their next position, from 0 to 1. */
  const slide = useSharedValue(1);

  useEffect(() => {
    if (!isLive) return;
    let history = levels.get();
    return controller.store.subscribe(({ levelDb }) => {
      history = [convertDbToLevel(levelDb), ...history.slice(0, -1)];
      levels.set(history);
      slide.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, SLIDE_TIMING)));
    });
  }, [controller, isLive, levels, slide]);

  const cursorX = Math.round(width * CURSOR_POSITION);
  const centerY = height / 2;
  const animatedProps = useAnimatedProps(() => {
    const maxLength = Math.max(height - 2 * VERTICAL_MARGIN - BAR_WIDTH, 0);
    const bars = levels.get().map((level, index) => {
      const x = cursorX - BAR_WIDTH / 2 - (index + slide.get()) * BAR_PITCH;
      const growth = index === 0 ? slide.get() : 1;
      // A path of zero length draws no round cap on Android.
      const length = Math.max(level * growth * maxLength, 0.1);
      return `M${x.toFixed(1)} ${(centerY - length / 2).toFixed(1)}v${length.toFixed(1)}`;
    });
    return { d: bars.join('') };
  });

  const barColor = isLive ? colors.primary : colors.outline;
  const cursorColor = isLive ? colors.danger : colors.outline;
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient
            id="past"
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={cursorX}
            y1={0}
            y2={0}
          >
            <Stop offset={0} stopColor={barColor} stopOpacity={0} />
            <Stop offset={0.45} stopColor={barColor} stopOpacity={0.7} />
            <Stop offset={1} stopColor={barColor} />
          </LinearGradient>
          <LinearGradient
            id="future"
            gradientUnits="userSpaceOnUse"
            x1={cursorX}
            x2={width}
            y1={0}
            y2={0}
          >
            <Stop offset={0} stopColor={colors.outline} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.outline} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke="url(#past)"
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Path
          d={`M${cursorX + BAR_PITCH} ${centerY}H${width}`}
          stroke="url(#future)"
          strokeWidth={BAR_WIDTH - 1}
          strokeLinecap="round"
          strokeDasharray={[0.1, BAR_PITCH - 0.1]}
        />
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={4}
          y2={height - 4}
          stroke={cursorColor}
          strokeWidth={1.5}
        />
        <Circle cx={cursorX} cy={4} r={4} fill={cursorColor} />
        <Circle cx={cursorX} cy={height - 4} r={4} fill={cursorColor} />
      </Svg>
    </View>
  );
}
