import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RESET_CODE } from '@/dev/memoryApi/routes/accountRoutes';
import { seedJob, seedProfile } from '@/dev/testing/factories';
import { FakePhone } from '@/dev/testing/fakePhone';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { enterText, pressButton } from '@/jest/userActions';

const NEW_PASSWORD = 'measure-twice-cut-once';

jest.useFakeTimers();

let phone;
let account;

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
});

const getProfile = () => account.find('profile', account.id);

async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) await enterText(label, text);
}

async function launchSignedOut() {
  phone = new FakePhone(phone.api);
  await renderApp(phone);
}

async function signUp(email) {
  await launchSignedOut();
  await pressButton('Sign up');
  await fillFields({ Email: email, Password: NEW_PASSWORD });
  await pressButton('Create account');
}

async function openSetting(name) {
  await renderApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(new RegExp(`^${name}`));
}

describe('signing in', () => {
  test('a returning contractor lands on Jobs', async () => {
    await launchSignedOut();

    await fillFields({ Email: ` ${account.email.toUpperCase()} `, Password: account.password });
    await pressButton('Sign in');

    expect(await screen.findByText('Record your first walkthrough')).toBeOnTheScreen();
  });

  test('a wrong password is shown beside the field', async () => {
    await launchSignedOut();

    await fillFields({ Email: account.email, Password: 'wrong' });
    await pressButton('Sign in');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'accessibilityHint',
      'Wrong email or password.',
    );
  });

  test('having no network is explained', async () => {
    await launchSignedOut();
    phone.device.isOnline.setValue(false);

    await fillFields({ Email: account.email, Password: account.password });
    await pressButton('Sign in');

    expect(await screen.findByText(/^No network/)).toBeOnTheScreen();
  });

  test('an email that is taken is shown beside the field', async () => {
    await signUp(account.email);

    expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(/already exists/);
  });

  test('an emailed code sets a new password and signs in', async () => {
    await launchSignedOut();
    await fillFields({ Email: account.email });
    await pressButton('Forgot password?');
    await pressButton('Email me a code');

    await fillFields({ Code: RESET_CODE, 'New password': NEW_PASSWORD });
    await pressButton('Save and sign in');

    expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
    expect(account.password).toBe(NEW_PASSWORD);
  });
});

describe('the business profile', () => {
  test('setup stores the details and the logo', async () => {
    await signUp('new@example.com');
    account = phone.api.findAccount('new@example.com');

    await fillFields({ 'Business name': ' Peña Builders ', 'Default tax rate': '6,625' });
    await pressButton('Choose logo');
    await pressButton('Save');

    const expected = { name: 'Peña Builders', taxRatePct: 6.625, logoUrl: expect.any(String) };
    await waitFor(() => expect(getProfile()).toMatchObject(expected));
  });

  test('a tax rate over 30 is refused', async () => {
    await openSetting('Business profile');

    await fillFields({ 'Default tax rate': '31' });
    await pressButton('Save');

    expect(await screen.findByText(/^Enter 0 to 30/)).toBeOnTheScreen();
  });

  test('the logo can be removed', async () => {
    seedProfile(account, { logoUrl: '/logos/signed' });
    await openSetting('Business profile');

    await pressButton('Remove logo');
    await pressButton('Save');

    await waitFor(() => expect(getProfile().logoUrl).toBeNull());
  });

  test('a failed logo upload is reported and keeps the form open', async () => {
    await openSetting('Business profile');
    phone.network.interceptOnce(/logo/, () => Promise.reject(new Error('Timed out.')));

    await pressButton('Choose logo');
    await pressButton('Save');

    expect(await screen.findByText('Your logo wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change logo' })).toBeOnTheScreen();
  });

  test('saving the terms keeps the other details', async () => {
    await openSetting('Proposal terms');

    await fillFields({ 'Valid for': '14', Terms: 'Half on signing.' });
    await pressButton('Save');

    const expected = {
      name: 'Oak Street Remodeling',
      validityDays: 14,
      proposalTerms: 'Half on signing.',
    };
    await waitFor(() => expect(getProfile()).toMatchObject(expected));
  });
});

describe('plans', () => {
  test('the new plan shows on return from checkout', async () => {
    phone.device.inAppBrowser.openPage = async (url) => {
      account.planId = url.split('/').at(-1);
    };
    await openSetting('Plans');

    await pressButton('Upgrade to Pro');

    expect(await screen.findByRole('button', { name: 'Change or cancel' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 30 jobs this month')).toBeOnTheScreen();
  });

  test('Upgrade is disabled offline, with the reason', async () => {
    await openSetting('Plans');
    await screen.findByText('30 jobs a month');

    await act(async () => phone.device.isOnline.setValue(false));

    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
    expect(screen.getByText('Connect to upgrade or change your plan.')).toBeOnTheScreen();
  });

  test('a server with no payment settings says that upgrades are unavailable', async () => {
    const plans = [{ id: 'free', name: 'Free', monthlyJobLimit: 3, monthlyPriceCents: null }];
    phone.api.routes['GET /plans'] = () => ({ plans, hasSubscription: false });

    await openSetting('Plans');

    expect(await screen.findByText('Upgrades aren’t available right now')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('signing out revokes the session', async () => {
    await openSetting('Sign out');

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
    );

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(phone.api.sessions.size).toBe(0);
  });

  test('deleting the account clears the phone', async () => {
    seedJob(account);
    await openSetting('Delete account');

    await fillFields({ Password: account.password });
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(phone.device.textFiles.files.size).toBe(0);
  });

  test('a wrong password deletes nothing', async () => {
    await openSetting('Delete account');

    await fillFields({ Password: 'wrong' });
    await pressButton('Delete my account');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
    expect(phone.api.accounts.size).toBe(1);
  });
});
