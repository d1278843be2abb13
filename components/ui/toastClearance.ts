import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

/** The heights, from the bottom of the window, of the focused screen's bottom controls. */
const useControlHeights = create<readonly { height: number }[]>(() => []);

/** Keeps toasts above the lowest `height` points of the window while the screen is focused. */
export function useReserveToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const entry = { height };
      useControlHeights.setState((entries) => [...entries, entry], true);
      return () =>
        useControlHeights.setState((entries) => entries.filter((each) => each !== entry), true);
    }, [height]),
  );
}

/** Returns the `onLayout` of a bar at the bottom of the window, which keeps toasts above it. */
export function useBottomBarLayout(onLayout?: ViewProps['onLayout']): ViewProps['onLayout'] {
  const [height, setHeight] = useState(0);
  useReserveToastClearance(height);
  return (event) => {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  };
}

/** Returns the greatest reserved height, or 0. */
export function useToastClearance(): number {
  return useControlHeights((entries) => Math.max(0, ...entries.map(({ height }) => height)));
}
