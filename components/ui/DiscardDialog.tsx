import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import type { ReactElement } from 'react';

import type { DiscardDialogProps } from '@/hooks/useDiscardConfirmation';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      icon={Alert02Icon}
      title="Discard changes?"
      message="What you changed here hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      {...props}
    />
  );
}
