import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

import { Screen } from './Screen';
import { StickyFooter } from './StickyFooter';

/** Space under the focused input, so that its error text is visible too. */
const FOCUSED_INPUT_CLEARANCE = 48;

interface FormScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that scrolls the focused input above the keyboard and the footer. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{ ...padding, flexGrow: 1, gap: SCREEN_PADDING }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <StickyFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </StickyFooter>
      ) : null}
    </Screen>
  );
}
