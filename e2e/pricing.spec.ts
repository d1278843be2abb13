import { readFile } from 'node:fs/promises';

import { getChanges, listRates } from '@/lib/api/generated';

import {
  chooseOption,
  chooseRateFile,
  createApprovedJob,
  getPriceField,
  openQuoteBuilder,
} from './support/pricing';
import { expect, openApp, test } from './support/fixtures';
import { getButton } from './support/locators';

const PAINT_ITEM = { trade: 'Painting', description: 'Paint walls', quantity: 400, unit: 'sq ft' };
const PAINT_RATE = { trade: 'Painting', name: 'Paint walls', unit: 'sq ft', unitPrice: 250 };
const TOILET_ITEM = { trade: 'Plumbing', description: 'Replace toilet', quantity: 1, unit: 'each' };

test('acceptance check 6: 400 sq ft at $2.50 with 8% tax totals $1,080.00', async ({
  page,
  account,
}) => {
  await account.saveProfile({ taxRatePct: 8 });
  await createApprovedJob(account, [PAINT_ITEM]);
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await getButton(page, 'Add rate').click();
  await page.getByLabel('Name', { exact: true }).fill('Paint walls');
  await chooseOption(page, 'Trade', 'Painting');
  await chooseOption(page, 'Unit', 'sq ft');
  await page.getByLabel('Price', { exact: true }).fill('2.50');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Jobs' }).click();

  await openQuoteBuilder(page);

  await expect(page.getByLabel('Subtotal $1,000.00')).toBeVisible();
  await expect(page.getByLabel('Tax $80.00')).toBeVisible();
  await expect(page.getByLabel('Total $1,080.00')).toBeVisible();
});

test('acceptance check 7: a line with no rate stays out of the total until it is priced', async ({
  page,
  account,
}) => {
  await account.createRate(PAINT_RATE);
  await createApprovedJob(account, [PAINT_ITEM, TOILET_ITEM]);
  await openApp(page, account);

  await openQuoteBuilder(page);

  await expect(page.getByText('No rate – enter price')).toBeVisible();
  await expect(page.getByText('1 line not priced')).toBeVisible();
  await expect(page.getByLabel('Total $1,000.00', { exact: true })).toBeVisible();
  await getPriceField(page, 'Replace toilet').pressSequentially('325');
  await expect(page.getByLabel('Total $1,325.00', { exact: true })).toBeVisible();
  await expect(page.getByText('No rate – enter price')).toBeHidden();
});

test('the server stores the total that the phone showed', async ({ page, account }) => {
  await createApprovedJob(account, [{ ...PAINT_ITEM, quantity: 1.15 }, TOILET_ITEM]);
  await openApp(page, account);
  await openQuoteBuilder(page);
  await getPriceField(page, 'Paint walls').fill('1.10');
  await getPriceField(page, 'Replace toilet').fill('138,73');
  await page.getByLabel('Tax rate').fill('9.975');
  await expect(page.getByLabel('Total $153.97')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await getChanges({ client: account.client })).data.quotes)
    .toMatchObject([{ subtotal: 14_000, tax: 1397, total: 15_397 }]);
});

test('a Jobber file imported twice makes each rate once', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await getButton(page, 'Import a price list').click();
  await chooseRateFile(page, 'jobber-columns.csv');
  await expect(page.getByText('Row 4 · It has no price.')).toBeVisible();
  await chooseOption(page, 'Trade', 'Plumbing');
  await chooseOption(page, 'Unit', 'each');
  await getButton(page, 'Import 2 rates').click();
  await expect(getButton(page, 'Install vanity, $1,250.00 each')).toBeVisible();

  await getButton(page, 'Import or export').click();
  await getButton(page, 'Import rates').click();
  await chooseRateFile(page, 'jobber-columns.csv');

  await expect(page.getByText('Nothing to import')).toBeVisible();
  expect((await listRates({ client: account.client })).data).toHaveLength(2);
});

test('export gives a UTF-8 file that Excel recognizes', async ({ page, account }) => {
  await account.createRate({ ...PAINT_RATE, name: 'Paint 5¼ in trim' });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await getButton(page, 'Import or export').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export rates').click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\uFEFF"Trade","Name","Unit","Price"\r\n"Painting","Paint 5¼ in trim","sq ft",2.50\r\n',
  );
});
