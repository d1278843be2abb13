import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '@/lib/api/apiError';
import {
  type BillingPage,
  createBillingPortal,
  createCheckout,
  getPlans,
  type PlanId,
  type PlanList,
} from '@/lib/api/generated';

import { useDevice } from './useDevice';
import { useIsOnline } from './useSyncStatus';
import { useWorkspace } from './useWorkspace';

export type BillingTarget = PlanId | 'portal';

interface Plans {
  /** Null until the plans have loaded. */
  planList: PlanList | null;
  errorMessage: string | null;
  /** The page that is being opened or is open. */
  openTarget: BillingTarget | null;
  loadPlans: () => void;
  openBillingPage: (target: BillingTarget) => void;
}

export function usePlans(): Plans {
  const { api, sync } = useWorkspace();
  const { inAppBrowser } = useDevice();
  const isOnline = useIsOnline();
  const [planList, setPlanList] = useState<PlanList | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [openTarget, setOpenTarget] = useState<BillingTarget | null>(null);

  const loadPlans = useCallback(() => {
    getPlans({ client: api.client }).then(
      ({ data }) => {
        setPlanList(data);
        setErrorMessage(null);
      },
      (error) => setErrorMessage(getErrorMessage(error)),
    );
  }, [api]);

  useEffect(() => {
    if (isOnline) loadPlans();
  }, [isOnline, loadPlans]);

  function requestPage(target: BillingTarget): Promise<{ data: BillingPage }> {
    return target === 'portal'
      ? createBillingPortal({ client: api.client })
      : createCheckout({ client: api.client, body: { planId: target } });
  }

  async function openBillingPage(target: BillingTarget): Promise<void> {
    setOpenTarget(target);
    setErrorMessage(null);
    try {
      await inAppBrowser.openPage((await requestPage(target)).data.url);
      await sync.syncNow();
      loadPlans();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setOpenTarget(null);
  }

  return { planList, errorMessage, openTarget, loadPlans, openBillingPage };
}
