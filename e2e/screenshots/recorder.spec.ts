import type { Page } from '@playwright/test';

import { getLaunchOptions } from '../support/browser';
import { captureScreen, captureState } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  CUSTOMER,
  denyNotifications,
  openCustomerJob,
  simulateCall,
  waitForTimer,
} from '../support/recorder';

const LONG_CUSTOMER = {
  customerName: 'Dana Whitfield-Featherstonehaugh and the Lakeside Homeowners Association',
  siteAddress: '12840 North Meadowbrook Terrace Boulevard, Building C, Lake Oswego, Oregon',
};

test.use({ launchOptions: getLaunchOptions('two-rooms.wav') });

function setFreeBytes(page: Page, freeBytes: number): Promise<void> {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, freeBytes);
}

/** Makes the next recording produce an empty file. */
function dropNextRecording(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      MediaRecorder.prototype.start = start;
      this.ondataavailable = null;
      this.start();
    };
  });
}

test('recorder', async ({ page, account }) => {
  await account.createJob(CUSTOMER);
  await openCustomerJob(page, account);
  await captureState(page, 'Ready', 'recorder-ready');
  await getButton(page, 'Record').click();
  await waitForTimer(page, 5);
  await captureScreen(page, 'recorder-recording');
  await simulateCall(page);
  await captureState(page, 'Paused by a call', 'recorder-interrupted');
  await getButton(page, 'Discard').click();
  await captureState(page, 'Discard this recording?', 'recorder-discard');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Resume').click();
  await getButton(page, 'Back').click();
  await captureState(page, 'Open recording', 'jobs-recording');
  await page.reload();
  await captureState(page, 'Recording recovered', 'jobs-recovered');
  await getButton(page, 'Resume or finish').click();
  await captureState(page, 'Your recording was recovered', 'recorder-recovered');
});

test('recorder with a long name and a second job', async ({ page, account }) => {
  await account.createJob({ customerName: 'Tom Becker' });
  await account.createJob(LONG_CUSTOMER);
  await openCustomerJob(page, account);
  await getButton(page, 'Record').click();
  await waitForTimer(page, 3);
  await getButton(page, 'Pause').click();
  await captureState(page, 'Paused', 'recorder-paused-long');
  await getButton(page, 'Resume').click();
  await getButton(page, 'Back').click();
  await page.getByText('Tom Becker').click();
  await captureState(page, 'Another job is being recorded', 'recorder-other-job');
});

test('recorder near the time limit', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Record now').click();
  await waitForTimer(page, 1);
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('recordings.json')) ?? '';
    const state = localStorage.getItem(key) ?? '';
    localStorage.setItem(key, state.replace(/"durationMs":[\d.]+/, '"durationMs":5160000'));
  });
  await page.reload();
  await getButton(page, 'Resume or finish').click();
  await getButton(page, 'Resume').click();
  await captureState(page, 'minutes left', 'recorder-near-limit');
  await getButton(page, 'Stop').click();
  await captureState(page, 'Who is this job for?', 'recorder-details');
});

test('recorder start problems', async ({ page, context, account }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, account);
  await getButton(page, 'Record now').click();
  await captureState(page, 'Allow the microphone', 'recorder-denied');
  await context.grantPermissions(['microphone']);
  await setFreeBytes(page, 1_000_000);
  await getButton(page, 'Try again').click();
  await captureState(page, 'Your phone is full', 'recorder-no-storage');
  await setFreeBytes(page, 50_000_000);
  await getButton(page, 'Try again').click();
  await captureState(page, 'almost full', 'recorder-low-storage');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The device is in use.'));
  });
  await getButton(page, 'Record anyway').click();
  await captureState(page, 'The microphone is busy', 'recorder-busy');
});

test('recorder with a failing microphone', async ({ page, account }) => {
  await openApp(page, account);
  await dropNextRecording(page);
  await getButton(page, 'Record now').click();
  await getButton(page, 'Stop').click();
  await captureState(page, 'Nothing was recorded', 'recorder-no-audio');
  await getButton(page, 'Record').click();
  await waitForTimer(page, 2);
  await getButton(page, 'Pause').click();
  await dropNextRecording(page);
  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').click();
  await captureState(page, 'The last part didn’t record', 'recorder-empty-chunk');
  await getButton(page, 'Resume').click();
  await waitForTimer(page, 4);
  await page.evaluate(() => {
    Cache.prototype.delete = () => Promise.reject(new Error('The file could not be moved.'));
  });
  await getButton(page, 'Pause').click();
  await captureState(page, 'Recording stopped early', 'recorder-failed');
});

for (const [userAgent, text] of [
  ['iPhone', 'Notifications are off'],
  ['Android', 'Allow notifications'],
] as const) {
  test.describe(userAgent, () => {
    test.use({ userAgent });

    test('recorder with notifications off', async ({ page, account }) => {
      await openApp(page, account);
      await denyNotifications(page);
      await getButton(page, 'Record now').click();
      await captureState(page, text, `recorder-no-notifications-${userAgent.toLowerCase()}`);
    });
  });
}
