import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { ContentSearch } from '@/hooks/useContentSearch';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Says why transcripts and items are missing from the search results, if they are. */
export function ContentSearchStatus({ search }: { search: ContentSearch }): ReactElement | null {
  const colors = useThemeColors();
  switch (search.status) {
    case 'loading':
      return (
        <View className="flex-row items-center justify-center gap-2.5 py-4">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="muted" className="shrink">
            Searching transcripts and items…
          </Text>
        </View>
      );
    case 'offline':
      return (
        <Banner
          variant="neutral"
          icon={WifiDisconnected01Icon}
          title="Names and addresses only"
          message="Go online to search transcripts and items too."
        />
      );
    case 'failed':
      return (
        <Banner
          variant="error"
          title="Couldn’t search transcripts"
          action={{ label: 'Retry', onPress: search.retry }}
        />
      );
    default:
      return null;
  }
}
