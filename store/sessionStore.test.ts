import { seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { flushPromises } from '@/jest/timers';
import { getAccount } from '@/lib/api/generated';

const HOUR_MS = 3_600_000;

function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function signIn(sessionStore, phone, account) {
  await sessionStore.getState().startSession(phone.api.issueTokens(account));
  const { workspace } = sessionStore.getState().session;
  phone.device.isOnline.setValue(true);
  await workspace.sync.syncNow();
  return workspace;
}

async function revokeSession(phone, sync) {
  phone.api.sessions.clear();
  advanceClock(HOUR_MS);
  await expect(sync.syncNow()).rejects.toThrow();
  await flushPromises();
}

test('the app starts signed in with no network and an expired access token', async () => {
  const { phone } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  advanceClock(HOUR_MS);

  const { sessionStore } = await launchWorkspace(phone);

  expect(sessionStore.getState().session.status).toBe('signedIn');
});

test('concurrent requests share one renewal, made before the token expires', async () => {
  const { phone } = await createSignedInPhone();
  const { api } = await launchWorkspace(phone);
  phone.network.requestLog.length = 0;
  advanceClock(14.5 * 60_000);

  await Promise.all([getAccount({ client: api.client }), getAccount({ client: api.client })]);

  expect(phone.network.requestLog).toEqual(['POST /auth/refresh', 'GET /account', 'GET /account']);
});

test('a refused access token is renewed and the request repeated', async () => {
  const { phone, account } = await createSignedInPhone();
  const { api } = await launchWorkspace(phone);
  const body = { code: 'not_authenticated', message: 'Sign in again.' };
  phone.network.interceptOnce(/GET \/account/, async () => ({ status: 401, body }));

  const { data } = await getAccount({ client: api.client });

  expect(data.email).toBe(account.email);
});

test('the contractor stays signed in when the reply to a refresh is lost', async () => {
  const { phone } = await createSignedInPhone();
  const { sync, sessionStore } = await launchWorkspace(phone);
  advanceClock(HOUR_MS);
  phone.network.loseNextReply(/refresh/);

  await expect(sync.syncNow()).rejects.toThrow('No network');
  await sync.syncNow();

  expect(sessionStore.getState().session.status).toBe('signedIn');
});

test('a revoked session ends as expired', async () => {
  const { phone } = await createSignedInPhone();
  const { sync, sessionStore } = await launchWorkspace(phone);

  await revokeSession(phone, sync);

  expect(sessionStore.getState().session).toEqual({ status: 'signedOut', hasExpired: true });
});

test('changes made before signing out are sent at the next sign-in', async () => {
  const { phone, account } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  const { actions, sessionStore } = await launchWorkspace(phone);
  actions.createJob({ customerName: 'Sam Lee' });
  await sessionStore.getState().signOut();

  await signIn(sessionStore, phone, account);

  expect(account.list('job')).toMatchObject([{ customerName: 'Sam Lee' }]);
});

test('another account on the same phone sees and sends nothing of the first', async () => {
  const { phone, account } = await createSignedInPhone();
  seedJob(account);
  const { actions, sessionStore } = await launchWorkspace(phone);
  phone.device.isOnline.setValue(false);
  actions.createJob({ customerName: 'Sam Lee' });
  await sessionStore.getState().signOut();
  const otherAccount = phone.api.createAccount('other@example.com', account.password);

  const { replica } = await signIn(sessionStore, phone, otherAccount);

  expect(replica.data.jobs).toEqual({});
  expect(otherAccount.list('job')).toEqual([]);
});

test('deleting the account leaves nothing on the phone', async () => {
  const { phone, account } = await createSignedInPhone();
  seedJob(account);
  const { sessionStore } = await launchWorkspace(phone);

  await sessionStore.getState().deleteAccount(account.password);

  expect(phone.device.textFiles.files.size).toBe(0);
  expect(await phone.device.keyValueStorage.getAllKeys()).toEqual([]);
  expect(await phone.device.secureStorage.read('session')).toBeNull();
});

describe('a request to delete the account that gets no reply', () => {
  async function requestDeletion({ reachesServer }) {
    const { phone, account } = await createSignedInPhone();
    const workspace = await launchWorkspace(phone);
    if (reachesServer) phone.network.loseNextReply(/DELETE \/account/);
    else phone.network.interceptOnce(/DELETE \/account/, () => Promise.reject(new Error('Lost.')));
    const deletion = workspace.sessionStore.getState().deleteAccount(account.password);
    await expect(deletion).rejects.toThrow('No network');
    return { phone, ...workspace };
  }

  test('erases the phone once the server no longer knows the session', async () => {
    const { phone, sync } = await requestDeletion({ reachesServer: true });

    sync.requestSync();
    await flushPromises();

    expect(phone.device.textFiles.files.size).toBe(0);
  });

  test('erases the phone also after a restart', async () => {
    const { phone, sessionStore } = await requestDeletion({ reachesServer: true });
    await sessionStore.getState().suspendSession();

    await sessionStore.getState().restoreSession();
    await flushPromises();

    expect(phone.device.textFiles.files.size).toBe(0);
  });

  test('is forgotten when a renewal shows that the account still exists', async () => {
    const { phone, sync } = await requestDeletion({ reachesServer: false });
    advanceClock(HOUR_MS);
    await sync.syncNow();

    await revokeSession(phone, sync);

    expect(phone.device.textFiles.files.size).toBeGreaterThan(0);
  });
});

test('after a refused deletion, a revoked session leaves the data on the phone', async () => {
  const { phone } = await createSignedInPhone();
  const { sync, sessionStore } = await launchWorkspace(phone);
  await expect(sessionStore.getState().deleteAccount('wrong')).rejects.toThrow('Wrong password.');

  await revokeSession(phone, sync);

  expect(phone.device.textFiles.files.size).toBeGreaterThan(0);
});

test('a deletion that is asked of a revoked session leaves the data on the phone', async () => {
  const { phone, account } = await createSignedInPhone();
  const { sessionStore } = await launchWorkspace(phone);
  phone.api.sessions.clear();

  await expect(sessionStore.getState().deleteAccount(account.password)).rejects.toThrow();
  await flushPromises();

  expect(phone.device.textFiles.files.size).toBeGreaterThan(0);
});
