import { FakePlaybackDevice } from '@/dev/testing/fakePlaybackDevice';

import { createNetworkError } from '../api/apiError';
import { Playback, type PlaybackOptions } from './playback';

const URL_LIFETIME_MS = 6 * 60 * 60_000;

function createPlayback(options: Partial<PlaybackOptions> = {}) {
  const device = new FakePlaybackDevice();
  let urlCount = 0;
  const playback = new Playback({
    device,
    isRecording: () => false,
    fetchAudioUrl: async () => ({
      url: `audio-${++urlCount}`,
      expiresAt: new Date(Date.now() + URL_LIFETIME_MS).toISOString(),
    }),
    ...options,
  });
  return { playback, device };
}

test('a second play reuses the stream', async () => {
  const { playback, device } = createPlayback();

  await playback.play(10);
  await playback.play(72);

  expect(device.player).toMatchObject({ url: 'audio-1', positionSec: 72, isPlaying: true });
});

test('a clip pauses at its end', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10, 15);

  device.player?.advanceTo(15.1);

  expect(device.player?.isPlaying).toBe(false);
});

test('a stream that is buffering is not paused', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10);

  device.player?.stall();

  expect(playback.store.getState().status).toBe('playing');
});

test('an expired URL is renewed before playing', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10);
  jest.advanceTimersByTime(URL_LIFETIME_MS);

  await playback.play(20);

  expect(device.player).toMatchObject({ url: 'audio-2', positionSec: 20, isPlaying: true });
});

test('a stream that breaks continues on a new URL at the same position and speed', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10);
  playback.setSpeed(1.5);
  device.player?.advanceTo(40);

  device.player?.breakStream();
  await jest.runAllTimersAsync();

  expect(device.player).toMatchObject({
    url: 'audio-2',
    positionSec: 40,
    speed: 1.5,
    isPlaying: true,
  });
});

test('a stream that breaks twice reports an error', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10);
  device.player?.breakStream();
  await jest.runAllTimersAsync();

  device.player?.breakStream();

  expect(playback.store.getState().errorMessage).toMatch(/couldn’t be played/);
});

test('a failed URL request reports its message', async () => {
  const { playback } = createPlayback({
    fetchAudioUrl: () => Promise.reject(createNetworkError()),
  });

  await playback.play(10);

  expect(playback.store.getState().errorMessage).toMatch(/No network/);
});

test('audio that failed to load plays on the next attempt', async () => {
  const { playback, device } = createPlayback();
  device.canLoad = false;
  await playback.play(10);
  device.canLoad = true;

  await playback.play(10);

  expect(playback.store.getState()).toMatchObject({ status: 'playing', errorMessage: null });
});

test('the audio mode and the player are untouched while a recording runs', async () => {
  const { playback, device } = createPlayback({ isRecording: () => true });

  await playback.play(10);

  expect(device).toMatchObject({ modeChangeCount: 0, player: null });
});

test('a stream that opens after release is freed without playing', async () => {
  const { playback, device } = createPlayback();

  const started = playback.play(10);
  playback.release();
  await started;

  expect(device.player).toMatchObject({ isReleased: true, isPlaying: false });
});

test('the later of two overlapping plays wins', async () => {
  const { playback, device } = createPlayback();

  await Promise.all([playback.play(10), playback.play(72)]);

  expect(device.player).toMatchObject({ positionSec: 72, isPlaying: true });
});

test('a player that the system resumes stays paused', async () => {
  const { playback, device } = createPlayback();
  await playback.play(10);
  device.player?.pause();

  device.player?.play();

  expect(device.player?.isPlaying).toBe(false);
});
