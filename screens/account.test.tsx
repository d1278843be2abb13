import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { RESET_CODE } from '@/dev/memoryApi/routes/accountRoutes';
import { seedJob, seedProfile } from '@/dev/testing/factories';
import { FakePhone } from '@/dev/testing/fakePhone';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { openSetting } from '@/jest/openSetting';
import { renderApp } from '@/jest/renderApp';
import { enterText, pressButton } from '@/jest/userActions';

const NEW_PASSWORD = 'measure-twice-cut-once';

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

async function launchSetting(label) {
  await renderApp(phone);
  await openSetting(label);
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

  test('an expired session is explained', async () => {
    phone.api.sessions.clear();
    jest.setSystemTime(addHours(Date.now(), 1));

    await renderApp(phone);

    expect(await screen.findByText(/^Your session ended/)).toBeOnTheScreen();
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
    await launchSetting('Business profile');

    await fillFields({ 'Default tax rate': '31' });
    await pressButton('Save');

    expect(await screen.findByText(/^Enter 0 to 30/)).toBeOnTheScreen();
  });

  test('the logo can be removed', async () => {
    seedProfile(account, { logoUrl: '/logos/signed' });
    await launchSetting('Business profile');

    await pressButton('Remove logo');
    await pressButton('Save');

    await waitFor(() => expect(getProfile().logoUrl).toBeNull());
  });

  test('a failed logo upload is reported and keeps the form open', async () => {
    await launchSetting('Business profile');
    phone.network.interceptOnce(/logo/, () => Promise.reject(new Error('Timed out.')));

    await pressButton('Choose logo');
    await pressButton('Save');

    expect(await screen.findByText('Your logo wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change logo' })).toBeOnTheScreen();
  });

  test('a logo that fails to load is retried on reconnecting', async () => {
    seedProfile(account, { logoUrl: '/logos/signed' });
    await launchSetting('Business profile');
    await act(async () => phone.device.isOnline.setValue(false));
    fireEvent(screen.getByLabelText('Your logo'), 'error', { nativeEvent: { error: 'Offline.' } });
    expect(screen.queryByLabelText('Your logo')).not.toBeOnTheScreen();

    await act(async () => phone.device.isOnline.setValue(true));

    expect(screen.getByLabelText('Your logo')).toBeOnTheScreen();
  });

  test('saving the terms keeps the other details', async () => {
    await launchSetting('Proposal terms');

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

describe('leaving', () => {
  test('signing out revokes the session', async () => {
    await launchSetting('Sign out');

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
    );

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(phone.api.sessions.size).toBe(0);
  });

  test('deleting the account clears the phone', async () => {
    seedJob(account);
    await launchSetting('Delete account');

    await fillFields({ Password: account.password });
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(phone.device.textFiles.files.size).toBe(0);
  });

  test('deleting the account is disabled offline, with the reason', async () => {
    await launchSetting('Delete account');

    await act(async () => phone.device.isOnline.setValue(false));

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    expect(screen.getByText(/Connect to delete your account/)).toBeOnTheScreen();
  });

  test('a wrong password deletes nothing', async () => {
    await launchSetting('Delete account');

    await fillFields({ Password: 'wrong' });
    await pressButton('Delete my account');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
    expect(phone.api.accounts.size).toBe(1);
  });
});

test('an unsent edit survives the error screen', async () => {
  await launchSetting('Proposal terms');
  await act(async () => phone.device.isOnline.setValue(false));
  await fillFields({ Terms: 'Half on signing.' });
  await pressButton('Save');
  await screen.unmountAsync();
  jest.spyOn(phone.device.secureStorage, 'read').mockRejectedValueOnce(new Error('Read failed.'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(phone);
  consoleError.mockRestore();

  await pressButton('Try again');
  await act(async () => phone.device.isOnline.setValue(true));

  await waitFor(() => expect(getProfile().proposalTerms).toBe('Half on signing.'));
});
