import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Space under the focused input, so that its hint or error text is visible too. */
const FOCUSED_INPUT_CLEARANCE = 32;

/** A sheet's padded body. It keeps the focused input in view while the keyboard shrinks it. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // Android's scroll view does this by itself, and that of iOS does not.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current || !KeyboardController.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FOCUSED_INPUT_CLEARANCE - layout.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: Math.min(offset, top), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} className="gap-4 px-4 py-1">
        {children}
      </View>
    </ScrollView>
  );
}
