import { deleteJob } from '@/lib/api/generated';

import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openScope } from '../support/review';

test('a job that another phone deletes while it is open', async ({ page, account }) => {
  const jobId = await account.createJob({}, [{}]);
  await openScope(page, account);
  await page.context().setOffline(true);
  await deleteJob(account.getOptions(jobId));
  await page.context().setOffline(false);
  await expect(page.getByText('This job was deleted')).toBeVisible();
  await captureScreen(page, 'scope-deleted');
});

test('a job that another phone records while its scope is open', async ({ page, account }) => {
  const jobId = await account.createJob({}, [{}]);
  await openScope(page, account);
  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  // Real processing would end before the capture, so another change is reported in its place.
  await account.approveJob(jobId);
  await page.route('**/changes?*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"status":"approved"', '"status":"transcribing"');
    await route.fulfill({ response, body });
  });
  await page.context().setOffline(false);
  await expect(getButton(page, 'See progress')).toBeVisible();
  await captureScreen(page, 'scope-not-ready');
});

test('an expired session', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Record now').waitFor();
  const json = { code: 'not_authenticated', message: 'Sign in again.' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(/\/(changes|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json, headers }),
  );
  await page.reload();
  await expect(page.getByText('Sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('an error while rendering', async ({ page, account }) => {
  await account.createJob();
  // A job's card throws on a date that cannot be formatted.
  await page.route('**/changes?*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/"createdAt":"[^"]+"/g, '"createdAt":"invalid"');
    await route.fulfill({ response, body });
  });
  await openApp(page, account);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
