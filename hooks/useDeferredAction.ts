import { useRef } from 'react';
import { Platform } from 'react-native';

interface DeferredAction {
  /** Call it after closing the modal. */
  deferAction: (action: () => void) => void;
  /** The modal's `onDismiss`. */
  runPendingAction: () => void;
}

/**
 * Runs an action once its modal has closed. iOS cannot present another modal or a picker until
 * then. Android can, and reports no dismissal.
 */
export function useDeferredAction(): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);

  function runPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }

  function deferAction(action: () => void): void {
    pendingAction.current = action;
    if (Platform.OS === 'android') runPendingAction();
  }

  return { deferAction, runPendingAction };
}
