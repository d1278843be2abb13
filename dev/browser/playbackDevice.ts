import type { AudioPlayer, PlaybackDevice, PlayerListener } from '@/lib/device/playbackDevice';

function createPlayer(audio: HTMLAudioElement, listener: PlayerListener): AudioPlayer {
  const reportStatus = () =>
    listener.onStatus({
      positionSec: audio.currentTime,
      isPlaying: !audio.paused,
      isBuffering: false,
    });
  audio.ontimeupdate = reportStatus;
  audio.onplaying = reportStatus;
  audio.onpause = reportStatus;
  audio.onerror = () => listener.onError();
  // In the document, a browser test can read the element's position.
  document.body.append(audio);

  return {
    // A pause before the first sound rejects the promise.
    play: () => void audio.play().catch(reportStatus),
    pause: () => audio.pause(),
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    setSpeed(speed) {
      audio.playbackRate = speed;
    },
    release() {
      audio.ontimeupdate = audio.onplaying = audio.onpause = audio.onerror = null;
      audio.pause();
      audio.remove();
    },
  };
}

export const browserPlaybackDevice: PlaybackDevice = {
  enablePlaybackMode: async () => undefined,
  openPlayer: (url, listener) =>
    new Promise((resolve, reject) => {
      const audio = new Audio(url);
      audio.onloadedmetadata = () => resolve(createPlayer(audio, listener));
      audio.onerror = () => reject(new Error(`Audio failed to load: ${audio.error?.message}`));
    }),
};
