import type { RecordingDevice, RecordingPermissions } from '../device/recordingDevice';

/** A full-length recording takes about 23 MB, and its upload makes two temporary copies. */
const LOW_STORAGE_BYTES = 100_000_000;
const MIN_STORAGE_BYTES = 5_000_000;

/** Why recording did not start. Only `lowStorage` can be overridden. */
export type StartProblem =
  'microphoneDenied' | 'notificationsDenied' | 'microphoneUnavailable' | 'lowStorage' | 'noStorage';

export async function findStartProblem(
  device: RecordingDevice,
  permissions: RecordingPermissions,
): Promise<StartProblem | null> {
  if (!permissions.microphone) return 'microphoneDenied';
  if (!permissions.notifications && device.requiresNotifications) return 'notificationsDenied';
  const freeBytes = await device.files.getFreeBytes();
  if (freeBytes < MIN_STORAGE_BYTES) return 'noStorage';
  return freeBytes < LOW_STORAGE_BYTES ? 'lowStorage' : null;
}
