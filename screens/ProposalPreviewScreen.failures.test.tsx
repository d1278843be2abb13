import { act, screen } from '@testing-library/react-native';

import { REFUSED_EMAIL, UNCONFIRMED_EMAIL } from '@/dev/memoryApi/routes/proposalRoutes';
import { findStatus, FIRST_PAGE, openJob, openPreview } from '@/jest/proposalHelpers';
import { enterText, pressButton } from '@/jest/userActions';

const SEND_ROUTE = /POST .*\/send/;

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
