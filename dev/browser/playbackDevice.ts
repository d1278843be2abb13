import type { PlaybackDevice } from '@/lib/device/playbackDevice';

export const browserPlaybackDevice: PlaybackDevice = {};
