import { requestNotificationPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { RecordingDevice } from '../recordingDevice';
import { expoAudioFiles } from './audioFiles';
import { prepareExpoCapture } from './capture';

const NOTIFICATION_ID = 'recording';
const CHANNEL_ID = 'recording-alerts';
const ANDROID_13_API_LEVEL = 33;

const requiresNotifications = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function requestNotificationPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Recording alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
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

  async requestPermissions() {
    const { granted: microphone } = await requestRecordingPermissionsAsync();
    return { microphone, notifications: microphone && (await requestNotificationPermission()) };
  },

  openSettings: () => void Linking.openSettings(),

  // The Recorder screen shows the same state, so a notification that fails loses nothing.
  showNotification(notification) {
    Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { ...notification, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    }).catch(() => undefined);
  },

  dismissNotification() {
    Notifications.dismissNotificationAsync(NOTIFICATION_ID).catch(() => undefined);
  },
};
