import type { Page } from '@playwright/test';

import { openApp } from './fixtures';
import { getButton, getField } from './locators';
import { createEmail, TEST_PASSWORD, type TestAccount } from './testAccount';

/** Signs up through the screens, which leads to Business Setup. Returns the email address. */
export async function signUp(page: Page): Promise<string> {
  const email = createEmail();
  await openApp(page);
  await getButton(page, 'Sign up').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  return email;
}

/** Picks a 2400 × 600 logo with a transparent background. */
export async function chooseLogo(page: Page): Promise<void> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 600 });
    const context = canvas.getContext('2d');
    if (context) Object.assign(context, { font: 'bold 420px sans-serif', fillStyle: '#1F5C3D' });
    context?.fillText('OAK ST', 330, 450);
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose logo').click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Change logo').waitFor();
}

export async function openSettings(page: Page, account: TestAccount): Promise<void> {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Presses `buttonName` in the app, then `choice` on the hosted page that it opens. */
export async function submitBillingPage(
  page: Page,
  buttonName: string,
  choice: string,
): Promise<void> {
  const popupEvent = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  const popup = await popupEvent;
  await getButton(popup, choice).waitFor();
  // The return page opens a scopewright:// URL, on which Chromium waits for a dialog. So the
  // request and its redirect are sent, but the page is not shown.
  await popup.route('**/*', async (route) => {
    await route.fetch();
    await route.fulfill({ contentType: 'text/html', body: 'Returned' });
  });
  await getButton(popup, choice).click();
  await popup.getByText('Returned').waitFor();
  await popup.close();
}
