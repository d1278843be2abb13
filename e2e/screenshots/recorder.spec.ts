import type { Page } from '@playwright/test';

import { deleteJob, type Changes, type Job } from '@/lib/api/generated';

import { getLaunchOptions } from '../support/browser';
import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { simulateCall, waitForTimer } from '../support/recorder';
import type { TestAccount } from '../support/testAccount';

const CUSTOMER = { customerName: 'Dana Whitfield', siteAddress: '418 Alder Lane, Portland' };
const LONG_CUSTOMER = {
  customerName: 'Dana Whitfield-Featherstonehaugh and the Lakeside Homeowners Association',
  siteAddress: '12840 North Meadowbrook Terrace Boulevard, Building C, Lake Oswego, Oregon',
};
const DRAFT_FAILURE_REASON = 'Draft could not be built';
const UPLOAD_URL = '**/jobs/*/recording';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test.use({ launchOptions: getLaunchOptions('two-rooms.wav') });

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function openJob(page: Page, account: TestAccount): Promise<void> {
  await openApp(page, account);
  await page
    .getByRole('button', { name: /Dana Whitfield/ })
    .first()
    .click();
}

async function recordBriefly(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await waitForTimer(page, 2);
  await getButton(page, 'Stop').click();
}

test('recorder', async ({ page, account }) => {
  await account.createJob(CUSTOMER);
  await openJob(page, account);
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
  await openJob(page, account);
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
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 50_000_000, usage: 0 });
  });
  await getButton(page, 'Try again').click();
  await captureState(page, 'almost full', 'recorder-low-storage');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The device is in use.'));
  });
  await getButton(page, 'Record anyway').click();
  await captureState(page, 'The microphone is busy', 'recorder-busy');
});

test('upload', async ({ page, context, account }) => {
  const jobId = await account.createJob(CUSTOMER);
  await openJob(page, account);
  await context.setOffline(true);
  await recordBriefly(page);
  await captureState(page, 'will process when online', 'processing-queued');

  await page.route(UPLOAD_URL, (route) => route.abort());
  await context.setOffline(false);
  await captureState(page, 'didn’t go through', 'processing-delayed');

  const json = { code: 'invalid_audio', message: 'The recording couldn’t be read as audio.' };
  await page.route(UPLOAD_URL, (route) =>
    route.fulfill({ status: 422, json, headers: CORS_HEADERS }),
  );
  await getButton(page, 'Retry').click();
  await captureState(page, 'The recording wasn’t accepted', 'processing-refused');

  await getButton(page, 'Back').click();
  await captureState(page, 'Not uploaded', 'jobs-refused');

  await getButton(page, 'Choose what to do').click();
  await deleteJob(account.getOptions(jobId));
  await getButton(page, 'Retry').click();
  await captureState(page, 'This recording needs a job', 'processing-orphaned');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await captureState(page, 'A recording needs a job', 'jobs-orphaned-offline');
});

const SERVER_STATES: [name: string, text: string, fields: Partial<Job>][] = [
  ['transcribing', '42%', { status: 'transcribing', progressPct: 42 }],
  ['over-limit', 'Over your monthly limit', { status: 'queued', isOverLimit: true }],
  ['no-speech', 'Record again', { status: 'failed', failureReason: 'No speech detected' }],
  ['failed', 'Your recording is safe', { status: 'failed', failureReason: DRAFT_FAILURE_REASON }],
];

/** Opens a job with `fields`, which the worker changes too quickly to be captured. */
async function openJobWithFields(page: Page, account: TestAccount, fields: Partial<Job>) {
  const jobId = await account.createJob(CUSTOMER);
  await page.route('**/changes?cursor=0', async (route) => {
    const response = await route.fetch();
    const changes = (await response.json()) as Changes;
    const jobs = changes.jobs.map((job) => ({ ...job, ...fields }));
    const segments = [{ startSec: 0, endSec: 2, speaker: null, text: 'Paint the walls.' }];
    const transcript = { jobId, language: 'en', segments, updatedAt: new Date().toISOString() };
    const transcripts = fields.failureReason === DRAFT_FAILURE_REASON ? [transcript] : [];
    await route.fulfill({ response, json: { ...changes, jobs, transcripts } });
  });
  await openJob(page, account);
}

for (const [name, text, fields] of SERVER_STATES) {
  test(`processing: ${name}`, async ({ page, account }) => {
    await openJobWithFields(page, account, fields);
    await captureState(page, text, `processing-${name}`);
  });
}

test('processing: offline', async ({ page, context, account }) => {
  await openJobWithFields(page, account, { status: 'drafting' });
  await context.setOffline(true);
  await captureState(page, 'The job carries on', 'processing-offline');
});
