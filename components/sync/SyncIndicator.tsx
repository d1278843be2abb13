import CloudAlertIcon from '@hugeicons/core-free-icons/CloudAlertIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/utils/formatCount';

/**
 * One quiet line under a header, with its own side margins. It shows only while the phone is
 * offline or the server cannot be reached, so an ordinary edit never moves the screen.
 */
export function SyncIndicator(): ReactElement | null {
  const { sync } = useWorkspace();
  const { isOnline, pendingCount, errorMessage } = useSyncStatus();
  if (isOnline && errorMessage === null) return null;

  const connection = isOnline ? 'Can’t connect' : 'Offline';
  const changes =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} waiting to sync`
      : 'Work is saved on this phone';
  return (
    <View className="mx-4 mb-2 mt-1 flex-row items-center gap-2 rounded-button bg-neutral-soft pl-3">
      <Icon icon={isOnline ? CloudAlertIcon : WifiDisconnected01Icon} color="neutral" size={16} />
      <Text
        variant="caption"
        color="neutral"
        aria-live="polite"
        className={`flex-1 py-1.5 ${isOnline ? '' : 'pr-3'}`}
      >
        {`${connection} · ${changes}`}
      </Text>
      {isOnline && (
        <IconButton
          icon={RefreshIcon}
          label="Sync now"
          color="primary"
          size={ICON_SIZES.row}
          onPress={() => sync.requestSync()}
        />
      )}
    </View>
  );
}
