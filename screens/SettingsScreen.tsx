import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import LegalDocument01Icon from '@hugeicons/core-free-icons/LegalDocument01Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AccountCard } from '@/components/account/AccountCard';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsGroup';
import { useAccount } from '@/hooks/useLocalData';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen>
      <Header title="Settings" />
      <SyncIndicator />
      <ScrollContent>
        <AccountCard />
        <SettingsGroup title="Business">
          <SettingsRow
            icon={Building03Icon}
            label="Business profile"
            description="Logo, contact and tax rate"
            onPress={() => navigate('BusinessProfile')}
          />
          <SettingsRow
            icon={LegalDocument01Icon}
            label="Proposal terms"
            description="What your customer signs"
            onPress={() => navigate('ProposalTerms')}
          />
          <SettingsRow
            icon={Tag01Icon}
            label="Rate card"
            description="Your own prices for quotes"
            onPress={() => navigate('Tabs', { screen: 'Rates' })}
          />
          <SettingsRow
            icon={CheckListIcon}
            label="Templates"
            description="A checklist for each job type"
            onPress={() => navigate('Tabs', { screen: 'Templates' })}
          />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <SettingsRow
            icon={CreditCardIcon}
            label="Plans"
            value={account?.planName}
            onPress={() => navigate('Plans')}
          />
          <SettingsRow
            icon={Logout01Icon}
            label="Sign out"
            hasChevron={false}
            onPress={() => setIsSignOutVisible(true)}
          />
          <SettingsRow
            icon={Delete02Icon}
            label="Delete account"
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </SettingsGroup>
      </ScrollContent>
      <SignOutDialog isVisible={isSignOutVisible} onCancel={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
