import { act, screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { openSetting } from '@/jest/openSetting';
import { renderApp } from '@/jest/renderApp';
import { pressButton, pressControl } from '@/jest/userActions';

let phone;
let account;

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
  phone.device.inAppBrowser.openPage = async (url) => {
    account.planId = url.split('/').at(-1);
  };
  await renderApp(phone);
});

const setOnline = (isOnline) => act(async () => phone.device.isOnline.setValue(isOnline));

function failNextRequest(pattern) {
  phone.network.interceptOnce(pattern, () => Promise.reject(new Error('Timed out.')));
}

test('the new plan shows on return from checkout', async () => {
  await openSetting('Plans');

  await pressButton('Upgrade to Pro');

  expect(await screen.findByRole('button', { name: 'Change or cancel' })).toBeOnTheScreen();
  expect(screen.getByText('0 of 30 jobs this month')).toBeOnTheScreen();
});

test('checkout opens for the selected plan', async () => {
  await openSetting('Plans');

  await pressControl(/^Unlimited/, 'radio');
  await pressButton('Upgrade to Unlimited');

  expect(await screen.findByText('Unlimited plan')).toBeOnTheScreen();
});

test('a checkout that cannot open is reported', async () => {
  await openSetting('Plans');
  failNextRequest(/checkout/);

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText('Couldn’t open the payment page')).toBeOnTheScreen();
});

test('a failed sync after checkout is not reported as a failed payment', async () => {
  await openSetting('Plans');
  failNextRequest(/changes/);

  await pressButton('Upgrade to Pro');

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t open the payment page')).not.toBeOnTheScreen();
});

test('a subscription that a later sync brings can be managed', async () => {
  await openSetting('Plans');
  account.planId = 'pro';

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByRole('button', { name: 'Change or cancel' })).toBeOnTheScreen();
});

test('every limit shows when Plans is first opened offline', async () => {
  await setOnline(false);

  await openSetting('Plans');

  for (const limit of ['3 jobs a month', '30 jobs a month', 'No limit on jobs']) {
    expect(screen.getByText(limit)).toBeOnTheScreen();
  }
});

test('Upgrade is disabled offline, with the reason', async () => {
  await setOnline(false);

  await openSetting('Plans');

  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
  expect(screen.getByText('Connect to upgrade or change your plan.')).toBeOnTheScreen();
});

test('the prices load on reconnecting', async () => {
  await setOnline(false);
  await openSetting('Plans');

  await setOnline(true);

  expect(await screen.findByText('$29')).toBeOnTheScreen();
});

test('Retry loads the prices after a failure', async () => {
  failNextRequest(/plans/);
  await openSetting('Plans');

  await pressButton('Retry');

  expect(await screen.findByText('$29')).toBeOnTheScreen();
});

test('a server with no payment settings says that upgrades are unavailable', async () => {
  const plans = [{ id: 'free', name: 'Free', monthlyJobLimit: 3, monthlyPriceCents: null }];
  phone.api.routes['GET /plans'] = () => ({ plans, hasSubscription: false });

  await openSetting('Plans');

  expect(await screen.findByText('Upgrades aren’t available right now')).toBeOnTheScreen();
});
