export type RecordingDevice = object;
