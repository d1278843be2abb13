import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

export function RemoveQuoteButton({ onRemove }: { onRemove: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Delete02Icon} label="Remove quote" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove this quote?"
        message="The proposal will show the scope without prices. Proposals you already sent stay as they are."
        confirmLabel="Remove"
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onRemove();
        }}
      />
    </>
  );
}
