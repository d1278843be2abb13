import { seedItem, seedJob, seedRate } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { damageFile, restartAfterPowerLoss } from '@/jest/powerLoss';
import { flushPromises } from '@/jest/timers';

import { getJobDocuments } from './localData';

/** Returns a phone that has pulled one job with two items, and whose app is closed. */
async function createSyncedPhone() {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account);
  const items = [seedItem(account, job.id), seedItem(account, job.id)];
  const transcript = { jobId: job.id, language: 'en', segments: [], updatedAt: account.now };
  account.save('transcript', job.id, transcript);
  const rate = seedRate(account);
  await (await launchWorkspace(phone)).sessionStore.getState().suspendSession();
  return { phone, account, job, items, transcript, rate };
}

test.each([
  ['empty', ''],
  ['truncated', '{"id":"4'],
  ['filled with zeros', '\0'.repeat(64)],
])('a rates file that is %s is pulled again', async (_damage, text) => {
  const { phone, rate } = await createSyncedPhone();
  damageFile(phone, 'rates.json', text);

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.rates).toEqual({ [rate.id]: rate });
});

test('a damaged templates file is pulled again', async () => {
  const { phone, account } = await createSyncedPhone();
  damageFile(phone, 'templates.json');

  const { replica } = await launchWorkspace(phone);

  expect(Object.values(replica.data.templates)).toEqual(account.list('template'));
});

test('the profile in a damaged checkpoint is pulled again', async () => {
  const { phone } = await createSyncedPhone();
  damageFile(phone, 'checkpoint.json');

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.profile.name).toBe('Oak Street Remodeling');
});

test('a damaged job row is pulled again', async () => {
  const { phone, job } = await createSyncedPhone();
  const [key] = await phone.device.keyValueStorage.getAllKeys();
  await phone.device.keyValueStorage.multiSet([[key, '']]);

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.jobs).toEqual({ [job.id]: job });
});

test('reading a job’s damaged items pulls them again at once', async () => {
  const { phone, job, items } = await createSyncedPhone();
  damageFile(phone, `documents/${job.id}.json`);
  const { replica } = await launchWorkspace(phone);

  getJobDocuments(replica.data, job.id);
  await flushPromises();

  expect(getJobDocuments(replica.data, job.id).items).toEqual(items);
});

test('reading a damaged transcript pulls it again at once', async () => {
  const { phone, job, transcript } = await createSyncedPhone();
  damageFile(phone, `transcripts/${job.id}.json`);
  const { replica } = await launchWorkspace(phone);

  replica.data.jobFiles.readTranscript(job.id);
  await flushPromises();

  expect(replica.data.jobFiles.readTranscript(job.id)).toEqual(transcript);
});

test('an item that is pulled into a damaged file does not hide the job’s other items', async () => {
  const { phone, account, job, items } = await createSyncedPhone();
  damageFile(phone, `documents/${job.id}.json`);
  const { sync, sessionStore } = await launchWorkspace(phone);
  const newItem = seedItem(account, job.id);
  // The connection ends with this pull, so the repair cannot start before the app closes.
  phone.network.interceptOnce(/GET \/changes/, async (_request, forward) => {
    phone.device.isOnline.setValue(false);
    return forward();
  });
  await sync.syncNow();
  await sessionStore.getState().suspendSession();
  phone.device.isOnline.setValue(true);
  const { replica } = await launchWorkspace(phone);

  getJobDocuments(replica.data, job.id);
  await flushPromises();

  expect(getJobDocuments(replica.data, job.id).items).toEqual([...items, newItem]);
});

test('a repair that is interrupted continues at the next launch', async () => {
  const { phone, job, items } = await createSyncedPhone();
  damageFile(phone, `documents/${job.id}.json`);
  const workspace = await launchWorkspace(phone);
  phone.network.loseNextReply(/GET \/changes/);
  getJobDocuments(workspace.replica.data, job.id);
  await flushPromises();
  await workspace.sessionStore.getState().suspendSession();

  const { replica } = await launchWorkspace(phone);

  expect(getJobDocuments(replica.data, job.id).items).toEqual(items);
});

test('offline, damaged rates count as not loaded yet rather than as an empty rate card', async () => {
  const { phone } = await createSyncedPhone();
  damageFile(phone, 'rates.json');
  phone.device.isOnline.setValue(false);

  const { replica } = await launchWorkspace(phone);

  expect(replica.store.getState().isComplete).toBe(false);
});

test('offline, the jobs still show beside a damaged file', async () => {
  const { phone, job } = await createSyncedPhone();
  damageFile(phone, 'checkpoint.json');
  phone.device.isOnline.setValue(false);

  const { replica } = await launchWorkspace(phone);

  expect(replica.data.jobs).toEqual({ [job.id]: job });
});

test('a power loss that damages every file of a first sync is repaired', async () => {
  const { phone, account } = await createSignedInPhone();
  account.pageSize = 2;
  const jobs = [seedJob(account), seedJob(account), seedJob(account)];
  const items = jobs.map(({ id }) => seedItem(account, id));

  const { replica } = await restartAfterPowerLoss(phone, await launchWorkspace(phone));
  await flushPromises();

  expect(jobs.flatMap(({ id }) => getJobDocuments(replica.data, id).items)).toEqual(items);
});
