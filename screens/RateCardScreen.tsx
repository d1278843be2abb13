import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RateCardMenu } from '@/components/rates/RateCardMenu';
import { RateEditorSheet } from '@/components/rates/RateEditorSheet';
import { RateList } from '@/components/rates/RateList';
import { RateListSkeleton } from '@/components/rates/RateListSkeleton';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAction } from '@/components/ui/FloatingAction';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRates } from '@/hooks/useLocalData';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';
import type { Rate } from '@/types/records';
import { formatCount } from '@/utils/formatCount';

export function RateCardScreen(): ReactElement {
  const navigation = useNavigation();
  const rates = useRates();
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const editor = useSubjectSheet<Partial<Rate>>();
  const rateCount = Object.keys(rates).length;
  const addRate = { label: 'Add rate', icon: Add01Icon, onPress: () => editor.open({}) };

  return (
    <Screen>
      <Header
        title="Rate card"
        subtitle={rateCount > 0 ? formatCount(rateCount, 'rate') : 'Your own prices'}
        actions={rateCount > 0 && <RateCardMenu />}
      />
      <SyncIndicator />
      {rateCount > 0 ? (
        <>
          <RateList rates={rates} onEdit={editor.open} />
          <FloatingAction {...addRate} />
        </>
      ) : (
        <ScrollContent refreshControl={<SyncRefreshControl />}>
          {isFirstSyncComplete ? (
            <EmptyState
              illustration="rates"
              title="Add your rates to price quotes"
              message="Quotes use only the prices you set here, never market averages."
              action={addRate}
              secondaryAction={{
                label: 'Import a price list',
                onPress: () => navigation.navigate('RateImport'),
              }}
            />
          ) : (
            <FirstSyncState
              recordName="rates"
              skeleton={<RateListSkeleton label="Loading rates" />}
            />
          )}
        </ScrollContent>
      )}
      <RateEditorSheet
        rate={editor.subject ?? {}}
        isVisible={editor.isVisible}
        onClose={editor.close}
      />
    </Screen>
  );
}
