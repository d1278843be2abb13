import { createAudioPlayer } from 'expo-audio';

import silence from '@/assets/silence.wav';

const TICK_INTERVAL_MS = 1000;

interface AudioFocusListener {
  /** Called from native code once a second, also while JavaScript's timers are stopped. */
  onTick(): void;
  onLoss(): void;
}

/**
 * Android's recorder does not react to a call. A looping silent player holds the audio focus, and
 * expo-audio pauses it when a call takes the focus. Returns the function that releases the focus.
 */
export function holdAudioFocus({ onTick, onLoss }: AudioFocusListener): () => void {
  const player = createAudioPlayer(silence, { updateInterval: TICK_INTERVAL_MS });
  let hasPlayed = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error && hasPlayed) {
      // A player that fails again before it has played is not restarted, as that could loop.
      hasPlayed = false;
      player.replace(silence);
      player.play();
    } else if (status.playing) {
      hasPlayed = true;
      onTick();
    } else if (hasPlayed && status.playbackState === 'ready') {
      // A player that failed is idle, not ready, and must not pause the recording.
      onLoss();
    }
  });
  player.loop = true;
  player.play();

  return () => {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
