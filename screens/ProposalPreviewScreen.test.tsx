import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MemoryAccount } from '@/dev/memoryApi/memoryAccount';
import { REFUSED_EMAIL, UNCONFIRMED_EMAIL } from '@/dev/memoryApi/routes/proposalRoutes';
import { seedItem, seedJob, seedProfile } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { enterText, pressButton } from '@/jest/userActions';
import { createId } from '@/lib/createId';
import type { Job, Quote, QuoteLine } from '@/types/records';
import { computeScopeHash } from '@/utils/scopeHash';

const SEND_ROUTE = /POST .*\/send/;
const FIRST_PAGE = { name: 'Page 1 of 2' };

interface Scenario {
  job?: Partial<Job>;
  /** Gives the job a quote with this one line. */
  line?: Partial<QuoteLine>;
  quote?: Partial<Quote>;
}

function seedQuote(account: MemoryAccount, jobId: string, { line, quote }: Scenario) {
  const items = account.listItems(jobId);
  const lines = items.map((item) => ({
    ...{ scopeItemId: item.id, itemHash: computeScopeHash([item]), rateId: null, rateName: null },
    ...{ quantity: 400, unitPrice: 250, lineTotal: 100_000 },
    ...{ isQuantityDefaulted: false, isOverride: true },
    ...line,
  }));
  const id = createId();
  account.save('quote', id, {
    ...{ id, jobId, lines, scopeHash: computeScopeHash(items), updatedAt: account.now },
    ...{ kind: 'quote', priceDisplay: 'itemized' },
    ...{ subtotal: 100_000, taxRatePct: 0, tax: 0, total: 100_000 },
    ...quote,
  });
}

async function openJob(scenario: Scenario = {}) {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account, { status: 'approved', ...scenario.job });
  seedItem(account, job.id);
  if (scenario.line) seedQuote(account, job.id, scenario);
  await renderApp(phone);
  await pressButton(/^(?!Options).*418 Alder Lane/);
  return { phone, account, job };
}

async function openPreview(scenario?: Scenario) {
  const context = await openJob(scenario);
  await pressButton('Preview proposal');
  return context;
}

function findStatus(name: RegExp) {
  return screen.findByRole('status', { name });
}

describe('sending', () => {
  test('one tap sends the proposal and shows Sent with its time', async () => {
    await openPreview();

    await pressButton('Send');

    expect(await findStatus(/^Sent$/)).toHaveTextContent(/\d{4} at \d+:\d\d .M.*dana@example.com/);
  });

  test('the edited recipient and message are sent', async () => {
    const { account } = await openPreview();
    await enterText('Recipient email', ' robin@example.com ');
    await enterText('Message', 'See you Monday.');

    await pressButton('Send');

    await findStatus(/^Sent$/);
    expect(account.list('proposal')).toMatchObject([
      { recipientEmail: 'robin@example.com', message: 'See you Monday.' },
    ]);
  });

  test('the first recipient becomes the customer’s email', async () => {
    const { account, job } = await openPreview({ job: { customerEmail: null } });
    await enterText('Recipient email', 'robin@example.com');

    await pressButton('Send');

    await findStatus(/^Sent$/);
    expect(account.getJob(job.id).customerEmail).toBe('robin@example.com');
  });

  test('the copy switch is remembered for the next proposal', async () => {
    await openPreview();
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Send me a copy' })));
    await pressButton('Send');

    await pressButton('New revision');

    expect(await screen.findByRole('switch', { name: 'Send me a copy' })).toBeChecked();
  });

  test('a malformed address is refused beside its field', async () => {
    const { phone } = await openPreview();
    await enterText('Recipient email', 'dana@example');

    await pressButton('Send');

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
    expect(phone.network.requestLog.join()).not.toMatch(/\/send/);
  });

  test('leaving with an edited message asks first', async () => {
    await openPreview();
    await enterText('Message', 'See you Monday.');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a change from another phone is shown before it can be sent', async () => {
    const { account, job } = await openPreview();
    await screen.findByRole('button', FIRST_PAGE);
    seedProfile(account, { name: 'Oak Street Builders', updatedAt: account.now });

    await pressButton('Send');

    expect(await screen.findByText(/The proposal changed after this preview/)).toBeOnTheScreen();
    expect(account.getJob(job.id).status).toBe('approved');
  });
});

describe('failures', () => {
  test('a refusal shows its reason, and Retry sends to the corrected address', async () => {
    await openPreview({ job: { customerEmail: REFUSED_EMAIL } });
    await pressButton('Send');
    await screen.findByText('The mail server refused this address.');
    await enterText('Recipient email', 'dana@example.com');

    await pressButton('Retry');

    expect(await findStatus(/^Sent$/)).toBeOnTheScreen();
  });

  test('an unconfirmed email may have been sent, until it is sent again', async () => {
    await openPreview({ job: { customerEmail: UNCONFIRMED_EMAIL } });
    await pressButton('Send');
    await findStatus(/^May have been sent$/);

    await pressButton('Send again');

    expect(await findStatus(/^Sent$/)).toBeOnTheScreen();
  });

  test('a lost reply still ends in Sent', async () => {
    const { phone } = await openPreview();
    phone.network.loseNextReply(SEND_ROUTE);

    await pressButton('Send');

    expect(await findStatus(/^Sent$/)).toBeOnTheScreen();
  });

  test('a connection that drops during Send offers a Retry of the same proposal', async () => {
    const { phone, account } = await openPreview();
    phone.network.interceptOnce(SEND_ROUTE, () => Promise.reject(new Error('Disconnected.')));
    await pressButton('Send');
    await screen.findByText('May have been sent');

    await pressButton('Retry');

    await findStatus(/^Sent$/);
    expect(account.list('proposal')).toHaveLength(1);
  });

  test('a failed preview can be tried again', async () => {
    const { phone } = await openJob();
    phone.network.loseNextReply(/POST .*\/preview/);
    await pressButton('Preview proposal');

    await pressButton('Try again');

    expect(await screen.findByRole('button', FIRST_PAGE)).toBeOnTheScreen();
  });

  test('Send is disabled while offline', async () => {
    const { phone } = await openPreview();
    await screen.findByRole('button', FIRST_PAGE);

    await act(async () => phone.device.isOnline.setValue(false));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the pages appear when the connection returns', async () => {
    const { phone } = await openJob();
    await act(async () => phone.device.isOnline.setValue(false));
    await pressButton('Preview proposal');
    await screen.findByText('The pages will appear when you’re back online.');

    await act(async () => phone.device.isOnline.setValue(true));

    expect(await screen.findByRole('button', FIRST_PAGE)).toBeOnTheScreen();
  });
});

