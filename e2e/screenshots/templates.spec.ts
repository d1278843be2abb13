import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import type { TestAccount } from '../support/testAccount';

async function openTemplates(page: Page, account: TestAccount): Promise<void> {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Templates' }).click();
}

test('first sync', async ({ page, account }) => {
  await page.route('**/changes?*', () => undefined);
  await openTemplates(page, account);
  await expect(page.getByLabel('Loading templates')).toBeVisible();
  await captureScreen(page, 'templates-loading');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Your templates will load/)).toBeVisible();
  await captureScreen(page, 'templates-first-sync-offline');
});

test('starter template and its copy', async ({ page, account }) => {
  await openTemplates(page, account);
  await expect(page.getByText('No custom templates yet')).toBeVisible();
  await captureScreen(page, 'templates-empty');

  await page.getByRole('button', { name: /^Bath/ }).click();
  await captureScreen(page, 'template-starter');

  await getButton(page, 'Duplicate and edit').click();
  await page
    .getByLabel('Template name')
    .fill('Primary bath gut with curbless shower and heated floor');
  await page.getByLabel('Template name').blur();
  await captureScreen(page, 'template-editor');

  await page.getByRole('button', { name: /^Options for Protect/ }).click();
  await captureScreen(page, 'template-task-menu');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'template-task');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Template saved')).toBeHidden();
  await page.context().setOffline(true);
  await captureScreen(page, 'templates-list-offline');

  await page.getByRole('button', { name: /^Options for Primary/ }).click();
  await getButton(page, 'Delete template').click();
  await expect(page.getByText('Delete this template?')).toBeVisible();
  await captureScreen(page, 'template-delete');
});

test('new template', async ({ page, account }) => {
  await openTemplates(page, account);
  await getButton(page, 'New template').click();
  await captureScreen(page, 'template-new');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'template-new-invalid');
});
