import type { ReactElement } from 'react';

import { PlanOptions } from '@/components/plans/PlanOptions';
import { UsageCard } from '@/components/plans/UsageCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/useLocalData';
import { useUsage } from '@/hooks/useUsage';
import type { ScreenProps } from '@/types/navigation';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactElement {
  const account = useAccount();
  const usage = useUsage();
  return (
    <Screen>
      <Header title="Plans" onBack={navigation.goBack} />
      <ScrollContent>
        {usage?.isLimitReached && (
          <Banner
            variant="warning"
            title="You’ve used this month’s jobs"
            message="Upgrade to start another now. Your existing jobs aren’t affected."
          />
        )}
        {account && usage ? (
          <>
            <UsageCard planName={account.planName} usage={usage} />
            <PlanOptions currentPlanId={account.planId} />
          </>
        ) : (
          <FirstSyncState recordName="plan details" />
        )}
      </ScrollContent>
    </Screen>
  );
}
