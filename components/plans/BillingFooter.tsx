import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { PlanLimit } from '@/constants/planLimits';
import { useDevice } from '@/hooks/useDevice';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/lib/api/apiError';
import { createBillingPortal, createCheckout, type PlanId } from '@/lib/api/generated';

/** The plan to check out, or the billing portal. */
type BillingTarget = PlanId | 'portal';

interface BillingFooterProps {
  selectedPlan: PlanLimit | undefined;
  hasSubscription: boolean;
  onReturn: () => void;
}

/** The buttons that open the payment service's hosted pages. */
export function BillingFooter({
  selectedPlan,
  hasSubscription,
  onReturn,
}: BillingFooterProps): ReactElement | null {
  const { api, sync } = useWorkspace();
  const { inAppBrowser } = useDevice();
  const isOnline = useIsOnline();
  const [openTarget, setOpenTarget] = useState<BillingTarget | null>(null);

  async function openBillingPage(target: BillingTarget): Promise<void> {
    setOpenTarget(target);
    try {
      const { data } = await (target === 'portal'
        ? createBillingPortal({ client: api.client })
        : createCheckout({ client: api.client, body: { planId: target } }));
      await inAppBrowser.openPage(data.url);
      // A failed sync is not a failed payment: the sync indicator reports it, and it is retried.
      await sync.syncNow().catch(() => undefined);
      onReturn();
    } catch (error) {
      showToast({
        variant: 'error',
        title: 'Couldn’t open the payment page',
        detail: getErrorMessage(error),
      });
    }
    setOpenTarget(null);
  }

  function getButtonProps(target: BillingTarget): Omit<ButtonProps, 'label'> {
    return {
      isLoading: openTarget === target,
      isDisabled: openTarget === null ? !isOnline : openTarget !== target,
      onPress: () => void openBillingPage(target),
    };
  }

  if (!selectedPlan && !hasSubscription) return null;
  return (
    <StickyFooter>
      {!isOnline && (
        <Text variant="caption" color="muted" className="text-center">
          Connect to upgrade or change your plan.
        </Text>
      )}
      {selectedPlan && (
        <Button label={`Upgrade to ${selectedPlan.name}`} {...getButtonProps(selectedPlan.id)} />
      )}
      {hasSubscription && (
        <Button
          label="Change or cancel"
          icon={CreditCardIcon}
          variant="secondary"
          {...getButtonProps('portal')}
        />
      )}
    </StickyFooter>
  );
}
