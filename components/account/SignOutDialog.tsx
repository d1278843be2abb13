import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalRecordings } from '@/hooks/useRecording';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface SignOutDialogProps {
  isVisible: boolean;
  onCancel: () => void;
}

export function SignOutDialog({ isVisible, onCancel }: SignOutDialogProps): ReactElement {
  const { signOut } = useSession();
  const unsentCount = useSyncStatus().pendingCount + useLocalRecordings().length;
  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon={Logout01Icon}
      variant="primary"
      title="Sign out?"
      message={
        unsentCount > 0
          ? 'Some of your work hasn’t synced yet. It stays on this phone and syncs when you sign in here again.'
          : 'Your jobs stay in your account. You’ll need a connection to sign in again.'
      }
      confirmLabel="Sign out"
      onConfirm={() => void signOut()}
      onCancel={onCancel}
    />
  );
}
