import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

import { Screen } from './Screen';
import { StickyFooter } from './StickyFooter';

const ERROR_TEXT_CLEARANCE = 48;

interface FormScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** The space kept visible under the focused input. The default fits its error text. */
  inputClearance?: number;
  children: ReactNode;
}

/** A screen that scrolls the focused input above the keyboard and the footer. */
export function FormScreen({
  header,
  footer,
  inputClearance = ERROR_TEXT_CLEARANCE,
  children,
}: FormScreenProps): ReactElement {
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + inputClearance}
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
