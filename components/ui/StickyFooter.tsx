import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';

import { useBottomBarLayout } from './toastClearance';

const VERTICAL_PADDING = 12;

/** The last child of a `Screen`. It stays above the home bar and the keyboard. */
export function StickyFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const bottomInset = useBottomInset();
  const handleLayout = useBottomBarLayout(onLayout);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={handleLayout}
        className="gap-2 border-t border-divider bg-background px-4"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + bottomInset }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
