import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { ContentSearch } from '@/hooks/useContentSearch';
import { useThemeColors } from '@/hooks/useThemeColors';

export function ContentSearchProgress(): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center justify-center gap-2.5 py-4">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="muted" className="shrink">
        Searching transcripts…
      </Text>
    </View>
  );
}

/** Says why transcripts and items are missing from the search results, if they are. */
export function ContentSearchNotice({ search }: { search: ContentSearch }): ReactElement | null {
  if (search.status === 'offline') {
    return (
      <Text variant="caption" color="muted" className="px-1">
        Go online to search transcripts too.
      </Text>
    );
  }
  if (search.status !== 'failed') return null;
  return (
    <Banner
      variant="error"
      title="Couldn’t search transcripts"
      action={{ label: 'Retry', onPress: search.retry }}
    />
  );
}
