import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Job } from '@/types/records';
import { getJobTitle } from '@/utils/jobDetails';

/** Shown when the job has left review, as it does when another phone has recorded it. */
export function ScopeNotReady({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const openProcessing = () =>
    navigation.dispatch(StackActions.replace('Processing', { jobId: job.id }));
  return (
    <Screen>
      <Header title={getJobTitle(job)} onBack={navigation.goBack} />
      <ScrollContent>
        <RejectedChanges jobId={job.id} />
        <EmptyState
          illustration="scope"
          title="The scope isn’t ready"
          message="This job was changed on another phone."
          action={{ label: 'See progress', onPress: openProcessing }}
        />
      </ScrollContent>
    </Screen>
  );
}
