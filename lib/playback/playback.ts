import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/apiError';
import type { AudioPlayer, PlaybackDevice, PlayerStatus } from '../device/playbackDevice';

const URL_RENEWAL_MARGIN_MS = 60_000;
const SEEK_TOLERANCE_SEC = 2;
const RECORDING_MESSAGE = 'Pause your recording to listen.';
const FAILURE_MESSAGE = 'The audio couldn’t be played. Check your connection.';

export interface PlaybackState {
  status: 'paused' | 'loading' | 'playing';
  /** Null until a position has been chosen or played. */
  positionSec: number | null;
  speed: number;
  errorMessage: string | null;
}

export interface PlaybackOptions {
  device: PlaybackDevice;
  /** Returns an absolute URL and its ISO 8601 expiry time. */
  fetchAudioUrl(): Promise<{ url: string; expiresAt: string }>;
  isRecording(): boolean;
}

interface Stream {
  player: AudioPlayer;
  expiresAtMs: number;
}

/** Plays one recording from the server. It opens the stream on the first `play`. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({
    status: 'paused',
    positionSec: null,
    speed: 1,
    errorMessage: null,
  }));

  private stream: Stream | null = null;
  private endSec = Infinity;
  private canReopenStream = false;
  /** Every command increments it, which cancels a start that is still loading. */
  private commandCount = 0;

  constructor(private readonly options: PlaybackOptions) {}

  /** Plays from `startSec` and pauses at `endSec`. A failure is reported in the store. */
  play(startSec: number, endSec = Infinity): Promise<void> {
    this.endSec = endSec;
    this.canReopenStream = true;
    return this.startStream(startSec);
  }

  pause(): void {
    this.commandCount += 1;
    this.store.setState({ status: 'paused', errorMessage: null });
    this.stream?.player.pause();
  }

  seekTo(positionSec: number): void {
    if (this.store.getState().status === 'paused') this.store.setState({ positionSec });
    else void this.play(positionSec);
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    this.stream?.player.setSpeed(speed);
  }

  /** Frees the native player. A later `play` opens another. */
  release(): void {
    this.pause();
    this.closeStream();
  }

  private async startStream(positionSec: number): Promise<void> {
    const commandIndex = ++this.commandCount;
    const isCancelled = () => commandIndex !== this.commandCount;
    if (this.options.isRecording()) {
      this.store.setState({ status: 'paused', positionSec, errorMessage: RECORDING_MESSAGE });
      return;
    }

    this.store.setState({ status: 'loading', positionSec, errorMessage: null });
    try {
      // No await may precede this call, or a recording could start after the check above.
      await this.options.device.enablePlaybackMode();
      const stream = this.getUnexpiredStream() ?? (await this.openStream());
      if (isCancelled()) {
        if (stream !== this.stream) stream.player.release();
        return;
      }
      this.stream = stream;
      await stream.player.seekTo(positionSec);
      if (isCancelled()) return;
      stream.player.setSpeed(this.store.getState().speed);
      stream.player.play();
    } catch (error) {
      if (!isCancelled())
        this.reportFailure(error instanceof ApiError ? error.message : FAILURE_MESSAGE);
    }
  }

  private getUnexpiredStream(): Stream | null {
    if (this.stream && Date.now() > this.stream.expiresAtMs - URL_RENEWAL_MARGIN_MS) {
      this.closeStream();
    }
    return this.stream;
  }

  private async openStream(): Promise<Stream> {
    const { url, expiresAt } = await this.options.fetchAudioUrl();
    const player = await this.options.device.openPlayer(url, {
      onStatus: (status) => this.handleStatus(status),
      onError: () => this.handleStreamError(),
    });
    return { player, expiresAtMs: Date.parse(expiresAt) };
  }

  private closeStream(): void {
    this.stream?.player.release();
    this.stream = null;
  }

  private handleStatus({ positionSec, isPlaying, isBuffering }: PlayerStatus): void {
    const state = this.store.getState();
    if (state.status === 'playing') {
      this.store.setState({ positionSec });
      if (!(isPlaying || isBuffering) || positionSec >= this.endSec) this.pause();
    } else if (state.status === 'loading' && isPlaying) {
      // Until the seek completes, the player still reports its previous position.
      const isAtTarget = Math.abs(positionSec - (state.positionSec ?? 0)) < SEEK_TOLERANCE_SEC;
      if (isAtTarget) this.store.setState({ status: 'playing' });
    } else if (isPlaying) {
      // The system resumes a player by itself after a call or when the app returns.
      this.stream?.player.pause();
    }
  }

  /** The URL may have lapsed during playback, so the stream is reopened once with a new one. */
  private handleStreamError(): void {
    const { status, positionSec } = this.store.getState();
    this.closeStream();
    if (status === 'paused') return;
    if (this.canReopenStream) {
      this.canReopenStream = false;
      void this.startStream(positionSec ?? 0);
    } else {
      this.reportFailure(FAILURE_MESSAGE);
    }
  }

  private reportFailure(errorMessage: string): void {
    this.release();
    this.store.setState({ errorMessage });
  }
}
