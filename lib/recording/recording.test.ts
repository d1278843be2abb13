import { getStoredAudio } from '@/dev/memoryApi/routes/recordingRoutes';
import { seedJob } from '@/dev/testing/factories';
import { SILENCE, SPEECH } from '@/dev/testing/fakeRecordingDevice';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { launchRecordingService, recordAudio, recordWalkthrough } from '@/jest/recordingHelpers';
import { flushPromises } from '@/jest/timers';

import { getDurationMs } from './localRecording';

const MINUTE_SEC = 60;

describe('starting', () => {
  test('recording without a job creates one', async () => {
    const { workspace, controller, microphone } = await launchRecordingService();
    const { jobId } = await controller.start();
    expect(Object.keys(workspace.replica.data.jobs)).toEqual([jobId]);
    expect(microphone.isCapturing).toBe(true);
  });

  test('a double tap starts one recording for one job', async () => {
    const { workspace, controller } = await launchRecordingService();
    const [first, second] = await Promise.all([controller.start(), controller.start()]);
    expect(second.jobId).toBe(first.jobId);
    expect(Object.keys(workspace.replica.data.jobs)).toHaveLength(1);
  });

  test.each([
    ['microphoneDenied', { permissions: { microphone: false, notifications: true } }],
    ['notificationsDenied', { permissions: { microphone: true, notifications: false } }],
    ['microphoneUnavailable', { isMicrophoneBusy: true }],
    ['lowStorage', { freeBytes: 50_000_000 }],
    ['noStorage', { freeBytes: 1_000_000 }],
  ])('%s creates no job', async (problem, deviceState) => {
    const { workspace, controller, microphone } = await launchRecordingService();
    Object.assign(microphone, deviceState);
    expect(await controller.start()).toEqual({ jobId: undefined, problem });
    expect(workspace.replica.data.jobs).toEqual({});
  });

  test('a phone that needs no notification permission records without it', async () => {
    const { controller, microphone } = await launchRecordingService();
    microphone.requiresNotifications = false;
    microphone.permissions = { microphone: true, notifications: false };
    await controller.start();
    expect(microphone.isCapturing).toBe(true);
  });

  test('low storage can be overridden', async () => {
    const { controller, microphone } = await launchRecordingService();
    microphone.freeBytes = 50_000_000;
    await controller.start({ ignoresLowStorage: true });
    expect(microphone.isCapturing).toBe(true);
  });

  test('recording does not start when the chunk’s path cannot be stored', async () => {
    const { phone, workspace, controller, microphone } = await launchRecordingService();
    const jobId = workspace.actions.createJob() ?? undefined;
    phone.device.textFiles.isFull = true;
    expect((await controller.start({ jobId })).problem).toBe('noStorage');
    expect(microphone.isCapturing).toBe(false);
    expect(microphone.audioPaths).toEqual([]);
  });
});

describe('interruptions', () => {
  test('a call pauses the recording and notifies the contractor', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace);
    microphone.endCapture('interrupted');
    await flushPromises();
    expect(repository.recordings).toMatchObject([
      { status: 'unfinished', pauseReason: 'interrupted' },
    ]);
    expect(microphone.notification?.title).toBe('Recording paused');
  });

  test('60 s, a call and 30 s upload as 90 s in the order spoken', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 60 });
    microphone.endCapture('interrupted');
    await recordWalkthrough(phone, workspace, { jobId, durationSec: 30, sound: SILENCE });
    await flushPromises();
    expect(getStoredAudio(account, jobId)).toBe(SPEECH.repeat(60) + SILENCE.repeat(30));
  });

  test('the Stop button of the system notification finishes the recording', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace);
    microphone.endCapture('stopped');
    await flushPromises();
    expect(account.getJob(jobId).status).toBe('review');
  });

  test('a recorder that fails on a full disk keeps its audio for the next launch', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 45 });
    await flushPromises();
    phone.device.textFiles.isFull = true;
    microphone.endCapture('failed');
    await flushPromises();
    await workspace.sessionStore.getState().suspendSession();
    phone.device.textFiles.isFull = false;
    const { recording } = await launchWorkspace(phone);
    expect(recording.repository.recordings.map(getDurationMs)).toEqual([45_000]);
  });

  test('a chunk that could not be moved is included when the recording is finished', async () => {
    const { phone, account, workspace, controller, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 45 });
    jest.spyOn(microphone.files, 'move').mockRejectedValueOnce(new Error('I/O error'));
    await controller.pause();
    await controller.finish(jobId);
    await flushPromises();
    expect(getStoredAudio(account, jobId)).toHaveLength(45);
  });
});

