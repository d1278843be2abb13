import { useNavigation } from '@react-navigation/native';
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
  return (
    <Screen>
      <Header title={getJobTitle(job)} onBack={navigation.goBack} />
      <ScrollContent>
        <RejectedChanges jobId={job.id} />
        <EmptyState
          illustration="scope"
          title="The scope isn’t ready"
          message="Open the job from your list to see where it stands."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
