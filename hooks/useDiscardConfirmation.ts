import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

interface DiscardConfirmation {
  /** Props for `DiscardDialog`, or for a `ConfirmDialog` with other text. */
  dialogProps: DiscardDialogProps;
  /** Lets the screen be removed without the dialog. Call it before navigating after a save. */
  allowRemoval: () => void;
}

/** Holds back any removal of the screen while `hasUnsavedChanges`, until the user confirms. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    dialogProps: {
      isVisible: pendingAction !== null,
      onConfirm: () => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
      onCancel: () => setPendingAction(null),
    },
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
  };
}
