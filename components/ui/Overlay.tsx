import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

interface OverlayProps {
  isVisible: boolean;
  /** Called for the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the modal has left the screen. Android does not call it. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal with a scrim, whose content area ends at the keyboard. */
export function Overlay({ isVisible, onClose, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View pointerEvents="box-none" onAccessibilityEscape={onClose} className="flex-1">
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
