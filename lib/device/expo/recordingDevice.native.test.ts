import * as Audio from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { flushPromises } from '@/jest/timers';

import type { Capture } from '../recordingDevice';
import { expoRecordingDevice } from './recordingDevice';

const isAndroid = Platform.OS === 'android';

/** The part of an expo-audio shared object that the recorder and the player have in common. */
class MockSharedObject {
  listener: ((status: object) => void) | null = null;
  release = jest.fn();

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }
}

class MockRecorder extends MockSharedObject {
  uri = `${Paths.document.uri}${isAndroid ? 'Audio' : 'ExpoAudio'}/recording-1.aac`;
  isRecording = false;
  startTimeMs = 0;
  prepareToRecordAsync = jest.fn(async () => undefined);
  stop = jest.fn(async () => undefined);
  record = jest.fn(() => {
    this.isRecording = true;
    this.startTimeMs = Date.now();
  });
  getStatus = () => ({ durationMillis: Date.now() - this.startTimeMs, metering: -20 });
}

class MockPlayer extends MockSharedObject {
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  replace = jest.fn();
}

let mockRecorder: MockRecorder;
let mockPlayer: MockPlayer;

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(async () => 'recording'),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
}));

const listener = { onStatus: jest.fn(), onEnd: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder = new MockRecorder();
  mockPlayer = new MockPlayer();
});

// Most tests leave their capture polling.
afterEach(() => jest.clearAllTimers());

async function startCapture(): Promise<Capture> {
  const capture = await expoRecordingDevice.prepareCapture();
  capture.start(60_000, listener);
  return capture;
}

describe('a capture', () => {
  test('writes ADTS AAC to the document directory', async () => {
    await startCapture();
    expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        directory: 'document',
        extension: '.aac',
        android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
      }),
    );
  });

  test('allows recording while the screen is locked', async () => {
    await startCapture();
    expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, allowsBackgroundRecording: true }),
    );
  });

  test('has a path relative to the document directory before it starts', async () => {
    const { path } = await expoRecordingDevice.prepareCapture();
    expect(new File(Paths.document, path).uri).toBe(mockRecorder.uri);
    expect(mockRecorder.record).not.toHaveBeenCalled();
  });

  test('passes its maximum duration to the native recorder in seconds', async () => {
    await startCapture();
    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  test('reports its duration and level', async () => {
    await startCapture();
    jest.advanceTimersByTime(5000);
    expect(listener.onStatus).toHaveBeenLastCalledWith({ durationMs: 5000, levelDb: -20 });
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('reports a recorder error once', async () => {
    await startCapture();
    mockRecorder.listener?.({ isFinished: true, hasError: true });
    mockRecorder.listener?.({ isFinished: true, hasError: true });
    expect(listener.onEnd.mock.calls).toEqual([['failed']]);
  });

  test('reports nothing after it is stopped', async () => {
    await (await startCapture()).stop();
    jest.advanceTimersByTime(5000);
    expect(listener.onStatus).not.toHaveBeenCalled();
    expect(mockRecorder.listener).toBeNull();
  });

  test('releases the recorder even when stopping fails', async () => {
    const capture = await startCapture();
    mockRecorder.stop.mockRejectedValueOnce(new Error('stop failed'));
    await expect(capture.stop()).rejects.toThrow('stop failed');
    expect(mockRecorder.release).toHaveBeenCalled();
  });

  test('releases the recorder when preparing fails', async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('prepare failed'));
    await expect(expoRecordingDevice.prepareCapture()).rejects.toThrow('prepare failed');
    expect(mockRecorder.release).toHaveBeenCalled();
  });
});

