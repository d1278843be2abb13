import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useRejectedChanges } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';

interface RejectedChangesProps {
  /** Limits the banners to this job's changes. */
  jobId?: string;
  /** Applies to each banner. */
  className?: string;
}

/** A banner for each change that the server refused, until the contractor dismisses it. */
export function RejectedChanges({ jobId, className }: RejectedChangesProps): ReactElement {
  const { replica } = useWorkspace();
  const changes = useRejectedChanges().filter((change) => !jobId || change.jobId === jobId);
  return (
    <>
      {changes.map((change) => (
        <Banner
          key={`${change.title}/${change.reason}`}
          variant="error"
          title={change.title}
          message={change.reason}
          action={{ label: 'Dismiss', onPress: () => replica.dismissRejectedChange(change) }}
          className={className}
        />
      ))}
    </>
  );
}
