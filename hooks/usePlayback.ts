import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { createAudioUrl } from '@/lib/api/generated';
import { Playback } from '@/lib/playback/playback';

import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

/** Returns the screen's player for the job's recording, which stops when the screen is left. */
export function usePlayback(jobId: string): Playback {
  const device = useDevice().playback;
  const { api, recording } = useWorkspace();

  const playback = useMemo(
    () =>
      new Playback({
        device,
        isRecording: () => recording.controller.store.getState().activeJobId !== null,
        async fetchAudioUrl() {
          const { data } = await createAudioUrl({ client: api.client, path: { id: jobId } });
          return { url: api.resolveUrl(data.url), expiresAt: data.expiresAt };
        },
      }),
    [api, device, jobId, recording],
  );

  useFocusEffect(useCallback(() => () => playback.release(), [playback]));
  return playback;
}
