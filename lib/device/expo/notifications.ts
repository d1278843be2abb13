import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { RecordingNotification } from '../recordingDevice';

const NOTIFICATION_ID = 'recording';
const SCHEDULED_NOTIFICATION_ID = 'recording-scheduled';
const CHANNEL_ID = 'recording-alerts';

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Recording alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// The Recorder screen shows the same state, so a notification that fails loses nothing.
export function showNotification(notification: RecordingNotification): void {
  Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { ...notification, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  }).catch(() => undefined);
}

export function dismissNotification(): void {
  Notifications.dismissNotificationAsync(NOTIFICATION_ID).catch(() => undefined);
}

let lastScheduleRequest: Promise<unknown> = Promise.resolve();

/** Android handles each request on its own thread, where a cancellation could run first. */
function enqueueScheduleRequest(request: () => Promise<unknown>): void {
  lastScheduleRequest = lastScheduleRequest.then(request).catch(() => undefined);
}

export function scheduleNotification(notification: RecordingNotification, delayMs: number): void {
  enqueueScheduleRequest(() =>
    Notifications.scheduleNotificationAsync({
      identifier: SCHEDULED_NOTIFICATION_ID,
      content: { ...notification, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delayMs / 1000),
        channelId: CHANNEL_ID,
      },
    }),
  );
}

export function cancelScheduledNotification(): void {
  enqueueScheduleRequest(() =>
    Notifications.cancelScheduledNotificationAsync(SCHEDULED_NOTIFICATION_ID),
  );
}
