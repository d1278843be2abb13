import { randomUUID } from 'node:crypto';

import { importRates, putItem } from '@/lib/api/generated';

import {
  chooseRateFile,
  createApprovedJob,
  getPriceField,
  openQuoteBuilder,
} from '../support/pricing';
import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { keepToastVisible } from '../support/keepToastVisible';
import { getButton } from '../support/locators';
import type { TestAccount } from '../support/testAccount';

const LONG_NAME =
  'Install custom quarter-sawn white oak built-in bookcase with adjustable shelves and crown';

const RATES = [
  ['Cabinets', 'Install vanity', 'each', 125_000],
  ['Carpentry', 'Install baseboard, 5¼ in', 'lin ft', 675],
  ['Carpentry', LONG_NAME, 'lump sum', 1_284_000],
  ['Painting', 'Paint walls', 'sq ft', 250],
  ['Painting', 'Paint ceiling', 'sq ft', 185],
  ['Plumbing', 'Install toilet', 'each', 32_500],
  ['Plumbing', 'Install faucet', 'each', 18_500],
  ['Tile', 'Install floor tile', 'sq ft', 1_400],
] as const;

const ITEMS = [
  ['Bathroom', 'Plumbing', 'Replace toilet', 1, 'each'],
  ['Bathroom', 'Plumbing', 'Replace shower valve', 1, 'each'],
  ['Bathroom', 'Tile', 'Tile shower walls', 84, 'sq ft'],
  ['Bathroom', 'Cabinets', 'Install vanity', null, null],
  ['Living room', 'Painting', 'Paint walls', 416, 'sq ft'],
  ['Living room', 'Painting', 'Paint ceiling', 168, 'sq ft'],
  ['Living room', 'Carpentry', LONG_NAME, 1, 'lump sum'],
] as const;

async function seedRates(account: TestAccount) {
  const rates = RATES.map(([trade, name, unit, unitPrice]) => ({ trade, name, unit, unitPrice }));
  await importRates({ client: account.client, body: { rates } });
}

function createRemodel(account: TestAccount, rows: readonly (typeof ITEMS)[number][] = ITEMS) {
  const items = rows.map(([area, trade, description, quantity, unit]) => ({
    area,
    trade,
    description,
    quantity,
    unit,
  }));
  return createApprovedJob(account, items);
}

test('rate card', async ({ page, account }) => {
  await seedRates(account);
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await expect(page.getByText('Install vanity')).toBeVisible();
  await captureScreen(page, 'rates-list');

  await page.getByLabel('Search rates').fill('skylight');
  await captureScreen(page, 'rates-no-results');
  await getButton(page, 'Add it as a rate').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'rates-editor-errors');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Import or export').click();
  await captureScreen(page, 'rates-menu');
  await getButton(page, 'Close').click();

  await getButton(page, /^Install custom/).click();
  await captureScreen(page, 'rates-editor-long');
  await getButton(page, 'Cancel').click();

  await page.context().setOffline(true);
  await getButton(page, /^Paint walls/).click();
  await captureScreen(page, 'rates-editor');
  await getButton(page, 'Delete rate').click();
  await keepToastVisible(page);
  await captureScreen(page, 'rates-deleted-offline');
});

test('rate import', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await expect(getButton(page, 'Add rate')).toBeVisible();
  await captureScreen(page, 'rates-empty');
  await getButton(page, 'Import a price list').click();
  await captureScreen(page, 'import-start');

  await account.createRate({ trade: 'Painting', name: 'Paint walls', unit: 'SF', unitPrice: 225 });
  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/import-preview', (route) => released.then(() => route.continue()));
  await chooseRateFile(page, Buffer.from('Name;Price\nInstall vanity;1.250'));
  await captureScreen(page, 'import-reading');
  releaseRequest();
  await expect(page.getByText(/read two ways/)).toBeVisible();
  await captureScreen(page, 'import-error');

  await chooseRateFile(page, 'housecall-pro-columns.csv');
  await expect(getButton(page, 'Import 4 rates')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await getButton(page, 'Import 4 rates').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'import-missing-unit-offline');
  await getButton(page, /^Replace water heater/).click();
  await captureScreen(page, 'import-row');
});

