import { screen, waitFor } from '@testing-library/react-native';

import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { damageFile, losePower } from '@/jest/powerLoss';
import { recordAudio } from '@/jest/recordingHelpers';
import { renderApp } from '@/jest/renderApp';
import { pressButton } from '@/jest/userActions';

/** The phone dies 20 s into its first recording, before any of its files has a backup. */
async function launchAfterPowerLoss() {
  const { phone, account } = await createSignedInPhone();
  const workspace = await launchWorkspace(phone);
  phone.device.isOnline.setValue(false);
  await recordAudio(phone, workspace, { durationSec: 20 });
  losePower(phone, workspace);
  phone.device.isOnline.setValue(true);
  await renderApp(phone);
  return account;
}

test('Jobs says that the last changes may be missing', async () => {
  await launchAfterPowerLoss();

  expect(await screen.findByText('Your last changes may be missing')).toBeOnTheScreen();
});

test('the audio can be saved as a new job', async () => {
  const account = await launchAfterPowerLoss();

  await pressButton('Choose what to do');
  await pressButton('Save as a new job');

  await waitFor(() =>
    expect(account.list('job')).toMatchObject([{ recording: { durationSec: 20 } }]),
  );
});

test('offline, a damaged scope waits for a connection instead of showing as empty', async () => {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account);
  seedItem(account, job.id);
  await (await launchWorkspace(phone)).sessionStore.getState().suspendSession();
  damageFile(phone, `documents/${job.id}.json`);
  phone.device.isOnline.setValue(false);
  await renderApp(phone);

  await pressButton(/418 Alder Lane/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
