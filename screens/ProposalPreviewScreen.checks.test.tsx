import { screen } from '@testing-library/react-native';

import { findStatus, FIRST_PAGE, openPreview } from '@/jest/proposalHelpers';
import { enterText, pressButton } from '@/jest/userActions';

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
