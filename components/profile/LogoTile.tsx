import Building03Icon from '@hugeicons/core-free-icons/Building03Icon';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** A logo is shown on white in both themes, as it is on the proposal. */
export function LogoTile({ uri, size }: { uri: string | null; size: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-card border p-1.5 ${uri ? 'border-divider bg-on-fill' : 'border-primary-soft bg-primary-soft'}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel="Your logo"
          contentFit="contain"
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon icon={Building03Icon} color="primary" size={size * 0.42} />
      )}
    </View>
  );
}
