import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SERVER_DIRECTORY } from '@/dev/serverCommands';
import { deleteItem, putQuote, sendProposal } from '@/lib/api/generated';
import { computeScopeHash } from '@/utils/scopeHash';
import { MAX_ITEM_COUNT } from '@/utils/scopeItem';

import { draftFromAudio, editFirstPull, KITCHEN_TEMPLATE_ID, openScope } from '../support/review';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { keepToastVisible } from '../support/keepToastVisible';
import { getButton, getField } from '../support/locators';
import type { TestAccount } from '../support/testAccount';

const CUSTOMER = { customerName: 'Dana Ortiz', siteAddress: '418 Alder Lane, Portland' };
const PAINT_RATE = { trade: 'Painting', name: 'Paint walls', unit: 'sq ft', unitPrice: 250 };
const PRICED_ITEMS = [
  { description: 'Paint walls', quantity: 416, unit: 'sq ft', quantityExpression: '52 × 8' },
  { trade: 'Plumbing', description: 'Replace faucet', quantity: 1, unit: 'each' },
  { area: 'Hall bath', trade: 'Tile', description: 'Regrout shower', quantity: 80, unit: 'sq ft' },
  { area: 'Hall bath', description: 'Paint ceiling', isExcluded: true },
];

async function openDraftedKitchen(page: Page, account: TestAccount): Promise<void> {
  const jobId = await account.createJob({ ...CUSTOMER, templateId: KITCHEN_TEMPLATE_ID });
  const audio = await readFile(path.join(SERVER_DIRECTORY, 'dev/samples/kitchen.m4a'));
  await account.createRate(PAINT_RATE);
  await draftFromAudio(account, jobId, new Blob([audio]));
  await openScope(page, account);
}

test('flag review', async ({ page, account }) => {
  await openDraftedKitchen(page, account);
  await captureScreen(page, 'scope-review');
  await getButton(page, /open flags/).click();
  await captureScreen(page, 'scope-flag');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'item-editor-flagged');
  await getButton(page, 'Back').click();
  await getButton(page, 'Close').waitFor();
  const confirmButton = getButton(page, /^(Keep|Not included)$/).last();
  while (!(await getButton(page, 'Keep all').isVisible())) await confirmButton.click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'scope-assumed-tasks');
  await getButton(page, 'Keep 1').click();
  await captureScreen(page, 'scope-assumed-tasks-all');
  await keepToastVisible(page);
  await getButton(page, 'Remove all').click();
  await captureScreen(page, 'scope-flags-settled');
});

test('transcript', async ({ page, account }) => {
  await openDraftedKitchen(page, account);
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await page.route('**/audio?*', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Play').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'transcript-audio-error');
  await getButton(page, /^00:\d\d,/)
    .nth(2)
    .click();
  await expect(getButton(page, 'Pause')).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'transcript-playing');
  await getButton(page, 'Pause').click();
  await page.getByRole('searchbox', { name: 'Search transcript' }).fill('cabinet');
  await expect(page.getByText('Walk me through')).toBeHidden();
  await captureScreen(page, 'transcript-search');
  await page.getByRole('searchbox', { name: 'Search transcript' }).fill('skylight');
  await expect(page.getByText('No matching lines')).toBeVisible();
  await captureScreen(page, 'transcript-no-matches');
  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: /Possibly missed/ }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Audio needs a connection.')).toBeVisible();
  await captureScreen(page, 'transcript-missed-offline');
});

test('possibly missed lines', async ({ page, account }) => {
  await editFirstPull(page, ({ jobs }) => {
    for (const job of jobs) job.possiblyMissedSegmentIndexes = [1, 7];
  });
  await openDraftedKitchen(page, account);
  await captureScreen(page, 'scope-missed-lines');
  await getButton(page, /possibly missed/).click();
  await captureScreen(page, 'transcript-missed');
});

test('editing', async ({ page, account }) => {
  await account.createRate(PAINT_RATE);
  await account.createJob(CUSTOMER, PRICED_ITEMS);
  await openScope(page, account);
  await getButton(page, 'Options for Replace faucet').click();
  await captureScreen(page, 'scope-item-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Options for area Hall bath').click();
  await getButton(page, 'Rename or merge').click();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await captureScreen(page, 'scope-merge-area');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Job options').click();
  await getButton(page, 'Save as template').click();
  await getField(page, 'Template name').waitFor();
  await captureScreen(page, 'scope-save-as-template');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'scope-reorder');
  await getButton(page, 'Done').click();
  await getButton(page, /^Paint walls,/).click();
  await getButton(page, /^Rate,/).click();
  await page.getByRole('radio', { name: /^Paint walls/ }).click();
  await captureScreen(page, 'item-editor');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Item saved')).toBeHidden();
  await getButton(page, 'New item').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('a few');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'item-editor-errors');
});

