import * as api from '@/lib/api/generated';

import { API_URL } from './support/environment';
import { expect, openApp, test } from './support/fixtures';
import { getButton } from './support/locators';
import { draftFromAudio } from './support/review';
import type { TestAccount } from './support/testAccount';

async function createRecordedJob(account: TestAccount): Promise<string> {
  const jobId = await account.createJob();
  await draftFromAudio(account, jobId, 'kitchen-short.wav');
  return jobId;
}

test('acceptance check 2: a new Free account sees the empty state and its usage', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await expect(page.getByText('Record your first walkthrough')).toBeVisible();
  await expect(page.getByText('0 of 3 jobs this month')).toBeVisible();
});

test('acceptance check 9: New job opens Plans after three jobs on the Free plan', async ({
  page,
  account,
}) => {
  for (const customerName of ['Ada', 'Ben', 'Cy']) await account.createJob({ customerName });
  await openApp(page, account);
  await expect(page.getByText('3 of 3 jobs this month')).toBeVisible();
  await getButton(page, 'New job').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
});

test('acceptance check 12: a deleted job leaves the list and its audio is gone', async ({
  page,
  account,
  request,
}) => {
  const jobId = await createRecordedJob(account);
  const headers = { Authorization: `Bearer ${account.tokens.accessToken}` };
  const getAudioStatus = async () =>
    (await request.get(`${API_URL}/jobs/${jobId}/audio`, { headers })).status();
  expect(await getAudioStatus()).toBe(200);

  await openApp(page, account);
  await getButton(page, 'Options for Dana Ortiz').click();
  await getButton(page, 'Delete job').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Dana Ortiz')).toHaveCount(0);
  await expect.poll(getAudioStatus).toBe(404);
});

test('deleting a job from its own screen returns to Jobs', async ({ page, account }) => {
  await account.createJob({}, [{}]);
  await openApp(page, account);
  await page.getByText('Dana Ortiz').click();
  await getButton(page, 'Job options').click();
  await getButton(page, 'Delete job').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Record your first walkthrough')).toBeVisible();
});

test('a search result opens the transcript line', async ({ page, account }) => {
  await createRecordedJob(account);
  await openApp(page, account);
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('dishwasher');
  await page.getByRole('button', { name: /^Said at .*dishwasher/ }).click();
  await expect(page.getByRole('tab', { name: 'Transcript', selected: true })).toBeVisible();
});

test('Start stores the job and opens the Recorder', async ({ page, account }) => {
  const details = {
    customerName: 'José Peña',
    customerEmail: 'jose@example.com',
    siteAddress: '9 Birch Court',
  };
  await openApp(page, account);
  await getButton(page, 'New job').click();
  await page.getByLabel('Customer name').fill(details.customerName);
  await page.getByLabel('Customer email').fill(details.customerEmail);
  await page.getByLabel('Site address').fill(details.siteAddress);
  await getButton(page, 'Start').click();

  await expect(page.getByText('00:00')).toBeVisible();
  await expect
    .poll(async () => (await api.getChanges({ client: account.client })).data.jobs)
    .toMatchObject([details]);
});
