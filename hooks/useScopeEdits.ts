import { useMemo } from 'react';

import { createScopeEdits, type ScopeEdits } from '@/store/scopeEdits';

import { useWorkspace } from './useWorkspace';

export function useScopeEdits(jobId: string): ScopeEdits {
  const { actions, replica } = useWorkspace();
  return useMemo(
    () => createScopeEdits(jobId, actions, () => replica.store.getState().data),
    [actions, jobId, replica],
  );
}
