import type { Page } from '@playwright/test';

import { getTranscript, listJobs } from '@/lib/api/generated';

import { getLaunchOptions } from './support/browser';
import { expect, openApp, test } from './support/fixtures';
import { getButton } from './support/locators';
import { chooseJobType, readTimerSec, simulateCall, waitForTimer } from './support/recorder';
import { PROCESSING_TIMEOUT_MS } from './support/review';
import type { TestAccount } from './support/testAccount';

/** The fixture's length. The microphone plays it again each time that it opens. */
const SPEECH_DURATION_SEC = 8;
const PROCESSING = { timeout: PROCESSING_TIMEOUT_MS };

test.use({ launchOptions: getLaunchOptions('kitchen-short.wav') });

async function openRecorder(page: Page, account: TestAccount): Promise<string> {
  const jobId = await account.createJob({ customerName: 'Dana Ortiz' });
  await openApp(page, account);
  await page
    .getByRole('button', { name: /Dana Ortiz/ })
    .first()
    .click();
  return jobId;
}

async function waitForReview(account: TestAccount, jobId: string): Promise<void> {
  await expect.poll(async () => (await account.getJob(jobId)).status, PROCESSING).toBe('review');
}

async function countSinkMentions(account: TestAccount, jobId: string): Promise<number> {
  const { segments } = (await getTranscript(account.getOptions(jobId))).data;
  return segments.flatMap(({ text }) => text.match(/sink/gi) ?? []).length;
}

test.describe('without the microphone permission', () => {
  test.use({ permissions: [] });

  test('acceptance check 3: Record explains the denial, offers settings and queues no job', async ({
    page,
    account,
  }) => {
    const jobId = await openRecorder(page, account);
    await getButton(page, 'Record').click();

    await expect(page.getByRole('heading', { name: 'Allow the microphone' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(
      page.getByRole('button', { name: /Dana Ortiz.*Not recorded|Not recorded.*Dana Ortiz/ }),
    ).toBeVisible();
    expect((await account.getJob(jobId)).status).toBe('draft_recording');
  });
});

test('acceptance check 4: a recording made offline is queued, and reaches review when back online', async ({
  page,
  context,
  account,
}) => {
  const jobId = await openRecorder(page, account);
  await context.setOffline(true);
  await getButton(page, 'Record').click();
  await waitForTimer(page, SPEECH_DURATION_SEC);
  await getButton(page, 'Stop').click();
  await expect(
    page.getByRole('heading', { name: 'Queued – will process when online' }),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /^Approve/ })).toBeVisible(PROCESSING);
  await expect(page.getByText(/dishwasher/i).first()).toBeVisible();
  expect((await account.getJob(jobId)).status).toBe('review');
});

test('the parts before and after a call are both transcribed', async ({ page, account }) => {
  const jobId = await openRecorder(page, account);
  await getButton(page, 'Record').click();
  await waitForTimer(page, SPEECH_DURATION_SEC);
  await simulateCall(page);
  await expect(page.getByText('Paused by a call or another app')).toBeVisible();
  const pausedSec = await readTimerSec(page);
  await getButton(page, 'Resume').click();
  await waitForTimer(page, pausedSec + SPEECH_DURATION_SEC);
  await getButton(page, 'Stop').click();

  await waitForReview(account, jobId);
  expect(await countSinkMentions(account, jobId)).toBe(2);
});

test('a recording that was cut off by a kill is recovered and transcribed', async ({
  page,
  account,
}) => {
  const jobId = await openRecorder(page, account);
  await getButton(page, 'Record').click();
  await waitForTimer(page, SPEECH_DURATION_SEC + 2);
  await page.reload();
  await getButton(page, 'Resume or finish').click();
  await getButton(page, 'Finish').click();

  await waitForReview(account, jobId);
  expect(await countSinkMentions(account, jobId)).toBe(1);
});

test('the job type chosen after Record now reaches the drafter', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Record now').click();
  await waitForTimer(page, SPEECH_DURATION_SEC);
  await getButton(page, 'Stop').click();
  await page.getByRole('textbox', { name: /Customer name/ }).fill('Priya Nair');
  await chooseJobType(page, 'Kitchen');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^Approve/ })).toBeVisible(PROCESSING);
  const [job] = (await listJobs({ client: account.client })).data.results;
  expect(job?.customerName).toBe('Priya Nair');
  expect(await account.listItems(job?.id ?? '')).toContainEqual(
    expect.objectContaining({ description: expect.stringMatching(/backsplash/i), flag: 'assumed' }),
  );
});
