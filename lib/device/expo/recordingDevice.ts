import type { RecordingDevice } from '../recordingDevice';

export const expoRecordingDevice: RecordingDevice = {};
