import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { flushPromises } from '@/jest/timers';

import { getJobDocuments } from './localData';

const PAINT_RATE = { trade: 'Painting', name: 'Paint walls', unit: 'sq ft', unitPrice: 250 };

function createErrorReply(status, code, message = 'Refused.') {
  return async () => ({ status, body: { code, message } });
}

test('an offline edit is shown after a restart', async () => {
  const { phone } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  const rateId = (await launchWorkspace(phone)).actions.saveRate(PAINT_RATE);

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.rates[rateId]).toMatchObject(PAINT_RATE);
});

test('pulled jobs and items are shown after an offline restart', async () => {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account);
  const item = seedItem(account, job.id);
  await launchWorkspace(phone);
  phone.device.isOnline.setValue(false);

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.jobs).toEqual({ [job.id]: job });
  expect(getJobDocuments(replica.data, job.id).items).toEqual([item]);
});

test('reconnecting sends the outbox', async () => {
  const { phone, account } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  (await launchWorkspace(phone)).actions.saveRate(PAINT_RATE);

  phone.device.isOnline.setValue(true);
  await flushPromises();

  expect(account.list('rate')).toHaveLength(1);
});

test.each([
  ['a server error', createErrorReply(500, 'server_error')],
  ['throttling', createErrorReply(429, 'throttled')],
  ['a proxy’s 404 page', async () => ({ status: 404, body: 'Not Found' })],
  ['a timeout', () => Promise.reject(new Error('Timed out.'))],
])('a change is sent again after %s', async (_name, interceptor) => {
  const { phone, account } = await createSignedInPhone();
  const { actions } = await launchWorkspace(phone);
  phone.network.interceptOnce(/PUT \/rates/, interceptor);

  actions.saveRate(PAINT_RATE);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(account.list('rate')).toHaveLength(1);
});

test('retries wait longer after each failure', async () => {
  const { phone } = await createSignedInPhone();
  const { actions } = await launchWorkspace(phone);
  const startMs = Date.now();
  const attemptTimesSec = [];
  phone.network.interceptor = () => {
    attemptTimesSec.push((Date.now() - startMs) / 1000);
    return Promise.reject(new Error('Timed out.'));
  };

  actions.saveRate(PAINT_RATE);
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptTimesSec).toEqual([0, 2, 12, 42, 162]);
});

test('a rejected change is withdrawn and reported', async () => {
  const { phone } = await createSignedInPhone();
  const { actions, sync, replica } = await launchWorkspace(phone);
  phone.network.interceptOnce(/PUT \/rates/, createErrorReply(400, 'invalid_input', 'Too high.'));

  actions.saveRate(PAINT_RATE);
  await sync.syncNow();

  expect(replica.data.rates).toEqual({});
  expect(replica.store.getState().rejectedChanges).toMatchObject([{ reason: 'Too high.' }]);
});

test('a pull does not overwrite a pending edit', async () => {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account);
  const { actions, sync, replica } = await launchWorkspace(phone);
  phone.network.interceptOnce(/PUT \/jobs/, createErrorReply(500, 'server_error'));
  account.updateJob(job.id, { status: 'approved' });

  actions.updateJob(job.id, { customerName: 'Sam Lee' });
  await expect(sync.syncNow()).rejects.toThrow();

  expect(replica.data.jobs[job.id]).toMatchObject({ customerName: 'Sam Lee', status: 'approved' });
});

test('an edit that the phone cannot store is refused and not shown', async () => {
  const { phone } = await createSignedInPhone();
  const { actions, replica } = await launchWorkspace(phone);
  phone.device.textFiles.isFull = true;

  expect(actions.saveRate(PAINT_RATE)).toBeNull();
  expect(replica.data.rates).toEqual({});
});

test('editing an approved job offline returns it to review', async () => {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account, { status: 'approved' });
  const item = seedItem(account, job.id);
  const { actions, replica } = await launchWorkspace(phone);
  phone.device.isOnline.setValue(false);

  actions.updateItems(job.id, [{ id: item.id, quantity: 420 }]);

  expect(replica.data.jobs[job.id].status).toBe('review');
});

test('polling slows down while a processing job reports nothing', async () => {
  const { phone, account } = await createSignedInPhone();
  seedJob(account, { status: 'transcribing' });
  await launchWorkspace(phone);
  await jest.advanceTimersByTimeAsync(30_000);
  phone.network.requestLog.length = 0;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(phone.network.requestLog).toEqual(['GET /changes', 'GET /changes']);
});

test('a pull follows every page', async () => {
  const { phone, account } = await createSignedInPhone();
  account.pageSize = 2;
  for (let index = 0; index < 7; index += 1) seedJob(account);

  const { replica } = await launchWorkspace(phone);

  expect(Object.keys(replica.data.jobs)).toHaveLength(7);
});

test('deleting a job removes its files from the phone', async () => {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account);
  seedItem(account, job.id);
  const { actions, sync } = await launchWorkspace(phone);

  actions.deleteJob(job.id);
  await sync.syncNow();

  expect([...phone.device.textFiles.files.keys()].join()).not.toContain(job.id);
});

test('a refused change can be dismissed when the storage is full', async () => {
  const { phone } = await createSignedInPhone();
  const { actions, sync, replica } = await launchWorkspace(phone);
  phone.network.interceptOnce(/PUT \/rates/, createErrorReply(400, 'invalid_input'));
  actions.saveRate(PAINT_RATE);
  await sync.syncNow();
  phone.device.textFiles.isFull = true;

  replica.dismissRejectedChange(replica.store.getState().rejectedChanges[0]);

  expect(replica.store.getState().rejectedChanges).toEqual([]);
});