test('quote builder', async ({ page, account }) => {
  await account.saveProfile({ taxRatePct: 8.25 });
  await seedRates(account);
  const jobId = await createRemodel(account);
  await openApp(page, account);
  await openQuoteBuilder(page);
  await captureScreen(page, 'quote-lines');

  await getButton(page, /^Rate for Replace shower valve/).click();
  await captureScreen(page, 'quote-rate-picker');
  await getButton(page, 'Close').click();
  await getPriceField(page, 'Replace shower valve').fill('540');
  await getPriceField(page, 'Replace toilet').fill('3.255');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'quote-to-check');

  await getPriceField(page, 'Replace toilet').fill('350');
  await getButton(page, 'Keep this rate').click();
  await page.getByRole('radio', { name: /^All/ }).click();
  await captureScreen(page, 'quote-typed-prices');
  await page.getByRole('radio', { name: 'Area totals' }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'quote-totals');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Send/)).toBeVisible();

  const [toilet] = await account.listItems(jobId);
  const updatedAt = new Date().toISOString();
  const faucet = { ...toilet!, description: 'Replace faucet', updatedAt };
  await putItem({
    ...account.getOptions(toilet!.id),
    body: { ...toilet!, quantity: 2, updatedAt },
  });
  await putItem({ ...account.getOptions(randomUUID()), body: faucet });
  await account.approveJob(jobId);
  await page.reload();
  await expect(page.getByText('Approved').first()).toBeVisible();
  await openQuoteBuilder(page);
  await expect(page.getByText('This quote is out of date')).toBeVisible();
  await captureScreen(page, 'quote-out-of-date');
  await getButton(page, 'Remove quote').click();
  await captureScreen(page, 'quote-remove');
});

test('first quote, offline', async ({ page, account }) => {
  await createRemodel(account, ITEMS.slice(4, 6));
  await openApp(page, account);
  await openQuoteBuilder(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'quote-no-rates-offline');
  await getPriceField(page, 'Paint walls').fill('2.50');
  await getPriceField(page, 'Paint ceiling').fill('1.85');
  await getButton(page, 'Save 2 prices to rate card').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quote-first-prices');
});

test('a scope that another phone edits while its quote is open', async ({ page, account }) => {
  await seedRates(account);
  const jobId = await createRemodel(account, ITEMS.slice(4, 6));
  await openApp(page, account);
  await openQuoteBuilder(page);
  await page.context().setOffline(true);
  const [walls] = await account.listItems(jobId);
  const body = { ...walls!, quantity: 520, updatedAt: new Date().toISOString() };
  await putItem({ ...account.getOptions(walls!.id), body });
  await page.context().setOffline(false);
  await expect(page.getByText('The scope is back in review')).toBeVisible();
  await captureScreen(page, 'quote-back-in-review');
});

test('a rate card that loads, then a file with nothing new', async ({ page, account }) => {
  await seedRates(account);
  let releaseRequest = () => {};
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/changes*', (route) => released.then(() => route.continue()));
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await captureScreen(page, 'rates-loading');
  releaseRequest();

  await getButton(page, 'Import or export').click();
  await getButton(page, 'Import rates').click();
  await chooseRateFile(page, 'plain.csv');
  await expect(page.getByText('Nothing to import')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('a rate card that cannot load', async ({ page, account }) => {
  await page.route('**/changes*', (route) => route.abort());
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await expect(page.getByText('Couldn’t load your rates')).toBeVisible();
  await captureScreen(page, 'rates-error');
});

test('a long file whose import fails', async ({ page, account }) => {
  await page.route('**/rates/import', (route) => route.abort());
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Rates' }).click();
  await getButton(page, 'Import a price list').click();
  const rows = Array.from(
    { length: 1200 },
    (_, index) => `Carpentry,${LONG_NAME} ${index},each,12840`,
  );
  await chooseRateFile(page, Buffer.from(['Trade,Name,Unit,Price', ...rows].join('\n')));
  await getButton(page, /^Import 1,?200 rates/).click();
  await expect(page.getByText('Couldn’t import')).toBeVisible();
  await captureScreen(page, 'import-failed');
});

test('a quote with large amounts and an invalid tax rate', async ({ page, account }) => {
  const area = 'Primary bedroom suite and upstairs hallway';
  await createApprovedJob(account, [
    { area, trade: 'Concrete & Masonry', description: LONG_NAME, quantity: 1250, unit: 'sq ft' },
  ]);
  await openApp(page, account);
  await openQuoteBuilder(page);
  await getPriceField(page, LONG_NAME).fill('9999.99');
  await page.getByLabel('Tax rate').fill('45');
  await captureScreen(page, 'quote-large-amounts');
});
