import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { putQuote, uploadLogo } from '@/lib/api/generated';
import { computeScopeHash } from '@/utils/scopeHash';

import { openApp } from './fixtures';
import type { TestAccount } from './testAccount';

const LOGO_PATH = path.resolve(__dirname, '../../assets/icon.png');

export async function addLogo(account: TestAccount): Promise<void> {
  const file = new Blob([await readFile(LOGO_PATH)]);
  await uploadLogo({ client: account.client, body: { file } });
}

/** Prices the job's included items, in order, from `unitPrices` in cents. */
export async function addQuote(
  account: TestAccount,
  jobId: string,
  unitPrices: (number | null)[],
): Promise<void> {
  const items = await account.listItems(jobId);
  const lines = items
    .filter((item) => !item.isExcluded)
    .map((item, index) => ({
      scopeItemId: item.id,
      itemHash: computeScopeHash([item]),
      quantity: item.quantity ?? 1,
      isQuantityDefaulted: item.quantity === null,
      unitPrice: unitPrices[index] ?? null,
      rateId: null,
      rateName: null,
      isOverride: true,
    }));
  const scopeHash = computeScopeHash(items);
  const body = { jobId, lines, scopeHash, taxRatePct: 8, updatedAt: new Date().toISOString() };
  await putQuote({ ...account.getOptions(randomUUID()), body });
}

/** Launches the app and opens the scope of the job whose card shows `jobTitle`. */
export async function openJob(page: Page, account: TestAccount, jobTitle: string): Promise<void> {
  await openApp(page, account);
  await page.getByText(jobTitle, { exact: true }).click();
}
