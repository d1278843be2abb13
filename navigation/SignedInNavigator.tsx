import type { ReactElement } from 'react';

import { useLocalData } from '@/hooks/useLocalData';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';
import { BusinessProfileScreen } from '@/screens/BusinessProfileScreen';
import { BusinessSetupScreen } from '@/screens/BusinessSetupScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { ItemEditorScreen } from '@/screens/ItemEditorScreen';
import { NewJobScreen } from '@/screens/NewJobScreen';
import { PlansScreen } from '@/screens/PlansScreen';
import { ProcessingScreen } from '@/screens/ProcessingScreen';
import { ProposalPreviewScreen } from '@/screens/ProposalPreviewScreen';
import { ProposalTermsScreen } from '@/screens/ProposalTermsScreen';
import { QuoteBuilderScreen } from '@/screens/QuoteBuilderScreen';
import { RateImportScreen } from '@/screens/RateImportScreen';
import { RecorderScreen } from '@/screens/RecorderScreen';
import { ScopeReviewScreen } from '@/screens/ScopeReviewScreen';
import { SentProposalScreen } from '@/screens/SentProposalScreen';
import { TemplateEditorScreen } from '@/screens/TemplateEditorScreen';

import { RootStack, SCREEN_OPTIONS } from './rootStack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator({ isNewAccount }: { isNewAccount: boolean }): ReactElement {
  const hasProfile = useLocalData((data) => Boolean(data.profile?.name));
  const isFirstSyncComplete = useIsFirstSyncComplete();
  // On a new phone, a returning contractor's profile is missing until the first sync brings it.
  const needsSetup = !hasProfile && (isNewAccount || isFirstSyncComplete);

  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      {needsSetup ? (
        <RootStack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
      ) : (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="NewJob" component={NewJobScreen} />
          <RootStack.Screen name="Recorder" component={RecorderScreen} />
          <RootStack.Screen name="Processing" component={ProcessingScreen} />
          <RootStack.Screen
            name="ScopeReview"
            component={ScopeReviewScreen}
            // From iOS 26 a swipe anywhere goes back, which would take the audio scrubber's drag.
            options={{ fullScreenGestureEnabled: false }}
          />
          <RootStack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <RootStack.Screen name="QuoteBuilder" component={QuoteBuilderScreen} />
          <RootStack.Screen name="ProposalPreview" component={ProposalPreviewScreen} />
          <RootStack.Screen name="SentProposal" component={SentProposalScreen} />
          <RootStack.Screen name="RateImport" component={RateImportScreen} />
          <RootStack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
          <RootStack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
          <RootStack.Screen name="ProposalTerms" component={ProposalTermsScreen} />
          <RootStack.Screen name="Plans" component={PlansScreen} />
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </RootStack.Navigator>
  );
}
