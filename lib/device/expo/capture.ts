import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
  type AudioMode,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

import { STATUS_INTERVAL_MS } from '@/constants/recording';

import type { Capture, CaptureEndReason, CaptureListener } from '../recordingDevice';
import { holdAudioFocus } from './audioFocus';

const SILENCE_DB = -160;
/** A longer stretch of time that is missing from the recording was an interruption. */
const MAX_GAP_MS = 2000;

/** ADTS AAC stays playable when the process dies. iOS picks that container from the extension. */
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

// setAudioModeAsync resets every field that is omitted.
const IDLE_MODE: Partial<AudioMode> = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
const RECORDING_MODE: Partial<AudioMode> = {
  ...IDLE_MODE,
  allowsRecording: true,
  allowsBackgroundRecording: true,
  // Keeps the player of holdAudioFocus running while the screen is locked.
  shouldPlayInBackground: true,
};

/** iOS mutes haptics while it records, so this runs before the start and after the stop. */
function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync(IDLE_MODE);
}

class ExpoCapture implements Capture {
  readonly path: string;
  private listener: CaptureListener | null = null;
  private cleanups: (() => void)[] = [];
  private lastPoll = { timeMs: 0, durationMs: 0 };

  constructor(private readonly recorder: AudioRecorder) {
    // expo-audio names the file, in a directory of its own inside the document directory.
    const file = new File(recorder.uri ?? '');
    this.path = `${file.parentDirectory.name}/${file.name}`;
  }

  start(maxDurationMs: number, listener: CaptureListener): void {
    this.listener = listener;
    const subscription = this.recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError) this.reportEnd('failed');
      else if (status.isFinished)
        this.reportEnd(Platform.OS === 'android' ? 'stopped' : 'interrupted');
    });
    this.cleanups.push(() => subscription.remove());

    this.recorder.record({ forDuration: maxDurationMs / 1000 });
    this.lastPoll = { timeMs: performance.now(), durationMs: 0 };
    const timer = setInterval(() => this.pollStatus(), STATUS_INTERVAL_MS);
    this.cleanups.push(() => clearInterval(timer));

    if (Platform.OS === 'android') {
      const onLoss = () => this.reportEnd('interrupted');
      this.cleanups.push(holdAudioFocus({ onTick: () => this.pollStatus(), onLoss }));
    }
  }

  async stop(): Promise<void> {
    this.listener = null;
    try {
      for (const cleanup of this.cleanups.splice(0)) cleanup();
      await this.recorder.stop();
    } finally {
      await releaseRecorder(this.recorder);
    }
    playHaptic();
  }

  private pollStatus(): void {
    if (!this.listener) return;
    const { durationMillis: durationMs, metering = SILENCE_DB } = this.recorder.getStatus();
    const timeMs = performance.now();
    const gapMs = timeMs - this.lastPoll.timeMs - (durationMs - this.lastPoll.durationMs);
    this.lastPoll = { timeMs, durationMs };

    // iOS pauses for a call and resumes afterwards, with no event. If the app was suspended
    // before a poll saw the pause, the gap shows it.
    if (Platform.OS === 'ios' && (!this.recorder.isRecording || gapMs > MAX_GAP_MS)) {
      this.reportEnd('interrupted');
    } else if (this.recorder.isRecording) {
      this.listener.onStatus({ durationMs, levelDb: metering });
    }
  }

  private reportEnd(reason: CaptureEndReason): void {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(reason);
  }
}

/** Each capture has its own recorder, so that a late event cannot end the next capture. */
export async function prepareExpoCapture(): Promise<Capture> {
  playHaptic();
  await setAudioModeAsync(RECORDING_MODE);
  // Unlike prepareToRecordAsync, the constructor takes the platform's options at the top level.
  const { ios, android } = RECORDING_OPTIONS;
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return new ExpoCapture(recorder);
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}
