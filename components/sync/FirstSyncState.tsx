import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';

interface FirstSyncStateProps {
  /** What the list holds, such as "jobs". */
  recordName: string;
  /** The loading state, for a list whose rows are not cards. */
  skeleton?: ReactElement;
}

/** Stands in for a list until this phone has pulled the account once. */
export function FirstSyncState({ recordName, skeleton }: FirstSyncStateProps): ReactElement {
  const { sync } = useWorkspace();
  const { isOnline, errorMessage } = useSyncStatus();
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title="No connection"
        message={`Your ${recordName} will load once you’re online.`}
      />
    );
  }
  if (errorMessage) {
    return (
      <EmptyState
        illustration="error"
        title={`Couldn’t load your ${recordName}`}
        message={errorMessage}
        secondaryAction={{ label: 'Try again', onPress: () => sync.requestSync() }}
      />
    );
  }
  return skeleton ?? <SkeletonCards label={`Loading ${recordName}`} />;
}
