import { expect, type Page } from '@playwright/test';

import { openApp } from './fixtures';
import type { TestAccount } from './testAccount';

export async function readTimerSec(page: Page): Promise<number> {
  const [minutes = 0, seconds = 0] = (await page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  return minutes * 60 + seconds;
}

/** Waits until the Recorder's timer shows at least `durationSec`. */
export async function waitForTimer(page: Page, durationSec: number): Promise<void> {
  await expect
    .poll(() => readTimerSec(page), { timeout: (durationSec + 20) * 1000, intervals: [200] })
    .toBeGreaterThanOrEqual(durationSec);
}

export function simulateCall(page: Page): Promise<void> {
  return page.evaluate(() => void dispatchEvent(new Event('phonecall')));
}

export function denyNotifications(page: Page): Promise<void> {
  return page.evaluate(() => sessionStorage.setItem('notificationsDenied', 'true'));
}

export async function chooseJobType(page: Page, templateName: string): Promise<void> {
  await page.getByRole('button', { name: /^Job type/ }).click();
  await page.getByRole('radio', { name: templateName }).first().click();
}

export const CUSTOMER = { customerName: 'Dana Whitfield', siteAddress: '418 Alder Lane, Portland' };

/** Launches the app and opens the job whose customer's name starts with `CUSTOMER`'s. */
export async function openCustomerJob(page: Page, account: TestAccount): Promise<void> {
  await openApp(page, account);
  await page.getByRole('button', { name: CUSTOMER.customerName }).first().click();
}
