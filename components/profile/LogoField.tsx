import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import ImageAdd02Icon from '@hugeicons/core-free-icons/ImageAdd02Icon';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { LocalFile } from '@/lib/device/fileUploader';

import { LogoTile } from './LogoTile';

interface LogoFieldProps {
  uri: string | null;
  /** Receives null when the logo is removed. */
  onChange: (file: LocalFile | null) => void;
}

export function LogoField({ uri, onChange }: LogoFieldProps): ReactElement {
  const { logoPicker } = useDevice();
  const isOnline = useIsOnline();
  const [error, setError] = useState<string>();

  async function pickLogo(): Promise<void> {
    setError(undefined);
    try {
      const file = await logoPicker.pickLogo();
      if (file) onChange(file);
    } catch {
      setError('Couldn’t open that image. Choose a PNG or JPEG.');
    }
  }

  return (
    <Field
      label="Logo"
      error={error}
      hint={isOnline ? undefined : 'You’re offline. Connect to change your logo.'}
    >
      {uri === null ? (
        <Pressable
          role="button"
          aria-label="Choose logo"
          disabled={!isOnline}
          onPress={() => void pickLogo()}
          className={`min-h-20 flex-row items-center gap-3 rounded-card border border-dashed border-outline px-4 py-3 active:bg-card ${isOnline ? '' : 'opacity-60'}`}
        >
          <IconDisc icon={ImageAdd02Icon} size={44} />
          <View className="flex-1">
            <Text variant="label" color="primary">
              Choose logo
            </Text>
            <Text variant="caption" color="muted">
              From your photo library
            </Text>
          </View>
        </Pressable>
      ) : (
        <View className="flex-row items-center rounded-card border border-divider bg-card p-2 pr-1">
          <LogoTile uri={uri} className="mr-1 flex-1" />
          <Button
            label="Change"
            accessibilityLabel="Change logo"
            variant="text"
            size="compact"
            isDisabled={!isOnline}
            onPress={() => void pickLogo()}
          />
          <IconButton
            icon={Delete02Icon}
            label="Remove logo"
            color="danger"
            size={ICON_SIZES.row}
            isDisabled={!isOnline}
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </Field>
  );
}
