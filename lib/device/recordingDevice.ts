import type { LocalFile } from './fileUploader';

/** `stopped`: the Stop button of Android's notification, or the maximum duration. */
export type CaptureEndReason = 'stopped' | 'interrupted' | 'failed';

export interface CaptureStatus {
  durationMs: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDb: number;
}

export interface CaptureListener {
  /** Called at least once a second, also while the screen is locked. */
  onStatus(status: CaptureStatus): void;
  /** Called at most once, when the capture ends without a call to `stop`. Call `stop` then. */
  onEnd(reason: CaptureEndReason): void;
}

/** One uninterrupted use of the microphone, written to one file as it is heard. */
export interface Capture {
  readonly path: string;
  start(maxDurationMs: number, listener: CaptureListener): void;
  /** Closes the file and releases the microphone, whether or not the capture has started. */
  stop(): Promise<void>;
}

export interface JoinedAudio {
  file: LocalFile;
  md5: string;
}

/** Paths are relative to the document directory, whose location changes when iOS updates the app. */
export interface AudioFiles {
  /** Where the microphone writes, for every account. */
  readonly captureDirectory: string;
  getFreeBytes(): Promise<number>;
  /** Returns the names of the microphone's files in `directory`, which may be missing. */
  listCaptureNames(directory: string): Promise<string[]>;
  /** Returns 0 for a missing file. */
  getSizeBytes(path: string): Promise<number>;
  readDurationMs(path: string): Promise<number>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  join(sourcePaths: readonly string[], outputPath: string): Promise<JoinedAudio>;
  /** Does nothing for a missing file. */
  remove(path: string): Promise<void>;
}

export interface RecordingPermissions {
  microphone: boolean;
  notifications: boolean;
}

export interface RecordingNotification {
  title: string;
  body: string;
}

export interface RecordingDevice {
  readonly files: AudioFiles;
  /** True where a locked phone records only with the notification permission. */
  readonly requiresNotifications: boolean;
  requestPermissions(): Promise<RecordingPermissions>;
  openSettings(): void;
  prepareCapture(): Promise<Capture>;
  /** Replaces the previous notification. Does nothing without the permission. */
  showNotification(notification: RecordingNotification): void;
  dismissNotification(): void;
  /** The system shows it after `delayMs`, without the app. Replaces the previous scheduled one. */
  scheduleNotification(notification: RecordingNotification, delayMs: number): void;
  cancelScheduledNotification(): void;
}
