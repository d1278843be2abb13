import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import * as api from '@/lib/api/generated';

import { expect, openApp, test } from './support/fixtures';
import { getButton, getRaisedRow } from './support/locators';
import type { TestAccount } from './support/testAccount';

const BOARDS = { area: 'Deck', trade: 'Carpentry', description: 'Replace boards' };
const STAIN = { area: 'Deck', trade: 'Painting', description: 'Stain railing' };

async function listCustomTemplates({ client }: TestAccount): Promise<api.Template[]> {
  return (await api.listTemplates({ client })).data.filter(({ isStarter }) => !isStarter);
}

async function createDeckTemplate(account: TestAccount): Promise<string> {
  const body = {
    name: 'Deck rebuild',
    tasks: [BOARDS, STAIN],
    updatedAt: new Date().toISOString(),
  };
  return (await api.putTemplate({ ...account.getOptions(randomUUID()), body })).data.id;
}

async function openTemplates(page: Page, account: TestAccount): Promise<void> {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await expect(page.getByText('Starter templates')).toBeVisible();
}

test('a template built offline reaches the server', async ({ page, account }) => {
  await openTemplates(page, account);
  await page.context().setOffline(true);
  await getButton(page, 'New template').click();
  await page.getByLabel('Template name').fill('Deck rebuild');
  await getButton(page, 'Add task').click();
  await page.getByLabel('Task', { exact: true }).fill(BOARDS.description);
  await page.getByLabel('Area').fill(BOARDS.area);
  await page.getByRole('button', { name: /^Trade/ }).click();
  await page.getByRole('radio', { name: BOARDS.trade }).click();
  await getButton(page, 'Add').click();
  await getButton(page, 'Save').click();
  await page.context().setOffline(false);

  await expect
    .poll(() => listCustomTemplates(account))
    .toMatchObject([{ name: 'Deck rebuild', tasks: [BOARDS] }]);
});

test('deleting a template leaves its job intact', async ({ page, account }) => {
  const jobId = await account.createJob({ templateId: await createDeckTemplate(account) }, [
    BOARDS,
  ]);
  await openTemplates(page, account);
  await getButton(page, 'Options for Deck rebuild').click();
  await getButton(page, 'Delete template').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listCustomTemplates(account)).toEqual([]);
  expect(await account.listItems(jobId)).toMatchObject([BOARDS]);
});

test('a scope is saved as a template', async ({ page, account }) => {
  await account.createJob({}, [BOARDS, { ...STAIN, isExcluded: true }]);
  await openApp(page, account);
  await page.getByText('Dana Ortiz').click();
  await getButton(page, 'Job options').click();
  await getButton(page, 'Save as template').click();
  await page.getByLabel('Template name').fill('Deck repair');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listCustomTemplates(account))
    .toMatchObject([{ name: 'Deck repair', tasks: [BOARDS] }]);
});

test('holding and dragging a task reorders the template', async ({ page, account }) => {
  await createDeckTemplate(account);
  await openTemplates(page, account);
  await page.getByRole('button', { name: /^Deck rebuild/ }).click();
  const rows = page.getByRole('button', { name: /Deck · / });
  await rows.first().hover();
  const box = (await rows.last().boundingBox())!;

  await page.mouse.down();
  await expect(getRaisedRow(rows.first())).toBeVisible();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height, { steps: 12 });
  await page.mouse.up();

  await expect(rows).toHaveText([/Stain railing/, /Replace boards/]);
});
