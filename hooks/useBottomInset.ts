import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 in a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return isInTabScreen ? 0 : insets.bottom;
}
