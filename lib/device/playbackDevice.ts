export type PlaybackDevice = object;
