import { getStoredAudio } from '@/dev/memoryApi/routes/recordingRoutes';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { damageFile, restartAfterPowerLoss } from '@/jest/powerLoss';
import { recordAudio, recordWalkthrough } from '@/jest/recordingHelpers';
import { flushPromises } from '@/jest/timers';

import { getDurationMs } from './localRecording';

/** The app is offline and has recorded for 20 minutes. The microphone is still open. */
async function recordTwentyMinutes() {
  const { phone, account } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  const workspace = await launchWorkspace(phone);
  const jobId = await recordAudio(phone, workspace, { durationSec: 1200 });
  jest.advanceTimersByTime(1_200_000);
  return { phone, account, workspace, jobId };
}

test('a power loss just after Stop keeps the whole walkthrough for its job', async () => {
  const { phone, account, workspace, jobId } = await recordTwentyMinutes();
  await workspace.recording.controller.finish(jobId);

  const { recording } = await restartAfterPowerLoss(phone, workspace);
  await recording.controller.finish(jobId);
  phone.device.isOnline.setValue(true);
  await flushPromises();

  expect(getStoredAudio(account, jobId)).toHaveLength(1200);
});

test('audio that the backup lists is not offered a second time', async () => {
  const { phone, workspace, jobId } = await recordTwentyMinutes();
  await workspace.recording.controller.pause();

  const { recording } = await restartAfterPowerLoss(phone, workspace);

  expect(recording.repository.recordings).toMatchObject([{ jobId, pauseReason: 'recovered' }]);
});

test('a chunk that was opened just before a power loss is offered as a new job', async () => {
  const { phone, workspace, jobId } = await recordTwentyMinutes();
  await workspace.recording.controller.pause();
  await recordAudio(phone, workspace, { jobId, durationSec: 15 });

  const { recording } = await restartAfterPowerLoss(phone, workspace);

  expect(recording.repository.recordings).toMatchObject([
    { status: 'unfinished', chunks: [{ durationMs: 1_200_000 }] },
    { status: 'orphaned', chunks: [{ durationMs: 15_000 }] },
  ]);
});

test('with no intact version of the record, the audio still becomes a job', async () => {
  const { phone, account } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  const workspace = await launchWorkspace(phone);
  await recordWalkthrough(phone, workspace, { durationSec: 25 });
  const { recording } = await restartAfterPowerLoss(phone, workspace);

  const jobId = recording.saveAsNewJob(recording.repository.recordings[0]);
  phone.device.isOnline.setValue(true);
  await flushPromises();

  expect(getStoredAudio(account, jobId)).toHaveLength(25);
});

test('audio that was found without a record is still offered at the next launch', async () => {
  const { phone } = await createSignedInPhone();
  const workspace = await launchWorkspace(phone);
  await recordAudio(phone, workspace, { durationSec: 25 });
  await restartAfterPowerLoss(phone, workspace);

  const { recording } = await launchWorkspace(phone);

  expect(recording.repository.recordings.map(getDurationMs)).toEqual([25_000]);
});

test('a recording whose job was lost with the outbox is offered as a new job', async () => {
  const { phone, workspace, jobId } = await recordTwentyMinutes();
  await workspace.recording.controller.finish(jobId);
  await workspace.sessionStore.getState().suspendSession();
  damageFile(phone, 'outbox.json');
  phone.device.isOnline.setValue(true);

  const { recording } = await launchWorkspace(phone);
  await flushPromises();

  expect(recording.repository.recordings).toMatchObject([
    {
      status: 'orphaned',
      failureReason: 'Its job no longer exists.',
      chunks: [{ durationMs: 1_200_000 }],
    },
  ]);
});

test('audio that another account left open is not offered after a power loss', async () => {
  const { phone, account, workspace } = await recordTwentyMinutes();
  jest.spyOn(phone.device.recording.files, 'move').mockRejectedValueOnce(new Error('I/O error.'));
  const { signOut, startSession } = workspace.sessionStore.getState();
  await signOut();
  const otherAccount = phone.api.createAccount('other@example.com', account.password);
  await startSession(phone.api.issueTokens(otherAccount));
  const otherWorkspace = workspace.sessionStore.getState().session.workspace;
  jest.advanceTimersByTime(60_000);
  await recordAudio(phone, otherWorkspace, { durationSec: 25 });

  const { recording } = await restartAfterPowerLoss(phone, otherWorkspace);

  expect(recording.repository.recordings.map(getDurationMs)).toEqual([25_000]);
});
