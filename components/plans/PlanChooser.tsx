import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePlanList } from '@/hooks/usePlanList';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { PlanId } from '@/lib/api/generated';
import type { Account } from '@/types/records';
import { getPlanOptions } from '@/utils/planOptions';
import type { Usage } from '@/utils/usage';

import { BillingFooter } from './BillingFooter';
import { PlanCard } from './PlanCard';
import { PlanFeatures } from './PlanFeatures';
import { UsageCard } from './UsageCard';

export function PlanChooser({ account, usage }: { account: Account; usage: Usage }): ReactElement {
  const isOnline = useIsOnline();
  const { planList, errorMessage, loadPlanList } = usePlanList(account.planId);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();

  const plans = getPlanOptions(planList?.plans, account.planId);
  const upgrades = plans.filter(({ isUpgrade }) => isUpgrade);
  const selectedPlan = upgrades.find(({ id }) => id === selectedPlanId) ?? upgrades[0];
  const isAwaitingPrices = isOnline && planList === null;

  return (
    <>
      <ScrollContent>
        {usage.isLimitReached && (
          <Banner
            variant="warning"
            title="You’ve used this month’s jobs"
            message={selectedPlan && 'Upgrade to start another now.'}
          />
        )}
        <UsageCard planName={account.planName} usage={usage} />
        {isAwaitingPrices && errorMessage !== null && (
          <Banner
            variant="error"
            title="Couldn’t load the prices"
            message={errorMessage}
            action={{ label: 'Retry', onPress: loadPlanList }}
          />
        )}
        {planList?.plans.every(({ isPurchasable }) => !isPurchasable) && (
          <Banner variant="neutral" title="Upgrades aren’t available right now" />
        )}
        <View role="radiogroup" className="gap-2.5">
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isPriceLoading={isAwaitingPrices && errorMessage === null}
              isSelected={plan === selectedPlan}
              onSelect={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </View>
        <PlanFeatures />
      </ScrollContent>
      <BillingFooter
        selectedPlan={selectedPlan}
        hasSubscription={planList?.hasSubscription ?? account.planId !== 'free'}
        onReturn={loadPlanList}
      />
    </>
  );
}
