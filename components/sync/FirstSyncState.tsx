import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';

interface FirstSyncStateProps {
  /** What the list holds, such as "jobs". */
  recordName: string;
}

/** Stands in for a list until this phone has pulled the account once. */
export function FirstSyncState({ recordName }: FirstSyncStateProps): ReactElement {
  const { sync } = useWorkspace();
  const { isOnline, errorMessage } = useSyncStatus();
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title="No connection"
        message={`Your ${recordName} will load as soon as this phone is online.`}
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
  return <SkeletonCards label={`Loading ${recordName}`} />;
}
