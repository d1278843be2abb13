import { createElement, type ReactElement, useEffect, useRef } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Like the preset's mock, but it also calls `onDismiss` after closing, as iOS does. */
export function MockModal({
  visible = true,
  onDismiss,
  ...props
}: ModalProps): ReactElement | null {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', { visible, ...props }) : null;
}
