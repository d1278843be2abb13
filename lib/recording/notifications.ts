import type { RecordingNotification } from '../device/recordingDevice';

/** What a contractor whose phone is locked or in a pocket must hear about at once. */
export const NOTIFICATIONS = {
  nearLimit: {
    title: 'Recording stops in 5 minutes',
    body: 'A walkthrough can be up to 90 minutes long. Everything so far is saved.',
  },
  // Scheduled, so it can also arrive after the app was killed, and must be true then too.
  nearLimitFallback: {
    title: 'Check your recording',
    body: 'A walkthrough stops at 90 minutes. Open Scopewright to see how much is saved.',
  },
  limitReached: {
    title: 'Recording stopped at 90 minutes',
    body: 'The walkthrough is saved.',
  },
  interrupted: {
    title: 'Recording paused',
    body: 'A call or another app took the microphone. Open Scopewright and tap Resume.',
  },
  failed: {
    title: 'Recording paused',
    body: 'The microphone stopped working. Open Scopewright and tap Resume.',
  },
  sessionEnded: {
    title: 'Recording paused',
    body: 'What you recorded is saved. Open Scopewright to continue.',
  },
} satisfies Record<string, RecordingNotification>;
