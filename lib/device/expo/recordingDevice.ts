import { requestNotificationPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { RecordingDevice } from '../recordingDevice';
import { expoAudioFiles } from './audioFiles';
import { prepareExpoCapture } from './capture';
import {
  cancelScheduledNotification,
  createNotificationChannel,
  dismissNotification,
  scheduleNotification,
  showNotification,
} from './notifications';

const ANDROID_13_API_LEVEL = 33;

const requiresNotifications = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

async function requestNotificationPermission(): Promise<boolean> {
  await createNotificationChannel();
  // expo-audio's request tests the permission that its recorder needs. It throws on iOS.
  const { granted } = requiresNotifications
    ? await requestNotificationPermissionsAsync()
    : await Notifications.requestPermissionsAsync();
  return granted;
}

export const expoRecordingDevice: RecordingDevice = {
  files: expoAudioFiles,
  requiresNotifications,
  prepareCapture: prepareExpoCapture,
  showNotification,
  dismissNotification,
  scheduleNotification,
  cancelScheduledNotification,

  async requestPermissions() {
    const { granted: microphone } = await requestRecordingPermissionsAsync();
    return { microphone, notifications: microphone && (await requestNotificationPermission()) };
  },

  openSettings: () => void Linking.openSettings(),
};
