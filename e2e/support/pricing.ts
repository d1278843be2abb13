import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { ScopeItemRequest } from '@/lib/api/generated';

import { expect } from './fixtures';
import { getButton } from './locators';
import type { TestAccount } from './testAccount';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../server/pricing/tests/rate_cards');

export function getPriceField(page: Page, description: string): Locator {
  return page.getByLabel(`Unit price for ${description}`, { exact: true });
}

export async function createApprovedJob(
  account: TestAccount,
  items: Partial<ScopeItemRequest>[],
  customerName = 'Dana Ortiz',
): Promise<string> {
  const jobId = await account.createJob({ customerName }, items);
  await account.approveJob(jobId);
  return jobId;
}

export async function openQuoteBuilder(page: Page, customerName = 'Dana Ortiz'): Promise<void> {
  await page.getByText(customerName).click();
  await getButton(page, /^(Build|Edit|Update) quote$/).click();
  await expect(page.getByLabel(/^Total /)).toBeVisible();
}

export async function chooseOption(page: Page, field: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${field}, `))
    .last()
    .click();
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.click();
  await expect(radio).toBeHidden();
}

/** `file` is the name of a sample rate card, or the content of a file. */
export async function chooseRateFile(page: Page, file: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a(nother)? file$/).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? path.join(SAMPLE_DIRECTORY, file)
      : { name: 'Price list.csv', mimeType: 'text/csv', buffer: file },
  );
}
