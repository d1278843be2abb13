import { listJobs } from '@/lib/api/generated';

import { getLaunchOptions } from './support/browser';
import { expect, openApp, test } from './support/fixtures';
import { chooseJobType, tapButton, waitForTimer } from './support/recorder';

test.use({ launchOptions: getLaunchOptions('../../assets/silence.wav') });

test('silence with a template chosen fails with "No speech detected" and no items', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await tapButton(page, 'Record now');
  await waitForTimer(page, 3);
  await tapButton(page, 'Stop');
  await chooseJobType(page, 'Kitchen');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'No speech detected' })).toBeVisible({
    timeout: 60_000,
  });
  const [job] = (await listJobs({ client: account.client })).data.results;
  expect(await account.listItems(job?.id ?? '')).toEqual([]);
});
