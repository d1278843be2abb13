import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

/** Replaces the screen of a job that has been deleted. */
export function MissingJobScreen(): ReactElement {
  const navigation = useNavigation();
  // After a delete on this phone the screen is already closing, and needs no explanation.
  const isFocused = useIsFocused();
  const returnToJobs = () => navigation.dispatch(StackActions.popToTop());
  return (
    <Screen>
      {isFocused && (
        <>
          <Header title="Job" onBack={returnToJobs} />
          <ScrollContent>
            <EmptyState
              illustration="search"
              title="This job was deleted"
              message="It was most likely removed on another phone that uses your account."
              action={{ label: 'Back to jobs', onPress: returnToJobs }}
            />
          </ScrollContent>
        </>
      )}
    </Screen>
  );
}