describe('checks', () => {
  test('a missing customer name is asked for in place of Send', async () => {
    await openPreview({ job: { customerName: '' } });
    await pressButton('Add customer name');
    await enterText('Customer name', 'Robin Ashby');
    await pressButton('Save');

    await pressButton('Send');

    expect(await findStatus(/^Sent$/)).toBeOnTheScreen();
  });

  test('a job over the plan limit offers the plans in place of Send', async () => {
    await openPreview({ job: { isOverLimit: true } });

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('removing an outdated quote brings the pages', async () => {
    await openPreview({ line: {}, quote: { scopeHash: 'outdated' } });

    await pressButton('Remove quote');

    expect(await screen.findByRole('button', FIRST_PAGE)).toBeOnTheScreen();
  });

  test('a job that returns to review on another phone cannot be sent', async () => {
    const { account, job } = await openPreview();
    await screen.findByRole('button', FIRST_PAGE);
    account.updateJob(job.id, { status: 'review' });

    await pressButton('Send');

    expect(await screen.findByText('Approve the scope first')).toBeOnTheScreen();
  });

  test('a scope with no open flag can be approved from the preview', async () => {
    const { account, job } = await openPreview();
    await screen.findByRole('button', FIRST_PAGE);
    account.updateJob(job.id, { status: 'review' });
    await pressButton('Send');

    await pressButton('Approve now');

    expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
  });

  test('a missing price opens the quote', async () => {
    await openPreview({ line: { unitPrice: null, lineTotal: null } });
    await pressButton('Send');

    await pressButton('Enter 1 missing price');

    expect(await screen.findByText('No rate – enter price')).toBeOnTheScreen();
  });

  test('a missing quantity opens its item', async () => {
    await openPreview({ line: { isQuantityDefaulted: true } });
    await pressButton('Send');

    await pressButton('Enter 1 missing quantity');

    expect(await screen.findByRole('heading', { name: 'Edit item' })).toBeOnTheScreen();
  });

  test.each([
    [{ unitPrice: null, lineTotal: null }, 'Enter 1 missing price'],
    [{ isQuantityDefaulted: true }, 'Enter 1 missing quantity'],
  ])('the line %j is questioned before sending', async (line, fixLabel) => {
    const { account, job } = await openPreview({ line });

    await pressButton('Send');

    expect(await screen.findByRole('button', { name: fixLabel })).toBeOnTheScreen();
    expect(account.getJob(job.id).status).toBe('approved');
  });

  test('Send anyway sends a quote with an unpriced line', async () => {
    await openPreview({ line: { unitPrice: null, lineTotal: null } });
    await pressButton('Send');

    await pressButton('Send anyway');

    expect(await findStatus(/^Sent$/)).toBeOnTheScreen();
  });

  test.each(['Share', 'Print'])('%s asks the same questions as Send', async (label) => {
    await openPreview({ line: { unitPrice: null, lineTotal: null } });

    await pressButton(label);

    expect(await screen.findByRole('button', { name: `${label} anyway` })).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  test('a page opens at full screen', async () => {
    await openPreview();

    await pressButton('Page 2 of 2');

    expect(await screen.findByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
  });

  test('Print passes it to the phone', async () => {
    const { phone } = await openPreview();

    await pressButton('Print');

    await waitFor(() => expect(phone.device.pdfFiles.printedPdfs).toHaveLength(1));
  });

  test('a failure to share is shown', async () => {
    const { phone } = await openPreview();
    phone.device.pdfFiles.shouldFail = true;

    await pressButton('Share');

    expect(await screen.findByText('Couldn’t share the PDF')).toBeOnTheScreen();
  });

  test('one that changed since it was shown is not shared', async () => {
    const { phone, account } = await openPreview();
    await screen.findByRole('button', FIRST_PAGE);
    seedProfile(account, { name: 'Oak Street Builders', updatedAt: account.now });

    await pressButton('Share');

    await screen.findByText('The proposal changed');
    expect(phone.device.pdfFiles.sharedPdfs).toEqual([]);
  });

  test('an earlier revision opens its own', async () => {
    const { phone } = await openPreview();
    await pressButton('Send');
    await pressButton('New revision');
    await pressButton('Send');
    await screen.findByText('Earlier revisions');

    await pressButton(/^Revision 1, Sent/);
    await pressButton('Share');

    await waitFor(() =>
      expect(phone.device.pdfFiles.sharedPdfs).toMatchObject([{ fileName: 'Proposal-rev1.pdf' }]),
    );
  });
});
