import type { RecordingDevice } from '@/lib/device/recordingDevice';

export function createFakeRecordingDevice(): RecordingDevice {
  return {};
}
