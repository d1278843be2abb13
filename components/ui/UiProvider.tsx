import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from '@/hooks/useAppFonts';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './Toast';

void SplashScreen.preventAutoHideAsync();

/** The root of the app's views. The splash screen stays up until the fonts have loaded. */
export function UiProvider({ children }: PropsWithChildren): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { background } = useThemeColors();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>{children}</ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
