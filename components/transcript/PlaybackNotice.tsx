import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { Playback } from '@/lib/playback/playback';

/** Says why the audio does not play. Renders nothing while it can. */
export function PlaybackNotice({ playback }: { playback: Playback }): ReactElement | null {
  const isOnline = useIsOnline();
  const errorMessage = useStore(playback.store, (state) => state.errorMessage);
  if (isOnline && errorMessage === null) return null;
  const color = errorMessage ? 'danger' : 'muted';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        icon={errorMessage ? AlertCircleIcon : WifiDisconnected01Icon}
        color={color}
        size={ICON_SIZES.chip}
      />
      <Text
        variant="caption"
        color={color}
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
        className="flex-1"
      >
        {errorMessage ?? 'Audio needs a connection.'}
      </Text>
    </View>
  );
}
