import { expect, type Page } from '@playwright/test';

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

export async function chooseJobType(page: Page, templateName: string): Promise<void> {
  await page.getByRole('button', { name: /^Job type/ }).click();
  await page.getByRole('radio', { name: templateName }).first().click();
}
