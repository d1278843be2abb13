import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ICON_SIZES, SCREEN_PADDING, TRANSITION_DURATION_MS } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after the sheet has left the screen. Android does not call it. */
  onDismiss?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** False renders `children` unpadded and outside a scroll view, for a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : windowHeight, SLIDE_TIMING));
  }, [isVisible, offset, windowHeight]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The owner may keep the sheet open, for example to ask about unsaved text.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY)
        scheduleOnRN(onClose);
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 justify-end"
      style={{ paddingTop: insets.top + SCREEN_PADDING }}
    >
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View
          className="shrink rounded-t-sheet bg-sheet"
          style={{ paddingBottom: SCREEN_PADDING + (isKeyboardVisible ? 0 : insets.bottom) }}
        >
          <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} className="pb-2 pl-5 pr-2 pt-2.5">
              <View className="mr-3 h-1 w-10 self-center rounded-full bg-divider" />
              <View className="flex-row items-start gap-2 pt-1">
                <View className="flex-1 pb-1 pt-2">
                  <Text variant="title" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text color="muted" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton
                  icon={Cancel01Icon}
                  label="Close"
                  color="muted"
                  size={ICON_SIZES.row}
                  onPress={() => onClose()}
                />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
          {footer ? <View className="gap-2 px-4 pt-4">{footer}</View> : null}
        </View>
      </Animated.View>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay isVisible={props.isVisible} onClose={props.onClose} onDismiss={props.onDismiss}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