if (isAndroid) {
  describe('on Android', () => {
    const emitPlayerStatus = (playing: boolean, playbackState = 'ready') =>
      mockPlayer.listener?.({ playing, playbackState });

    test('losing the audio focus to a call is an interruption', async () => {
      await startCapture();
      emitPlayerStatus(true);
      emitPlayerStatus(false);
      expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
    });

    test('a silent player that is loading or has failed is no interruption', async () => {
      await startCapture();
      emitPlayerStatus(false);
      emitPlayerStatus(true);
      emitPlayerStatus(false, 'idle');
      expect(listener.onEnd).not.toHaveBeenCalled();
    });

    test('a silent player that fails is restarted, until it fails without playing', async () => {
      await startCapture();
      emitPlayerStatus(true);
      mockPlayer.listener?.({ playing: false, playbackState: 'idle', error: 'Audio sink error' });
      mockPlayer.listener?.({ playing: false, playbackState: 'idle', error: 'Audio sink error' });
      expect(mockPlayer.replace).toHaveBeenCalledTimes(1);
    });

    test('the duration is reported while JavaScript timers are stopped', async () => {
      await startCapture();
      jest.setSystemTime(Date.now() + 30_000);
      emitPlayerStatus(true);
      expect(listener.onStatus).toHaveBeenCalledWith({ durationMs: 30_000, levelDb: -20 });
    });

    test('the notification’s Stop button ends the capture as stopped', async () => {
      await startCapture();
      mockRecorder.listener?.({ isFinished: true, hasError: false });
      expect(listener.onEnd).toHaveBeenCalledWith('stopped');
    });

    test('stopping releases the audio focus', async () => {
      await (await startCapture()).stop();
      expect(mockPlayer.pause).toHaveBeenCalled();
      expect(mockPlayer.release).toHaveBeenCalled();
    });
  });
} else {
  describe('on iOS', () => {
    test('a recorder that the system has paused is an interruption', async () => {
      await startCapture();
      mockRecorder.isRecording = false;
      jest.advanceTimersByTime(100);
      expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
    });

    test('a recorder that was paused and resumed between two polls is an interruption', async () => {
      await startCapture();
      jest.advanceTimersByTime(10_000);
      mockRecorder.startTimeMs += 5000;
      jest.advanceTimersByTime(100);
      expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
    });

    test('a recorder that finishes by itself is an interruption, not a Stop', async () => {
      await startCapture();
      mockRecorder.listener?.({ isFinished: true, hasError: false });
      expect(listener.onEnd).toHaveBeenCalledWith('interrupted');
    });

    test('the notification request that throws on iOS is not used', async () => {
      await expoRecordingDevice.requestPermissions();
      expect(Audio.requestNotificationPermissionsAsync).not.toHaveBeenCalled();
      expect(expoRecordingDevice.requiresNotifications).toBe(false);
    });
  });
}

describe('permissions and notifications', () => {
  test('a denied notification permission is reported apart from the microphone', async () => {
    expect(await expoRecordingDevice.requestPermissions()).toEqual({
      microphone: true,
      notifications: false,
    });
  });

  test('notifications are not requested after the microphone was denied', async () => {
    const denial = { granted: false } as Audio.PermissionResponse;
    jest.mocked(Audio.requestRecordingPermissionsAsync).mockResolvedValueOnce(denial);
    await expoRecordingDevice.requestPermissions();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(Audio.requestNotificationPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a notification is delivered at once, on Android in the high-importance channel', () => {
    expoRecordingDevice.showNotification({ title: 'Recording paused', body: 'Tap Resume.' });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: isAndroid ? { channelId: 'recording-alerts' } : null }),
    );
  });

  test('a scheduled notification’s delay is given to the system in seconds', async () => {
    expoRecordingDevice.scheduleNotification({ title: 'Warning', body: '' }, 310_000);
    await flushPromises();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        trigger: { type: 'timeInterval', seconds: 310, channelId: 'recording-alerts' },
      }),
    );
  });

  test('a cancellation waits until the notification has been scheduled', async () => {
    const scheduling = new Promise<string>((resolve) => setTimeout(resolve, 1000));
    jest.mocked(Notifications.scheduleNotificationAsync).mockReturnValueOnce(scheduling);
    expoRecordingDevice.scheduleNotification({ title: 'Warning', body: '' }, 310_000);
    expoRecordingDevice.cancelScheduledNotification();
    await flushPromises();
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledTimes(1);
  });
});
