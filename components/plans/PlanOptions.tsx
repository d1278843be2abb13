import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePlans } from '@/hooks/usePlans';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { PlanId } from '@/lib/api/generated';

import { PlanCard } from './PlanCard';

const OFFLINE_BANNER = (
  <Banner
    variant="neutral"
    icon={WifiDisconnected01Icon}
    title="You’re offline"
    message="Connect to upgrade or change your plan."
  />
);

export function PlanOptions({ currentPlanId }: { currentPlanId: PlanId }): ReactElement {
  const isOnline = useIsOnline();
  const { planList, errorMessage, openTarget, loadPlans, openBillingPage } = usePlans();

  if (!planList && !isOnline) {
    return (
      <>
        {OFFLINE_BANNER}
        <Button label="Upgrade" isDisabled onPress={loadPlans} />
      </>
    );
  }
  if (!planList && errorMessage) {
    const action = { label: 'Retry', onPress: loadPlans };
    return (
      <Banner
        variant="error"
        title="Couldn’t load the plans"
        message={errorMessage}
        action={action}
      />
    );
  }
  if (!planList) return <SkeletonCards label="Loading plans" />;

  const { plans, hasSubscription } = planList;
  const currentIndex = plans.findIndex(({ id }) => id === currentPlanId);
  const isDisabled = !isOnline || openTarget !== null;
  return (
    <>
      {!isOnline && OFFLINE_BANNER}
      {isOnline && errorMessage !== null && (
        <Banner variant="error" title="That didn’t go through" message={errorMessage} />
      )}
      {!plans.some(({ isPurchasable }) => isPurchasable) && (
        <Banner variant="neutral" title="Upgrades aren’t available right now" />
      )}
      {plans.map((plan, index) => (
        <PlanCard key={plan.id} plan={plan} isCurrent={index === currentIndex}>
          {index > currentIndex && plan.isPurchasable && (
            <Button
              label="Upgrade"
              accessibilityLabel={`Upgrade to ${plan.name}`}
              variant={index === currentIndex + 1 ? 'primary' : 'tinted'}
              isLoading={openTarget === plan.id}
              isDisabled={isDisabled && openTarget !== plan.id}
              onPress={() => openBillingPage(plan.id)}
            />
          )}
        </PlanCard>
      ))}
      {hasSubscription && (
        <Button
          label="Change or cancel"
          icon={CreditCardIcon}
          variant="secondary"
          isLoading={openTarget === 'portal'}
          isDisabled={isDisabled && openTarget !== 'portal'}
          onPress={() => openBillingPage('portal')}
        />
      )}
      <Text variant="caption" color="muted" className="px-4 text-center">
        Every plan has every feature. Your jobs stay available if you change or cancel.
      </Text>
    </>
  );
}
