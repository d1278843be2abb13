import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { STATUS_INTERVAL_MS } from '@/constants/recording';
import { convertDbToLevel } from '@/utils/audioLevel';

import { useRecordingService } from './useRecording';

/** Follows the microphone's level, from 0 to 1, without rendering the component again. */
export function useAudioLevel(): SharedValue<number> {
  const { controller } = useRecordingService();
  const level = useSharedValue(0);
  useEffect(
    () =>
      controller.store.subscribe(({ levelDb }) => {
        level.set(withTiming(convertDbToLevel(levelDb), { duration: STATUS_INTERVAL_MS * 1.5 }));
      }),
    [controller, level],
  );
  return level;
}
