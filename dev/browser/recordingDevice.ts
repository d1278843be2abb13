import type { RecordingDevice } from '@/lib/device/recordingDevice';

export const browserRecordingDevice: RecordingDevice = {};
