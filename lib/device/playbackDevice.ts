export interface PlayerStatus {
  positionSec: number;
  /** False once a call or the end of the audio has stopped the player. */
  isPlaying: boolean;
  /** A paused player may be buffering too. */
  isBuffering: boolean;
}

export interface PlayerListener {
  onStatus(status: PlayerStatus): void;
  /** The stream broke after it had loaded. The player is unusable from then on. */
  onError(): void;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setSpeed(speed: number): void;
  release(): void;
}

export interface PlaybackDevice {
  /** Switches the phone's audio mode to playback. On iOS this stops a running recording. */
  enablePlaybackMode(): Promise<void>;
  /** Resolves once the audio at `url` can be sought, and rejects if it cannot be loaded. */
  openPlayer(url: string, listener: PlayerListener): Promise<AudioPlayer>;
}
