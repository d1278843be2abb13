import type { ReactElement } from 'react';

import { PlanChooser } from '@/components/plans/PlanChooser';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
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
      {account && usage ? (
        <>
          <SyncIndicator />
          <PlanChooser account={account} usage={usage} />
        </>
      ) : (
        <ScrollContent>
          <FirstSyncState recordName="plan details" />
        </ScrollContent>
      )}
    </Screen>
  );
}
