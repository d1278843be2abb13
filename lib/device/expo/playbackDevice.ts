import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, PlaybackDevice, PlayerListener } from '../playbackDevice';

const STATUS_INTERVAL_MS = 250;

function openPlayer(url: string, listener: PlayerListener): Promise<AudioPlayer> {
  // Without `keepAudioSessionActive`, a pause deactivates the iOS session that a recorder shares.
  const nativePlayer = createAudioPlayer(url, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });

  return new Promise((resolve, reject) => {
    let hasLoaded = false;
    const subscription = nativePlayer.addListener('playbackStatusUpdate', (status) => {
      if (hasLoaded && status.error) {
        listener.onError();
      } else if (hasLoaded) {
        listener.onStatus({
          positionSec: status.currentTime,
          isPlaying: status.playing && !status.didJustFinish,
          isBuffering: status.isBuffering && !status.didJustFinish,
        });
      } else if (status.error) {
        player.release();
        reject(new Error(`Audio failed to load: ${status.error}`));
      } else if (status.isLoaded) {
        hasLoaded = true;
        resolve(player);
      }
    });

    const player: AudioPlayer = {
      play: () => nativePlayer.play(),
      pause: () => nativePlayer.pause(),
      // The default seek tolerance on iOS is unbounded.
      seekTo: (positionSec) => nativePlayer.seekTo(positionSec, 0, 0),
      setSpeed: (speed) => nativePlayer.setPlaybackRate(speed, 'high'),
      release() {
        subscription.remove();
        nativePlayer.pause();
        nativePlayer.remove();
        nativePlayer.release();
      },
    };
  });
}

export const expoPlaybackDevice: PlaybackDevice = {
  enablePlaybackMode: () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  openPlayer,
};
