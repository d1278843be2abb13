import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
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
      <View className="flex-row items-center gap-4">
        <LogoTile uri={uri} size={80} />
        <View className="flex-1 flex-row flex-wrap gap-1">
          <Button
            label={uri ? 'Change' : 'Choose logo'}
            accessibilityLabel={uri ? 'Change logo' : 'Choose logo'}
            variant="tinted"
            size="compact"
            isDisabled={!isOnline}
            onPress={() => void pickLogo()}
          />
          {uri !== null && (
            <Button
              label="Remove"
              accessibilityLabel="Remove logo"
              variant="dangerText"
              size="compact"
              isDisabled={!isOnline}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
