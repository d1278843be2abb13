import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useProfile } from '@/hooks/useLocalData';
import type { Profile } from '@/types/records';

interface ProfileGateProps {
  title: string;
  children: (profile: Profile) => ReactNode;
}

/** Holds a form back until a new phone has pulled the profile, which a blank form would replace. */
export function ProfileGate({ title, children }: ProfileGateProps): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  if (profile) return <>{children(profile)}</>;
  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack} />
      <ScrollContent>
        <FirstSyncState recordName="business details" />
      </ScrollContent>
    </Screen>
  );
}
