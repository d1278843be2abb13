import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { TemplateSections } from '@/components/templates/TemplateSections';
import { TemplatesSkeleton } from '@/components/templates/TemplatesSkeleton';
import { FloatingAction } from '@/components/ui/FloatingAction';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTemplates } from '@/hooks/useLocalData';

export function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  // The first sync always brings the starter templates.
  const hasTemplates = Object.keys(useTemplates()).length > 0;
  return (
    <Screen>
      <Header title="Templates" subtitle="Checklists that catch forgotten work" />
      {hasTemplates && <SyncIndicator />}
      <ScrollContent hasFloatingAction={hasTemplates} refreshControl={<SyncRefreshControl />}>
        {hasTemplates ? (
          <TemplateSections />
        ) : (
          <FirstSyncState recordName="templates" skeleton={<TemplatesSkeleton />} />
        )}
      </ScrollContent>
      {hasTemplates && (
        <FloatingAction
          icon={Add01Icon}
          label="New template"
          onPress={() => navigation.navigate('TemplateEditor')}
        />
      )}
    </Screen>
  );
}
