import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '@/lib/api/apiError';
import { getPlans, type PlanId, type PlanList } from '@/lib/api/generated';

import { useIsOnline } from './useSyncStatus';
import { useWorkspace } from './useWorkspace';

interface PlanListRequest {
  /** Null until the server has answered. */
  planList: PlanList | null;
  errorMessage: string | null;
  loadPlanList: () => void;
}

/** Loads the prices and the subscription, and again on reconnecting or a change of plan. */
export function usePlanList(currentPlanId: PlanId): PlanListRequest {
  const { api } = useWorkspace();
  const isOnline = useIsOnline();
  const [planList, setPlanList] = useState<PlanList | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const requestPlanList = useCallback(() => {
    getPlans({ client: api.client }).then(
      ({ data }) => setPlanList(data),
      (error) => setErrorMessage(getErrorMessage(error)),
    );
  }, [api]);

  useEffect(() => {
    if (isOnline) requestPlanList();
  }, [isOnline, currentPlanId, requestPlanList]);

  return {
    planList,
    errorMessage,
    loadPlanList() {
      setErrorMessage(null);
      requestPlanList();
    },
  };
}
