import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

interface TabUnderlineProps {
  selectedIndex: number;
  tabCount: number;
  className: string;
}

/** A bar that slides under the selected one of `tabCount` equal-width siblings. */
export function TabUnderline({
  selectedIndex,
  tabCount,
  className,
}: TabUnderlineProps): ReactElement {
  const position = useSharedValue(selectedIndex);

  useEffect(() => {
    position.set(withTiming(selectedIndex, { duration: TRANSITION_DURATION_MS }));
  }, [position, selectedIndex]);

  const animatedStyle = useAnimatedStyle(() => ({ left: `${(position.get() * 100) / tabCount}%` }));

  return (
    <Animated.View
      style={[{ position: 'absolute', bottom: 0, width: `${100 / tabCount}%` }, animatedStyle]}
    >
      <View className={`rounded-full bg-primary ${className}`} />
    </Animated.View>
  );
}