describe('a zero-byte file', () => {
  test('queues nothing and keeps the earlier chunks', async () => {
    const { phone, workspace, controller, repository } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 60 });
    await controller.pause();
    await recordWalkthrough(phone, workspace, { jobId, durationSec: 0 });
    expect(repository.recordings).toMatchObject([
      { status: 'unfinished', pauseReason: 'emptyChunk', chunks: [{ durationMs: 60_000 }] },
    ]);
    expect(workspace.replica.data.jobs[jobId]?.status).toBe('draft_recording');
  });

  test('does not prevent finishing with the earlier chunks', async () => {
    const { phone, account, workspace, controller } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 60 });
    await controller.pause();
    await recordWalkthrough(phone, workspace, { jobId, durationSec: 0 });
    await controller.finish(jobId);
    await flushPromises();
    expect(getStoredAudio(account, jobId)).toHaveLength(60);
  });

  test('is not offered for recovery', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 0 });
    microphone.killProcess();
    expect((await launchWorkspace(phone)).recording.repository.recordings).toEqual([]);
  });
});

describe('recovery', () => {
  test('a recording killed at minute 20 is offered in full at the next launch', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 20 * MINUTE_SEC });
    microphone.killProcess();
    const { recording } = await launchWorkspace(phone);
    expect(recording.repository.recordings).toMatchObject([
      { jobId, pauseReason: 'recovered', chunks: [{ durationMs: 1_200_000 }] },
    ]);
  });

  test('a recovered recording that is resumed uploads both parts', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 20 });
    microphone.killProcess();
    await recordWalkthrough(phone, await launchWorkspace(phone), { jobId, durationSec: 10 });
    await flushPromises();
    expect(getStoredAudio(account, jobId)).toHaveLength(30);
  });
});

describe('the end of a session', () => {
  test('signing out closes the microphone and keeps the audio for the next sign-in', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 40 });
    await workspace.sessionStore.getState().signOut();
    expect(microphone.isCapturing).toBe(false);
    await workspace.sessionStore.getState().startSession(phone.api.issueTokens(account));
    const { recording } = await launchWorkspace(phone);
    expect(recording.repository.recordings.map(getDurationMs)).toEqual([40_000]);
  });

  test('an expired session pauses the recording and notifies the contractor', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 40 });
    phone.api.sessions.clear();
    await jest.advanceTimersByTimeAsync(20 * 60_000);
    expect(repository.recordings).toMatchObject([{ chunks: [{ durationMs: 40_000 }] }]);
    expect(microphone.notification?.title).toBe('Recording paused');
  });

  test('deleting the account while recording leaves no file', async () => {
    const { phone, account, workspace } = await launchRecordingService();
    await recordAudio(phone, workspace);
    await workspace.sessionStore.getState().deleteAccount(account.password);
    await flushPromises();
    expect([...phone.device.textFiles.files.keys()]).toEqual([]);
  });
});

describe('deleting the job on this phone', () => {
  test('stops its recording and removes the audio', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    workspace.actions.deleteJob(await recordAudio(phone, workspace));
    await flushPromises();
    expect(microphone.isCapturing).toBe(false);
    expect(microphone.audioPaths).toEqual([]);
    expect(repository.recordings).toEqual([]);
  });

  test('leaves another job’s recording running', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    const otherJob = seedJob(account);
    await workspace.sync.syncNow();
    await recordAudio(phone, workspace);
    workspace.actions.deleteJob(otherJob.id);
    await flushPromises();
    expect(microphone.isCapturing).toBe(true);
  });
});
