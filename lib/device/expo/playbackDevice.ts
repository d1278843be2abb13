import type { PlaybackDevice } from '../playbackDevice';

export const expoPlaybackDevice: PlaybackDevice = {};
