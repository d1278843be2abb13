import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { JobList } from '@/components/jobs/JobList';
import { JobNotices } from '@/components/jobs/JobNotices';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAction } from '@/components/ui/FloatingAction';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useJobs, useProfile } from '@/hooks/useLocalData';
import { usePlanLimitGuard } from '@/hooks/usePlanLimitGuard';
import { useRecorderState } from '@/hooks/useRecording';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';

export function JobsScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const hasJobs = Object.keys(useJobs()).length > 0;
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const runWithinLimit = usePlanLimitGuard();
  const activeJobId = useRecorderState((state) => state.activeJobId);
  const recordAction = {
    label: activeJobId ? 'Open recording' : 'Record now',
    icon: Mic01Icon,
    onPress: activeJobId
      ? () => navigation.navigate('Recorder', { jobId: activeJobId })
      : () => runWithinLimit(() => navigation.navigate('Recorder')),
  };

  return (
    <Screen>
      <Header
        title="Jobs"
        subtitle={profile?.name}
        actions={
          <Button
            label="New job"
            icon={Add01Icon}
            variant="tinted"
            size="compact"
            className="mr-2"
            onPress={() => runWithinLimit(() => navigation.navigate('NewJob'))}
          />
        }
      />
      {(hasJobs || isFirstSyncComplete) && <SyncIndicator />}
      {hasJobs ? (
        <JobList recordAction={recordAction} />
      ) : (
        <ScrollContent
          hasFloatingAction={!isFirstSyncComplete}
          refreshControl={<SyncRefreshControl />}
        >
          <JobNotices />
          {isFirstSyncComplete ? (
            <EmptyState
              illustration="jobs"
              title="Record your first walkthrough"
              message="Talk through the job on site, and get an itemized scope of work to review."
              action={recordAction}
            />
          ) : (
            <FirstSyncState recordName="jobs" />
          )}
        </ScrollContent>
      )}
      {!hasJobs && !isFirstSyncComplete && <FloatingAction {...recordAction} />}
    </Screen>
  );
}
