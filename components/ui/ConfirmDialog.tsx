import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconSource } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconSource;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called after the dialog has left the screen. Android does not call it. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = Delete02Icon,
  variant = 'danger',
  isLoading = false,
  onConfirm,
  onCancel,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactElement {
  const insets = useSafeAreaInsets();

  function cancelUnlessLoading(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay isVisible={isVisible} onClose={cancelUnlessLoading} onDismiss={onDismiss}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-4"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <View className="w-full max-w-[360px] shrink gap-6 rounded-sheet border border-divider bg-sheet p-6">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4"
          >
            <IconDisc icon={icon} tone={variant} size={48} />
            <View className="gap-1.5">
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
            </View>
            {children}
          </ScrollView>
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="secondary"
              isDisabled={isLoading}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant={variant}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
}
