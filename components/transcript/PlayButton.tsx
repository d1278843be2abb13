import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Playback } from '@/lib/playback/playback';

interface PlayButtonProps {
  playback: Playback;
  /** The accessible name while paused. */
  label: string;
  onPlay: () => void;
}

export function PlayButton({ playback, label, onPlay }: PlayButtonProps): ReactElement {
  const colors = useThemeColors();
  const status = useStore(playback.store, (state) => state.status);
  const isPaused = status === 'paused';
  return (
    <Pressable
      role="button"
      aria-label={isPaused ? label : 'Pause'}
      aria-busy={status === 'loading'}
      onPress={() => (isPaused ? onPlay() : playback.pause())}
      className="h-12 w-12 items-center justify-center overflow-hidden rounded-full bg-primary-fill active:opacity-70"
    >
      <PrimaryGradient />
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onFill} />
      ) : (
        <Icon icon={isPaused ? PlayIcon : PauseIcon} color="onFill" strokeWidth={2} />
      )}
    </Pressable>
  );
}
