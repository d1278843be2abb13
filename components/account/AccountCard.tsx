import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogoTile } from '@/components/profile/LogoTile';
import { Text } from '@/components/ui/Text';
import { useAccount, useProfile } from '@/hooks/useLocalData';
import { useLogoUri } from '@/hooks/useLogoUri';

export function AccountCard(): ReactElement | null {
  const account = useAccount();
  const profile = useProfile();
  const logoUri = useLogoUri();
  if (!account || !profile) return null;
  return (
    <View className="flex-row items-center gap-4 px-1 py-2">
      <LogoTile uri={logoUri} className="w-16" />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3}>
          {profile.name}
        </Text>
        <Text color="muted" numberOfLines={1} ellipsizeMode="middle">
          {account.email}
        </Text>
      </View>
    </View>
  );
}
