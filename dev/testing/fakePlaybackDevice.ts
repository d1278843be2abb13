import type { AudioPlayer, PlaybackDevice, PlayerListener } from '@/lib/device/playbackDevice';

class FakePlayer implements AudioPlayer {
  positionSec = 0;
  speed = 1;
  isPlaying = false;
  isReleased = false;

  constructor(
    readonly url: string,
    private readonly listener: PlayerListener,
  ) {}

  play(): void {
    this.isPlaying = true;
    this.reportStatus();
  }

  pause(): void {
    this.isPlaying = false;
    this.reportStatus();
  }

  async seekTo(positionSec: number): Promise<void> {
    this.positionSec = positionSec;
  }

  setSpeed(speed: number): void {
    this.speed = speed;
  }

  release(): void {
    this.isPlaying = false;
    this.isReleased = true;
  }

  advanceTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.reportStatus();
  }

  stall(): void {
    this.listener.onStatus({ positionSec: this.positionSec, isPlaying: false, isBuffering: true });
  }

  breakStream(): void {
    this.isPlaying = false;
    this.listener.onError();
  }

  private reportStatus(): void {
    this.listener.onStatus({
      positionSec: this.positionSec,
      isPlaying: this.isPlaying,
      isBuffering: false,
    });
  }
}

export class FakePlaybackDevice implements PlaybackDevice {
  /** The most recently opened player. */
  player: FakePlayer | null = null;
  modeChangeCount = 0;
  canLoad = true;

  async enablePlaybackMode(): Promise<void> {
    this.modeChangeCount += 1;
  }

  async openPlayer(url: string, listener: PlayerListener): Promise<AudioPlayer> {
    if (!this.canLoad) throw new Error('Audio failed to load: canLoad is false');
    this.player = new FakePlayer(url, listener);
    return this.player;
  }
}
