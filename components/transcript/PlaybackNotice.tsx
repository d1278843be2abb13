import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { Playback } from '@/lib/playback/playback';

/** Says why the audio does not play. Renders nothing while it can. */
export function PlaybackNotice({ playback }: { playback: Playback }): ReactElement | null {
  const isOnline = useIsOnline();
  const errorMessage = useStore(playback.store, (state) => state.errorMessage);
  if (isOnline && errorMessage === null) return null;
  return (
    <Text
      variant="caption"
      color={errorMessage ? 'danger' : 'muted'}
      role={errorMessage ? 'alert' : undefined}
      aria-live="polite"
    >
      {errorMessage ?? 'Audio needs a connection.'}
    </Text>
  );
}
