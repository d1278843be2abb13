import type { Page } from '@playwright/test';

import { deleteItem, type JobRequest, type SendResult } from '@/lib/api/generated';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { addLogo, addQuote, openJob } from '../support/proposal';
import type { TestAccount } from '../support/testAccount';

// [area, trade, description, quantity, unit, unit price in cents]
const TASKS = [
  ['Kitchen', 'Demolition', 'Remove cabinets and counters', 1, 'each', 185_000],
  ['Kitchen', 'Cabinetry', 'Install white oak shaker cabinets', 24, 'lin ft', 61_000],
  ['Kitchen', 'Countertops', 'Install honed quartz counters', 54.5, 'sq ft', 9_800],
  ['Kitchen', 'Plumbing', 'Install undermount sink and faucet', null, 'each', 68_000],
  ['Kitchen', 'Electrical', 'Relocate the range circuit', 1, 'each', null],
  ['Kitchen', 'Tile', 'Install ceramic backsplash', 38, 'sq ft', 2_800],
  ['Hall bath', 'Plumbing', 'Replace toilet', 1, 'each', 52_000],
  ['Hall bath', 'Flooring', 'Install porcelain floor tile', 60, 'sq ft', 1_650],
  ['Hall bath', 'Painting', 'Paint walls and ceiling, two coats', 240, 'sq ft', 250],
] as const;
const UNIT_PRICES = TASKS.map((task) => task[5]);
const FIRST_PAGE = /^Page 1 of/;

async function createApprovedJob(account: TestAccount, fields: Partial<JobRequest> = {}) {
  await account.saveProfile({
    phone: '(503) 555-0142',
    email: 'office@oakstreet.example',
    address: '77 Oak Street, Portland, OR 97214',
    licenseNo: 'CCB 214870',
    proposalTerms: 'A deposit of 30% is due at signing, and the balance on completion.',
  });
  const jobId = await account.createJob(
    { customerEmail: 'dana.ortiz@example.com', siteAddress: '418 Alder Lane', ...fields },
    TASKS.map(([area, trade, description, quantity, unit]) => {
      return { area, trade, description, quantity, unit };
    }),
  );
  await account.approveJob(jobId);
  return jobId;
}

async function openPreview(page: Page, account: TestAccount, jobTitle = 'Dana Ortiz') {
  await openJob(page, account, jobTitle);
  await getButton(page, 'Preview proposal').click();
}

async function waitForPages(page: Page) {
  await expect(getButton(page, FIRST_PAGE).locator('img')).toHaveJSProperty('naturalWidth', 1700);
}

/** The local SMTP server accepts everything, so its failures are written into the reply. */
async function failSending(page: Page, fields: Partial<SendResult>) {
  const preview = page.waitForResponse('**/jobs/*/preview');
  await page.route('**/send', async (route) => {
    const { proposal } = await (await preview).json();
    const attempt = { ...route.request().postDataJSON(), attemptedAt: new Date().toISOString() };
    await route.fulfill({ json: { ...proposal, ...attempt, ...fields } });
  });
}

test('from preview to revisions', async ({ page, account }) => {
  await addQuote(account, await createApprovedJob(account), UNIT_PRICES);
  await addLogo(account);
  await openPreview(page, account);
  await waitForPages(page);
  await captureScreen(page, 'proposal-draft');

  await getButton(page, FIRST_PAGE).click();
  await captureScreen(page, 'proposal-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Send').click();
  await captureScreen(page, 'proposal-questions');
  await getButton(page, 'Send anyway').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await waitForPages(page);
  await captureScreen(page, 'proposal-sent');

  await getButton(page, 'New revision').click();
  await waitForPages(page);
  await getButton(page, 'Send').click();
  await getButton(page, 'Send anyway').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await waitForPages(page);
  await getButton(page, /^Revision 1/).evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'proposal-revisions');

  await getButton(page, /^Revision 1/).click();
  await waitForPages(page);
  await captureScreen(page, 'proposal-revision');

  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getButton(page, /^Revision 1/).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'proposal-revision-offline');
});

test('loading, error and offline', async ({ page, account }) => {
  await createApprovedJob(account);
  await page.route('**/jobs/*/preview', () => undefined);
  await openPreview(page, account);
  await captureScreen(page, 'proposal-loading');

  await page.route('**/jobs/*/preview', (route) => route.abort());
  await openPreview(page, account);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'proposal-error');

  await page.context().setOffline(true);
  await captureScreen(page, 'proposal-offline');
});

test('a malformed address, then sending', async ({ page, account }) => {
  await createApprovedJob(account, { customerEmail: null });
  await page.route('**/send', () => undefined);
  await openPreview(page, account);
  await waitForPages(page);
  await page.getByLabel('Recipient email').fill('dana@example');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await captureScreen(page, 'proposal-invalid-address');

  await page.getByLabel('Recipient email').fill('dana@example.com');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen(page, 'proposal-sending');
});

test('refused', async ({ page, account }) => {
  await createApprovedJob(account);
  const failureReason = 'The mail server refused this address. Check its spelling.';
  await failSending(page, { deliveryStatus: 'failed', failureReason });
  await openPreview(page, account);
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'proposal-failed');
});

test('unconfirmed, with long names', async ({ page, account }) => {
  const customerName = 'Bartholomew and Anastasia Featherstonehaugh-Nguyễn';
  const customerEmail = 'bartholomew.featherstonehaugh@nguyen-family-trust.example.com';
  await createApprovedJob(account, { customerName, customerEmail });
  const failureReason = 'The mail server stopped answering before it confirmed the email.';
  await failSending(page, { deliveryStatus: 'pending', failureReason });
  await openPreview(page, account, customerName);
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await waitForPages(page);
  await captureScreen(page, 'proposal-unconfirmed');
});

test('no customer', async ({ page, account }) => {
  await createApprovedJob(account, { customerName: '', customerEmail: null, siteAddress: null });
  await openPreview(page, account, 'Unnamed job');
  await waitForPages(page);
  await captureScreen(page, 'proposal-no-customer');
});

test('over the plan limit', async ({ page, account }) => {
  for (const customerName of ['Sam Lee', 'Ana Ruiz', 'Tom Bell']) {
    await account.createJob({ customerName });
  }
  await createApprovedJob(account);
  await openPreview(page, account);
  await waitForPages(page);
  await captureScreen(page, 'proposal-over-limit');
});

test('outdated quote', async ({ page, account }) => {
  const jobId = await createApprovedJob(account);
  await addQuote(account, jobId, UNIT_PRICES);
  const [item] = await account.listItems(jobId);
  await deleteItem(account.getOptions(item?.id ?? ''));
  await account.approveJob(jobId);
  await openPreview(page, account);
  await captureScreen(page, 'proposal-outdated-quote');
});

test('scope edited after the preview', async ({ page, account }) => {
  const jobId = await createApprovedJob(account);
  await openPreview(page, account);
  await waitForPages(page);
  const [item] = await account.listItems(jobId);
  await deleteItem(account.getOptions(item?.id ?? ''));
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Review scope')).toBeVisible();
  await captureScreen(page, 'proposal-unapproved');
});
