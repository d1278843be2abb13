import { listJobs } from '@/lib/api/generated';

import { getLaunchOptions } from './support/browser';
import { expect, openApp, test } from './support/fixtures';
import { getButton } from './support/locators';
import { chooseJobType, waitForTimer } from './support/recorder';
import { PROCESSING_TIMEOUT_MS } from './support/review';

test.use({ launchOptions: getLaunchOptions('../../assets/silence.wav') });

test('silence with a template chosen fails with "No speech detected" and no items', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await getButton(page, 'Record now').click();
  await waitForTimer(page, 3);
  await getButton(page, 'Stop').click();
  await chooseJobType(page, 'Kitchen');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'No speech detected' })).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
  const [job] = (await listJobs({ client: account.client })).data.results;
  expect(await account.listItems(job?.id ?? '')).toEqual([]);
});
