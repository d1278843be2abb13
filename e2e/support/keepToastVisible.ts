import type { Page } from '@playwright/test';

/** The timeout of a toast that reports an error or offers Undo. */
const LONG_TOAST_TIMEOUT_MS = 7000;

/** Cancels the timeout of each later long toast, which can be shorter than one capture. */
export async function keepToastVisible(page: Page): Promise<void> {
  await page.evaluate((toastTimeoutMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...args: unknown[]) =>
        delayMs === toastTimeoutMs ? 0 : startTimer(handler, delayMs, ...args),
    });
  }, LONG_TOAST_TIMEOUT_MS);
}
