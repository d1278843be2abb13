import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/useSyncStatus';

const PLACEHOLDER_ICON_SIZE = 28;

interface LogoTileProps {
  uri: string | null;
  /** Sets the tile's width. */
  className: string;
}

function LogoImage({ uri, className }: LogoTileProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const isShown = uri !== null && !hasFailed;
  return (
    <View
      className={`h-16 items-center justify-center rounded-button border p-1.5 ${isShown ? 'border-divider bg-on-fill' : 'border-primary-soft bg-primary-soft'} ${className}`}
    >
      {isShown ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel="Your logo"
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon icon={Building03Icon} color="primary" size={PLACEHOLDER_ICON_SIZE} />
      )}
    </View>
  );
}

/** Shows the logo on white in both themes, as on the proposal, or an icon if it cannot be loaded. */
export function LogoTile(props: LogoTileProps): ReactElement {
  const isOnline = useIsOnline();
  // A new key retries a logo that failed to load.
  return <LogoImage key={`${props.uri} ${isOnline}`} {...props} />;
}