test('approved and sent', async ({ page, account }) => {
  const jobId = await account.createJob(CUSTOMER, PRICED_ITEMS);
  await openScope(page, account);
  await getButton(page, 'Approve').click();
  await captureScreen(page, 'scope-approved');
  const body = { proposalId: randomUUID(), recipientEmail: 'dana@example.com', message: '' };
  await sendProposal({ ...account.getOptions(jobId), body });
  await openScope(page, account);
  await expect(getButton(page, 'See revisions')).toBeVisible();
  await captureScreen(page, 'scope-sent');
  await getButton(page, /^Paint walls,/).click();
  await captureScreen(page, 'item-editor-approved');
  await getField(page, 'Quantity').fill('12x14');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Changed since it was sent')).toBeVisible();
  await captureScreen(page, 'scope-changed-since-sent');
});

test('quote, current and out of date', async ({ page, account }) => {
  const jobId = await account.createJob(CUSTOMER, PRICED_ITEMS.slice(0, 2));
  await account.approveJob(jobId);
  const lines = (await account.listItems(jobId)).map((item) => ({
    scopeItemId: item.id,
    itemHash: computeScopeHash([item]),
    quantity: item.quantity ?? 1,
    isQuantityDefaulted: false,
    unitPrice: 250,
    rateId: null,
    rateName: null,
    isOverride: true,
  }));
  const { scopeHash, updatedAt } = await account.getJob(jobId);
  await putQuote({
    ...account.getOptions(randomUUID()),
    body: {
      jobId,
      kind: 'quote',
      priceDisplay: 'itemized',
      taxRatePct: 8,
      scopeHash,
      lines,
      updatedAt,
    },
  });
  await openScope(page, account);
  await captureScreen(page, 'scope-quoted');
  await getButton(page, 'Options for Replace faucet').click();
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureScreen(page, 'scope-quote-out-of-date');
});

test('refused approval', async ({ page, account }) => {
  const jobId = await account.createJob(CUSTOMER, PRICED_ITEMS);
  const [item] = await account.listItems(jobId);
  await openScope(page, account);
  await page.context().setOffline(true);
  await getButton(page, 'Approve').click();
  await deleteItem(account.getOptions(item?.id ?? ''));
  await page.context().setOffline(false);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'scope-approval-refused');
});

test('a flagged exclusion', async ({ page, account }) => {
  const flagReason = 'This seemed to be left out. Confirm that it is not included.';
  await account.createJob(CUSTOMER, [
    {},
    { description: 'Paint pantry', isExcluded: true, flag: 'unclear', flagReason },
  ]);
  await openScope(page, account);
  await getButton(page, '1 open flag').click();
  await captureScreen(page, 'scope-flag-exclusion');
});

test('loading', async ({ page, account }) => {
  await account.createJob(CUSTOMER, []);
  await editFirstPull(page, (changes) => (changes.hasMore = true));
  await openScope(page, account);
  await captureScreen(page, 'scope-loading');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await captureScreen(page, 'transcript-loading');
  await page.getByRole('tab', { name: 'Scope' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'scope-first-sync-offline');
});

test('item limit', async ({ page, account }) => {
  await account.createJob(CUSTOMER, PRICED_ITEMS.slice(0, 2));
  await editFirstPull(page, (changes) => {
    changes.items = changes.items.flatMap((item) =>
      Array.from({ length: MAX_ITEM_COUNT / 2 }, () => ({ ...item, id: randomUUID() })),
    );
  });
  await openScope(page, account);
  await keepToastVisible(page);
  await getButton(page, 'New item').click();
  await expect(page.getByText('A job holds up to 1,000 items')).toBeVisible();
  await captureScreen(page, 'scope-item-limit');
});

test('empty and long content', async ({ page, account }) => {
  await account.createJob(CUSTOMER, []);
  const customerName = 'Nguyễn-Featherstonehaugh Family Trust and Partners';
  await account.createJob({ customerName, siteAddress: 'Unit 14B, '.repeat(9) }, [
    {
      area: 'Second-floor guest suite and adjoining walk-in linen closet',
      trade: 'Historic plaster and ornamental millwork restoration',
      description: 'Strip, repair and refinish the quarter-sawn oak wainscot. '.repeat(6),
      quantity: 987654.321,
      unit: 'board feet, delivered',
      flag: 'unclear',
      flagReason: 'Two finishes were discussed, and the customer did not pick one. '.repeat(3),
    },
  ]);
  await openScope(page, account);
  await captureScreen(page, 'scope-empty');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await captureScreen(page, 'transcript-empty');
  await openScope(page, account, customerName);
  await page.context().setOffline(true);
  await captureScreen(page, 'scope-long-offline');
  await getButton(page, '1 open flag').click();
  await captureScreen(page, 'scope-flag-long');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'item-editor-long');
});
