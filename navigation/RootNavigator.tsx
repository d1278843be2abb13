import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SaveFailureToast } from '@/components/sync/SaveFailureToast';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { WorkspaceContext } from '@/context/ServicesContext';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { useSession } from '@/hooks/useSession';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement | null {
  const { session } = useSession();
  const theme = useNavigationTheme();

  switch (session.status) {
    case 'loading':
      return null;
    case 'unreadable':
      // The error boundary offers to try again, and leaves the stored data as it is.
      throw session.error;
    case 'signedOut':
      return (
        <NavigationContainer key="signedOut" theme={theme}>
          <SignedOutNavigator />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <WorkspaceContext value={session.workspace}>
          {/* Inside the session, so that a screen's error stops no recording and no upload. */}
          <ErrorBoundary>
            <NavigationContainer key="signedIn" theme={theme}>
              <SignedInNavigator isNewAccount={session.isNewAccount} />
            </NavigationContainer>
          </ErrorBoundary>
          <SaveFailureToast />
        </WorkspaceContext>
      );
  }
}
