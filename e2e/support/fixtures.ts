import { test as baseTest, expect, type Page } from '@playwright/test';

import { createStoredSession } from '@/lib/session/storedSession';

import { API_URL } from './environment';
import { TestAccount } from './testAccount';

export { expect };

/** Gives access to the app's storage before the app starts. */
const BLANK_PAGE = '<link rel="icon" href="data:,">';

export const test = baseTest.extend<{ account: TestAccount }>({
  // A test fails on any uncaught error in the app.
  page: async ({ page }, provide) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    // Fast Refresh would reload the app when a file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await provide(page);
    // The app keeps polling, and a route handler in flight would throw when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errorMessages).toEqual([]);
  },

  // A new Free account with a business profile.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  account: async ({}, provide) => {
    const account = await TestAccount.signUp();
    await account.saveProfile();
    await provide(account);
  },
});

/** Launches the app, signed in when `account` is given. `page.reload()` is a restart. */
export async function openApp(page: Page, account?: TestAccount): Promise<void> {
  if (account) {
    await page.route('/blank', (route) =>
      route.fulfill({ contentType: 'text/html', body: BLANK_PAGE }),
    );
    await page.goto('/blank');
    const session = JSON.stringify(createStoredSession(account.tokens));
    await page.evaluate((text) => localStorage.setItem('secret:session', text), session);
  }
  await page.goto(`/preview.html?api=${API_URL}`);
}
