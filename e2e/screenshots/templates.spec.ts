import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test.beforeEach(async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await expect(page.getByText('No custom templates yet')).toBeVisible();
});

test('starter template and its copy', async ({ page }) => {
  await captureScreen(page, 'templates-empty');

  await page.getByRole('button', { name: /^Bath/ }).click();
  await captureScreen(page, 'template-starter');

  await getButton(page, 'Duplicate and edit').click();
  await page
    .getByLabel('Template name')
    .fill('Primary bath gut with curbless shower and heated floor');
  await captureScreen(page, 'template-editor');

  await page.getByRole('button', { name: /^Options for Protect/ }).click();
  await captureScreen(page, 'template-task-menu');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'template-task');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'templates-list');

  await page.getByRole('button', { name: /^Options for Primary/ }).click();
  await getButton(page, 'Delete template').click();
  await captureScreen(page, 'template-delete');
});

test('new template', async ({ page }) => {
  await getButton(page, 'New template').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'template-new-invalid');
});
