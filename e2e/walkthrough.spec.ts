import { chooseLogo, signUp } from './support/account';
import { getLaunchOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { readMail } from './support/mail';
import { waitForTimer } from './support/recorder';
import { PROCESSING_TIMEOUT_MS } from './support/review';
import { createEmail } from './support/testAccount';

const SPEECH_DURATION_SEC = 28;

test.use({ launchOptions: getLaunchOptions('two-rooms.wav') });

test('a spoken walkthrough goes from sign-up to an emailed proposal', async ({ page }) => {
  test.slow();
  const customerEmail = createEmail();

  const contractorEmail = await test.step('sign up', async () => {
    const email = await signUp(page);
    await getField(page, 'Business name').fill('Oak Street Remodeling');
    await chooseLogo(page);
    await getButton(page, 'Save').click();
    return email;
  });

  await test.step('record', async () => {
    await getButton(page, 'Record now').click();
    await waitForTimer(page, SPEECH_DURATION_SEC);
    await getButton(page, 'Stop').click();
    await getField(page, 'Customer name').fill('Dana Ortiz');
    await getField(page, 'Customer email').fill(customerEmail);
    await getButton(page, 'Save').click();
  });

  await test.step('review', async () => {
    await expect(getButton(page, 'Approve')).toBeDisabled({ timeout: PROCESSING_TIMEOUT_MS });
    await expect(getButton(page, /^Paint.* walls.*300 sq ft/)).toBeVisible();
    const flagButton = getButton(page, /open flags?$/);
    const flagCount = parseInt(await flagButton.innerText());
    await flagButton.click();
    for (let index = 0; index < flagCount; index += 1) await getButton(page, 'Keep').click();
    await getButton(page, 'Approve').click();
  });

  await test.step('send', async () => {
    await getButton(page, 'Preview proposal').click();
    await getButton(page, 'Send').click();
    await expect(page.getByRole('status').filter({ hasText: /^Sent/ })).toBeVisible();
  });

  const [mail] = await readMail(customerEmail);
  expect(mail).toMatchObject({ replyTo: contractorEmail, pdfImageCount: 1 });
  const [heading, kitchen, bathroom] = mail.pdfText.split(/Kitchen|Bathroom/);
  expect(heading).toMatch(/Oak Street Remodeling.*Dana Ortiz/);
  expect(kitchen).toMatch(/Paint\D* walls\D* 300 sq ft/);
  expect(kitchen).toMatch(/outlets? 6\b/);
  expect(bathroom).toMatch(/Replace toilet/);
  expect(bathroom).toMatch(/vinyl\D* 60 sq ft/);
});
