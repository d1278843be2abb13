import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type {
  AudioFiles,
  Capture,
  CaptureEndReason,
  CaptureListener,
  RecordingDevice,
  RecordingNotification,
  RecordingPermissions,
} from '@/lib/device/recordingDevice';

import type { FakeTextFiles } from './fakeStorage';

// Fake audio is text with one character for each second.
export const SPEECH = 's';
export const SILENCE = '_';
export const AUDIO_URI_PREFIX = 'data:audio/aac,';

export function computeMd5(audio: string): string {
  return bytesToHex(md5(utf8ToBytes(audio)));
}

interface OpenCapture {
  path: string;
  maxDurationMs: number;
  durationMs: number;
  listener: CaptureListener;
}

/** A microphone that a test drives. Its files share the phone's disk with the text files. */
export class FakeRecordingDevice implements RecordingDevice {
  permissions: RecordingPermissions = { microphone: true, notifications: true };
  requiresNotifications = true;
  freeBytes = 8_000_000_000;
  /** While true, `prepareCapture` fails, as it does during a call on iOS. */
  isMicrophoneBusy = false;
  notification: RecordingNotification | null = null;
  scheduledNotification: (RecordingNotification & { delayMs: number }) | null = null;
  settingsOpenCount = 0;
  readonly files: AudioFiles;

  private openCapture: OpenCapture | null = null;
  private captureCount = 0;

  constructor(private readonly disk: FakeTextFiles) {
    const readAudio = (path: string) => disk.read(path) ?? '';
    this.files = {
      captureDirectory: 'Audio',
      getFreeBytes: async () => this.freeBytes,
      listCaptureNames: async (directory) =>
        this.audioPaths
          .filter((path) => path.startsWith(`${directory}/recording-`))
          .map((path) => path.slice(directory.length + 1)),
      getSizeBytes: async (path) => readAudio(path).length,
      readDurationMs: async (path) => readAudio(path).length * 1000,
      move: async (sourcePath, destinationPath) => disk.move(sourcePath, destinationPath),
      async join(sourcePaths, outputPath) {
        const audio = sourcePaths.map(readAudio).join('');
        disk.write(outputPath, audio);
        const file = { uri: AUDIO_URI_PREFIX + audio, mimeType: 'audio/aac' };
        return { file, md5: computeMd5(audio) };
      },
      remove: async (path) => disk.remove(path),
    };
  }

  get isCapturing(): boolean {
    return this.openCapture !== null;
  }

  /** The paths of all audio on the phone. */
  get audioPaths(): string[] {
    return [...this.disk.files.keys()].filter((path) => path.endsWith('.aac'));
  }

  async requestPermissions(): Promise<RecordingPermissions> {
    return this.permissions;
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  showNotification(notification: RecordingNotification): void {
    this.notification = notification;
  }

  dismissNotification(): void {
    this.notification = null;
  }

  scheduleNotification(notification: RecordingNotification, delayMs: number): void {
    this.scheduledNotification = { ...notification, delayMs };
  }

  cancelScheduledNotification(): void {
    this.scheduledNotification = null;
  }

  async prepareCapture(): Promise<Capture> {
    if (this.isMicrophoneBusy) throw new Error('The audio session could not be activated.');
    this.captureCount += 1;
    const path = `${this.files.captureDirectory}/recording-${this.captureCount}.aac`;
    this.disk.files.set(path, '');
    return {
      path,
      start: (maxDurationMs, listener) => {
        this.openCapture = { path, maxDurationMs, durationMs: 0, listener };
      },
      stop: async () => {
        if (this.openCapture?.path === path) this.openCapture = null;
      },
    };
  }

  /** Lets `durationSec` pass. An open capture records `sound`, up to its maximum duration. */
  captureAudio(durationSec: number, sound = SPEECH): void {
    const capture = this.openCapture;
    if (!capture) return;
    const durationMs = Math.min(durationSec * 1000, capture.maxDurationMs - capture.durationMs);
    const audio = (this.disk.read(capture.path) ?? '') + sound.repeat(durationMs / 1000);
    this.disk.files.set(capture.path, audio);
    capture.durationMs += durationMs;
    capture.listener.onStatus({ durationMs: capture.durationMs, levelDb: -20 });
    if (capture.durationMs >= capture.maxDurationMs) this.endCapture('stopped');
  }

  /** Ends the capture from outside the app, as a call does. */
  endCapture(reason: CaptureEndReason): void {
    const listener = this.openCapture?.listener;
    this.openCapture = null;
    listener?.onEnd(reason);
  }

  /** Closes the microphone and tells nobody, as the death of the process does. */
  killProcess(): void {
    this.openCapture = null;
  }
}
