import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** A placeholder shape, sized by `className`. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-full bg-divider ${className}`} />;
}

/** Animates its placeholder shapes and announces them as one loading indicator. */
export function Skeleton({
  label = 'Loading',
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ gap: 12 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Three placeholders in the shape of `ListCard`. */
export function SkeletonCards({ label }: { label?: string }): ReactElement {
  return (
    <Skeleton label={label}>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3">
          <SkeletonBlock className="h-6 w-24" />
          <SkeletonBlock className="h-5 w-3/5" />
          <SkeletonBlock className="h-3.5 w-11/12" />
          <SkeletonBlock className="mt-1 h-3 w-20" />
        </Card>
      ))}
    </Skeleton>
  );
}
