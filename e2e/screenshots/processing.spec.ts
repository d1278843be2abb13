import type { Page } from '@playwright/test';

import { deleteJob, type Changes, type Job } from '@/lib/api/generated';

import { getLaunchOptions } from '../support/browser';
import { captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { CUSTOMER, openCustomerJob, waitForTimer } from '../support/recorder';
import type { TestAccount } from '../support/testAccount';

const DRAFT_FAILURE_REASON = 'Draft could not be built';
const UPLOAD_URL = '**/jobs/*/recording';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test.use({ launchOptions: getLaunchOptions('two-rooms.wav') });

async function recordBriefly(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await waitForTimer(page, 2);
  await getButton(page, 'Stop').click();
}

test('upload', async ({ page, context, account }) => {
  const jobId = await account.createJob(CUSTOMER);
  await openCustomerJob(page, account);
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
  await openCustomerJob(page, account);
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
