import type { Route } from '@playwright/test';

import { chooseLogo, openSettings, signUp, submitBillingPage } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { keepToastVisible } from '../support/keepToastVisible';
import { getButton, getField } from '../support/locators';
import { TEST_PASSWORD } from '../support/testAccount';

const LONG_TERMS = [
  'A 30% deposit is due on signing, 40% when rough-in passes inspection, and the balance on completion.',
  'Changes to the scope are priced in a written change order, signed before the work is done.',
  'Hidden conditions, such as rot, mold or wiring that is not to code, are not included.',
  'Workmanship is warranted for two years. Materials carry their makers’ warranties.',
].join('\n\n');

test('sign in and sign up', async ({ page, account }) => {
  await openApp(page);
  await getField(page, 'Email').waitFor();
  await captureScreen(page, 'sign-in');

  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill('not-the-password');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await page.context().setOffline(true);
  await getButton(page, 'Sign in').click();
  await page.getByText(/^No network/).waitFor();
  await captureScreen(page, 'sign-in-offline');
  await page.context().setOffline(false);

  await getButton(page, 'Sign up').click();
  await captureScreen(page, 'sign-up');

  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await page.getByText(/already exists/).waitFor();
  await captureScreen(page, 'sign-up-error');
});

test('password reset', async ({ page, account }) => {
  await openApp(page);
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'password-reset');

  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').waitFor();
  await captureScreen(page, 'password-reset-code');

  await getField(page, 'Code').fill('00000000');
  await getField(page, 'New password').fill(TEST_PASSWORD);
  await getButton(page, 'Save and sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'password-reset-error');
});

test('business setup and profile', async ({ page }) => {
  await signUp(page);
  await getField(page, 'Business name').waitFor();
  await captureScreen(page, 'business-setup');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'business-setup-error');

  await getField(page, 'Business name').fill('Oak Street Remodeling & Historic Restoration LLC');
  await getField(page, 'Phone').fill('(503) 555-0142');
  await getField(page, 'Business email').fill('office@oakstreet.example');
  await getField(page, 'Address').fill('418 Foundry Street, Portland, OR 97214');
  await getField(page, 'License number').fill('CCB 214870');
  await getField(page, 'Default tax rate').fill('6.625');
  await chooseLogo(page);
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.locator('img[src*="/logos/"]').waitFor();
  await captureScreen(page, 'settings');

  await getButton(page, /^Business profile/).click();
  await captureScreen(page, 'business-profile');

  await getButton(page, 'Remove logo').click();
  await page.context().setOffline(true);
  await keepToastVisible(page);
  await getButton(page, 'Save').click();
  await page.getByText('Your logo wasn’t saved').waitFor();
  await captureScreen(page, 'business-profile-offline');
});

test('terms, signing out and deleting', async ({ page, account }) => {
  await openSettings(page, account);
  await getButton(page, /^Proposal terms/).click();
  await getField(page, 'Terms').waitFor();
  await captureScreen(page, 'proposal-terms');

  await getField(page, 'Terms').fill(LONG_TERMS);
  await getField(page, 'Valid for').fill('0');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'proposal-terms-error');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');
  await getField(page, 'Password').fill('not-the-password');
  await getButton(page, 'Delete my account').click();
  await page.getByRole('alert').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'delete-account-error-offline');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings-offline');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
});

test('plans', async ({ page, account }) => {
  for (let index = 0; index < 3; index += 1) await account.createJob();
  await openSettings(page, account);
  await getButton(page, 'Plans Free').click();
  await page.getByText('$29').waitFor();
  await captureScreen(page, 'plans-limit');

  await submitBillingPage(page, 'Upgrade to Pro', 'Pay');
  await getButton(page, 'Change or cancel').waitFor();
  await captureScreen(page, 'plans-subscribed');

  await keepToastVisible(page);
  await page.route('**/billing/portal', (route) => route.abort());
  await getButton(page, 'Change or cancel').click();
  await page.getByText('Couldn’t open the payment page').waitFor();
  await captureScreen(page, 'plans-payment-error');
});

test('plans without prices', async ({ page, account }) => {
  await account.createJob();
  await openSettings(page, account);
  await getButton(page, 'Plans Free').waitFor();
  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await getButton(page, 'Plans Free').click();
  await captureScreen(page, 'plans-offline');

  const pendingRoutes: Route[] = [];
  await page.route('**/plans', (route) => pendingRoutes.push(route));
  await page.context().setOffline(false);
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen(page, 'plans-loading');

  await pendingRoutes[0]?.abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'plans-error');

  await page.route('**/plans', async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"isPurchasable":true', '"isPurchasable":false')
      .replace(/"monthlyPriceCents":\d+/g, '"monthlyPriceCents":null');
    await route.fulfill({ response, body });
  });
  await getButton(page, 'Retry').click();
  await page.getByText('Upgrades aren’t available right now').waitFor();
  await captureScreen(page, 'plans-unavailable');
});
