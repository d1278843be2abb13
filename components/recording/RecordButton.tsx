import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useAudioLevel } from '@/hooks/useAudioLevel';
import { useThemeColors } from '@/hooks/useThemeColors';

export const RECORD_BUTTON_SIZE = 88;
/** The room around the button for its halos. */
export const HALO_MARGIN = 18;

const HALOS = [
  { restingScale: 1.24, loudScale: 1.41, opacity: 0.1 },
  { restingScale: 1.12, loudScale: 1.22, opacity: 0.18 },
];

interface HaloProps {
  level: SharedValue<number>;
  restingScale: number;
  loudScale: number;
  opacity: number;
}

function Halo({ level, restingScale, loudScale, opacity }: HaloProps): ReactElement {
  const colors = useThemeColors();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: restingScale + level.get() * (loudScale - restingScale) }],
  }));
  const discStyle = {
    position: 'absolute',
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    borderRadius: RECORD_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    opacity,
  } as const;
  return <Animated.View style={[discStyle, scaleStyle]} />;
}

interface RecordButtonProps {
  label: string;
  symbol: 'microphone' | 'stop';
  isLoading: boolean;
  onPress: () => void;
}

/** The large button that starts and stops. Its halos swell with the microphone's level. */
export function RecordButton({
  label,
  symbol,
  isLoading,
  onPress,
}: RecordButtonProps): ReactElement {
  const colors = useThemeColors();
  const level = useAudioLevel();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      className="items-center active:opacity-70"
    >
      <View className="items-center justify-center" style={{ padding: HALO_MARGIN }}>
        {HALOS.map((halo) => (
          <Halo key={halo.restingScale} level={level} {...halo} />
        ))}
        <View
          className="items-center justify-center rounded-full bg-primary-fill"
          style={{ width: RECORD_BUTTON_SIZE, height: RECORD_BUTTON_SIZE, boxShadow: SHADOWS.glow }}
        >
          <PrimaryGradient borderRadius={RECORD_BUTTON_SIZE / 2} />
          {isLoading && <ActivityIndicator aria-hidden color={colors.onFill} />}
          {!isLoading && symbol === 'stop' && <View className="h-7 w-7 rounded-lg bg-on-fill" />}
          {!isLoading && symbol === 'microphone' && (
            <Icon icon={Mic01Icon} size={38} color="onFill" strokeWidth={1.9} />
          )}
        </View>
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
