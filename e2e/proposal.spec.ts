import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getChanges } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { readMail } from './support/mail';
import { addLogo, addQuote, openJob } from './support/proposal';
import { createEmail, type TestAccount } from './support/testAccount';

async function createApprovedJob(account: TestAccount) {
  const customerEmail = createEmail();
  const jobId = await account.createJob({ customerEmail }, [{ quantity: 400, unit: 'sq ft' }]);
  await account.approveJob(jobId);
  return { jobId, customerEmail };
}

async function openPreview(page: Page, account: TestAccount) {
  await openJob(page, account, 'Dana Ortiz');
  await getButton(page, 'Preview proposal').click();
}

async function waitUntilSent(page: Page) {
  await expect(page.getByRole('status').filter({ hasText: /^Sent/ })).toContainText(
    /\d{4} at \d+:\d\d [AP]M/,
  );
}

test('acceptance check 8: Send marks the job sent with its time, and the PDF shows the logo and business name', async ({
  page,
  account,
}) => {
  await addLogo(account);
  const { jobId, customerEmail } = await createApprovedJob(account);
  await openPreview(page, account);

  await getButton(page, 'Send').click();

  await waitUntilSent(page);
  expect(await account.getJob(jobId)).toMatchObject({ status: 'sent', sentAt: expect.any(String) });
  expect(await readMail(customerEmail)).toMatchObject([
    { pdfText: expect.stringContaining('Oak Street Remodeling'), pdfImageCount: 1 },
  ]);
});

test('the edited message reaches the customer, with a copy to the contractor', async ({
  page,
  account,
}) => {
  const { customerEmail } = await createApprovedJob(account);
  await openPreview(page, account);
  await page.getByLabel('Message').fill('We can start Monday.');
  await page.getByRole('switch', { name: 'Send me a copy' }).click();

  await getButton(page, 'Send').click();

  await waitUntilSent(page);
  const text = expect.stringContaining('We can start Monday.');
  expect(await readMail(customerEmail)).toMatchObject([{ text, replyTo: account.email }]);
  expect(await readMail(account.email)).toMatchObject([{ text }]);
});

test('an unpriced line is questioned, and prints as priced separately', async ({
  page,
  account,
}) => {
  const { jobId, customerEmail } = await createApprovedJob(account);
  await addQuote(account, jobId, [null]);
  await openPreview(page, account);

  await getButton(page, 'Send').click();
  await getButton(page, 'Send anyway').click();

  await waitUntilSent(page);
  expect((await readMail(customerEmail))[0]?.pdfText).toContain('400 sq ft Priced separately');
});

test('retrying after a lost reply sends one email', async ({ page, account }) => {
  const { customerEmail } = await createApprovedJob(account);
  await openPreview(page, account);
  await page.route('**/send', async (route) => {
    await route.fetch();
    await page.route('**/changes*', (pullRoute) => pullRoute.abort());
    await route.abort();
  });
  await getButton(page, 'Send').click();
  await expect(page.getByText('May have been sent')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry').click();

  await waitUntilSent(page);
  expect(await readMail(customerEmail)).toHaveLength(1);
});

test('an earlier revision shares exactly the PDF that was sent', async ({ page, account }) => {
  await createApprovedJob(account);
  await openPreview(page, account);
  await getButton(page, 'Send').click();
  await waitUntilSent(page);
  const [sentProposal] = (await getChanges({ client: account.client })).data.proposals;
  await addLogo(account);
  await getButton(page, 'New revision').click();
  await getButton(page, 'Send').click();
  await waitUntilSent(page);

  await getButton(page, /^Revision 1, Sent/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const pdf = await readFile(await (await download).path());
  expect(createHash('sha256').update(pdf).digest('hex')).toBe(sentProposal?.pdfSha256);
});

test('a double tap zooms the real page', async ({ page, account }) => {
  await createApprovedJob(account);
  await openPreview(page, account);
  await getButton(page, 'Page 1 of 1').click();
  const image = page.getByRole('img', { name: 'Page 1' });
  await expect(image).toHaveJSProperty('naturalWidth', 1700);

  // On a loaded machine two clicks can be too far apart to count as a double tap.
  await expect(async () => {
    await page.mouse.dblclick(195, 420, { delay: 30 });
    await expect
      .poll(async () => (await image.boundingBox())?.width, { timeout: 3_000 })
      .toBeGreaterThan(780);
  }).toPass();
});
