import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/useWorkspace';

/** Reports every edit that the phone could not store, whichever screen made it. */
export function SaveFailureToast(): null {
  const { saveFailures } = useWorkspace();
  useEffect(
    () =>
      saveFailures.subscribe(() =>
        showToast({
          variant: 'error',
          title: 'Couldn’t save that change',
          detail: 'Your phone may be out of storage. Free some space and try again.',
        }),
      ),
    [saveFailures],
  );
  return null;
}
