import { FakePhone } from '@/dev/testing/fakePhone';
import storedData from '@/dev/testing/storageV1.json';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { damageFile } from '@/jest/powerLoss';

import { readCopyPreference } from '../proposal/copyPreference';
import { getDurationMs } from '../recording/localRecording';
import { getJobDocuments } from './localData';

// Version 1.0.0 of the app wrote storageV1.json, so a change that fails here needs a migration.
// Dana's job is processed. Offline, Sam's was recorded and the app was killed during Priya's.

async function createPhoneWithStoredData() {
  const { authSubject, jsonFiles, audioFiles, rows } = storedData;
  const phone = new FakePhone();
  const { isOnline, textFiles, keyValueStorage, secureStorage } = phone.device;
  isOnline.setValue(false);
  const serialize = (values) =>
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  for (const [path, text] of [...serialize(jsonFiles), ...Object.entries(audioFiles)]) {
    textFiles.write(path, text);
  }
  await keyValueStorage.multiSet(serialize(rows));
  const session = { accessToken: 'access', refreshToken: 'refresh', authSubject, expiresAtMs: 0 };
  await secureStorage.write('session', JSON.stringify(session));
  return phone;
}

async function openStoredData() {
  return launchWorkspace(await createPhoneWithStoredData());
}

test('pulled and unsent jobs open with their status', async () => {
  const { replica } = await openStoredData();

  expect(Object.values(replica.data.jobs)).toMatchObject([
    { customerName: 'Dana Ortiz', status: 'review' },
    { customerName: 'Sam Lee', status: 'queued' },
    { customerName: 'Priya Shah', status: 'draft_recording' },
  ]);
});

test('a job’s items open', async () => {
  const { data } = (await openStoredData()).replica;

  expect(getJobDocuments(data, Object.keys(data.jobs)[0]).items).toMatchObject([
    { description: 'Paint walls', quantity: 400 },
    { description: 'Install countertops', flag: 'unclear' },
  ]);
});

test('a job’s transcript opens', async () => {
  const { data } = (await openStoredData()).replica;

  expect(data.jobFiles.readTranscript(Object.keys(data.jobs)[0]).segments).toHaveLength(2);
});

test('the profile, rates and templates open', async () => {
  const { profile, rates, templates } = (await openStoredData()).replica.data;

  expect(profile.name).toBe('Oak Street Remodeling');
  expect(Object.values(rates)).toMatchObject([{ name: 'Paint walls', unitPrice: 250 }]);
  expect(Object.values(templates)).toMatchObject([{ isStarter: true }]);
});

test('syncing continues where it stopped', async () => {
  const { replica } = await openStoredData();

  expect(replica.cursor).toBe(19);
  expect(replica.store.getState()).toMatchObject({
    isComplete: true,
    pendingCount: 2,
    rejectedChanges: [],
  });
});

test('the queued and the interrupted recording open with their audio', async () => {
  const { recording } = await openStoredData();

  expect(recording.repository.recordings).toMatchObject([
    { status: 'queued', chunks: [{ durationMs: 12_000 }] },
    { status: 'unfinished', chunks: [{ durationMs: 5_000 }] },
  ]);
});

test('the preference for a copy of each proposal opens', async () => {
  const { storage } = await openStoredData();

  expect(readCopyPreference(storage)).toBe(true);
});

test('the audio opens when its record is damaged and has no backup', async () => {
  const phone = await createPhoneWithStoredData();
  damageFile(phone, 'recordings.json');

  const { recording } = await launchWorkspace(phone);

  expect(recording.repository.recordings.map(getDurationMs)).toEqual([12_000, 5_000]);
});
