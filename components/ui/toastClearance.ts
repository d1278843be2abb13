import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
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

/** Returns the greatest reserved height, or 0. */
export function useToastClearance(): number {
  return useControlHeights((entries) => Math.max(0, ...entries.map(({ height }) => height)));
}
