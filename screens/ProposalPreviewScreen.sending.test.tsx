import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedProfile } from '@/dev/testing/factories';
import { findStatus, FIRST_PAGE, openPreview } from '@/jest/proposalHelpers';
import { enterText, pressButton } from '@/jest/userActions';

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
