import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useAudioLevel } from '@/hooks/useAudioLevel';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { RecorderPhase } from './RecorderDisplay';

export const RECORD_BUTTON_SIZE = 88;
/** The room around the button for its halos. */
export const HALO_MARGIN = 18;

const HALOS = [
  { restingScale: 1.24, loudScale: 1.41, opacity: 0.1 },
  { restingScale: 1.12, loudScale: 1.22, opacity: 0.18 },
];

interface HaloProps {
  level: SharedValue<number>;
  color: string;
  restingScale: number;
  loudScale: number;
  opacity: number;
}

function Halo({ level, color, restingScale, loudScale, opacity }: HaloProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: restingScale + level.get() * (loudScale - restingScale) }],
  }));
  const discStyle = {
    position: 'absolute',
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderRadius: RECORD_BUTTON_SIZE / 2,
    backgroundColor: color,
    opacity,
  } as const;
  return <Animated.View style={[discStyle, scaleStyle]} />;
}

const LABELS: Record<RecorderPhase, string> = {
  ready: 'Record',
  recording: 'Stop',
  paused: 'Finish',
};

function ButtonSymbol({ phase }: { phase: RecorderPhase }): ReactElement {
  if (phase === 'recording') return <View className="h-7 w-7 rounded-lg bg-on-fill" />;
  if (phase === 'paused')
    return <Icon icon={Tick02Icon} size={38} color="primary" strokeWidth={2} />;
  return <Icon icon={Mic01Icon} size={38} color="onFill" strokeWidth={1.9} />;
}

interface RecordButtonProps {
  phase: RecorderPhase;
  isLoading: boolean;
  onPress: () => void;
}

/**
 * The large button that starts and stops. It is red only while the microphone is open, when its
 * halos follow the level, and has neither halos nor fill during a pause.
 */
export function RecordButton({ phase, isLoading, onPress }: RecordButtonProps): ReactElement {
  const colors = useThemeColors();
  const level = useAudioLevel();
  const isFilled = phase !== 'paused';
  const isLive = phase === 'recording';
  const haloColor = isLive ? colors.danger : colors.primary;
  const size = { width: RECORD_BUTTON_SIZE, height: RECORD_BUTTON_SIZE };
  return (
    <Pressable
      role="button"
      aria-label={LABELS[phase]}
      aria-busy={isLoading}
      onPress={() => onPress()}
      className="items-center active:opacity-70"
    >
      <View className="items-center justify-center" style={{ padding: HALO_MARGIN }}>
        {isFilled &&
          HALOS.map((halo) => (
            <Halo key={halo.restingScale} level={level} color={haloColor} {...halo} />
          ))}
        <View
          className={`items-center justify-center rounded-full ${isLive ? 'bg-danger-fill' : 'bg-primary-soft'}`}
          style={[size, phase === 'ready' && { boxShadow: SHADOWS.glow }]}
        >
          {phase === 'ready' && <PrimaryGradient borderRadius={RECORD_BUTTON_SIZE / 2} />}
          {isLoading ? (
            <ActivityIndicator aria-hidden color={isFilled ? colors.onFill : colors.primary} />
          ) : (
            <ButtonSymbol phase={phase} />
          )}
        </View>
      </View>
      <Text variant="label" className="-mt-1.5" maxFontSizeMultiplier={1.3}>
        {LABELS[phase]}
      </Text>
    </Pressable>
  );
}
