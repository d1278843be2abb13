import type { PlaybackDevice } from '@/lib/device/playbackDevice';

export function createFakePlaybackDevice(): PlaybackDevice {
  return {};
}
