import { chooseLogo, openSettings, signUp, submitBillingPage } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

test('signed out', async ({ page, account }) => {
  await openApp(page);
  await getField(page, 'Email').waitFor();
  await captureScreen(page, 'sign-in');

  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill('not-the-password');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'password-reset');
  await getButton(page, 'Email me a code').click();
  await getField(page, 'Code').waitFor();
  await captureScreen(page, 'password-reset-code');

  await getButton(page, 'Back').click();
  await getButton(page, 'Sign up').click();
  await captureScreen(page, 'sign-up');
});

test('setup and settings', async ({ page }) => {
  await signUp(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'business-setup-error');

  await getField(page, 'Business name').fill('Oak Street Remodeling & Historic Restoration LLC');
  await getField(page, 'Phone').fill('(503) 555-0142');
  await chooseLogo(page);
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.locator('img[src*="/logos/"]').waitFor();
  await captureScreen(page, 'settings');

  for (const name of ['Business profile', 'Proposal terms', 'Delete account']) {
    await getButton(page, name).click();
    await captureScreen(page, name.toLowerCase().replace(' ', '-'));
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
});

test('plans', async ({ page, account }) => {
  for (let index = 0; index < 3; index += 1) await account.createJob();
  await openSettings(page, account);
  await getButton(page, /^Plans Free/).click();
  await getButton(page, 'Upgrade to Pro').waitFor();
  await captureScreen(page, 'plans-limit');

  await submitBillingPage(page, 'Upgrade to Pro', 'Pay');
  await getButton(page, 'Change or cancel').waitFor();
  await captureScreen(page, 'plans-subscribed');

  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getButton(page, /^Plans/).click();
  await captureScreen(page, 'plans-offline');
});
