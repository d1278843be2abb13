import type { Page } from '@playwright/test';

import type { Changes } from '@/lib/api/generated';
import starterTemplates from '@/server/job_templates/starter_templates.json';

import { expect, openApp } from './fixtures';
import type { TestAccount } from './testAccount';

export const PROCESSING_TIMEOUT_MS = 100_000;

export const KITCHEN_TEMPLATE_ID = starterTemplates.find(({ name }) => /kitchen/i.test(name))?.id;

export async function draftFromAudio(
  account: TestAccount,
  jobId: string,
  audio: string | Blob,
): Promise<void> {
  await account.uploadRecording(jobId, audio);
  await expect
    .poll(async () => (await account.getJob(jobId)).status, { timeout: PROCESSING_TIMEOUT_MS })
    .toBe('review');
}

export async function openScope(
  page: Page,
  account: TestAccount,
  customerName = 'Dana Ortiz',
): Promise<void> {
  await openApp(page, account);
  await page.getByText(customerName).click();
  await expect(page.getByRole('tab', { name: 'Scope' })).toBeVisible();
}

/** `editChanges` modifies the first pull's reply. If it sets `hasMore`, no other page arrives. */
export async function editFirstPull(
  page: Page,
  editChanges: (changes: Changes) => void,
): Promise<void> {
  let hasMore = false;
  await page.route('**/changes?*', async (route) => {
    if (!route.request().url().endsWith('cursor=0')) return hasMore ? undefined : route.continue();
    const response = await route.fetch();
    const changes: Changes = await response.json();
    editChanges(changes);
    hasMore = changes.hasMore;
    await route.fulfill({ response, json: changes });
  });
}
