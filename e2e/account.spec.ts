import { PLAN_LIMITS } from '@/constants/planLimits';
import { getPlans } from '@/lib/api/generated';

import { chooseLogo, openSettings, signUp, submitBillingPage } from './support/account';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { readMail } from './support/mail';
import { TEST_PASSWORD } from './support/testAccount';

test('acceptance check 1: sign-up opens Business Setup, which requires a name', async ({
  page,
}) => {
  await signUp(page);
  await expect(page.getByRole('heading', { name: 'Business setup' })).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Business name required')).toBeVisible();
});

test('a picked logo is stored at 600 px', async ({ page }) => {
  await signUp(page);
  await getField(page, 'Business name').fill('Oak Street Remodeling');
  await chooseLogo(page);

  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  const logo = page.locator('img[src*="/logos/"]');
  await expect(logo).toHaveJSProperty('naturalWidth', 600);
  await expect(logo).toHaveJSProperty('naturalHeight', 150);
});

test('the emailed code resets a forgotten password', async ({ page, account }) => {
  await openApp(page);
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, 'New password').fill('measure-twice-cut-once');

  const [mail] = await readMail(account.email);
  await getField(page, 'Code').fill(/\d{8}/.exec(mail.text)[0]);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByText('Record your first walkthrough')).toBeVisible();
});

test('the new plan shows on return from checkout', async ({ page, account }) => {
  await openSettings(page, account);
  await getButton(page, /^Plans/).click();

  await submitBillingPage(page, 'Upgrade to Pro', 'Pay');

  await expect(page.getByText('0 of 30 jobs this month').filter({ visible: true })).toBeVisible();
});

test('the plan limits that the app shows offline are the server’s', async ({ account }) => {
  const { data } = await getPlans({ client: account.client });

  expect(data.plans).toMatchObject([...PLAN_LIMITS]);
});

test('deleting the account clears the server and the phone', async ({ page, account }) => {
  const jobId = await account.createJob({}, [{}]);
  await openSettings(page, account);
  await getButton(page, 'Delete account').click();

  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(account.getJob(jobId)).rejects.toThrow('401');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
