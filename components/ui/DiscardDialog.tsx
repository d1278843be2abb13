import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import type { ReactElement } from 'react';

import { useDeferredAction } from '@/hooks/useDeferredAction';
import type { DiscardDialogProps } from '@/hooks/useDiscardConfirmation';

import { ConfirmDialog } from './ConfirmDialog';

/** Closes before it confirms, because the screen that it returns to may reopen a sheet. */
export function DiscardDialog({
  isVisible,
  onConfirm,
  onCancel,
}: DiscardDialogProps): ReactElement {
  const { deferAction, runPendingAction } = useDeferredAction();

  function confirmDiscard(): void {
    onCancel();
    deferAction(onConfirm);
  }

  return (
    <ConfirmDialog
      icon={Alert02Icon}
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isVisible={isVisible}
      onConfirm={confirmDiscard}
      onCancel={onCancel}
      onDismiss={runPendingAction}
    />
  );
}
