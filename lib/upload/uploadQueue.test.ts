import { getStoredAudio } from '@/dev/memoryApi/routes/recordingRoutes';
import { seedJob } from '@/dev/testing/factories';
import type { Interceptor } from '@/dev/testing/fakeNetwork';
import type { FakePhone } from '@/dev/testing/fakePhone';
import { SILENCE } from '@/dev/testing/fakeRecordingDevice';
import { addPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { launchRecordingService, recordWalkthrough } from '@/jest/recordingHelpers';
import { flushPromises } from '@/jest/timers';

const UPLOAD_PATTERN = /POST .*\/recording$/;

const failWithServerError: Interceptor = async () => ({ status: 503 });

const refuseAudio: Interceptor = async () => ({
  status: 422,
  body: { code: 'invalid_audio', message: 'The recording can’t be played.' },
});

/** Answers every upload with 503. Returns the list that receives the time of each attempt. */
function failEveryUpload(phone: FakePhone): number[] {
  const attemptTimesMs: number[] = [];
  phone.network.interceptor = async (request, forward) => {
    if (!request.url.pathname.endsWith('/recording')) return forward();
    attemptTimesMs.push(Date.now());
    return { status: 503 };
  };
  return attemptTimesMs;
}

describe('offline', () => {
  test('2 minutes recorded in airplane mode are queued, and reach review on reconnecting', async () => {
    const { phone, account, workspace } = await launchRecordingService();
    phone.device.isOnline.setValue(false);
    const jobId = await recordWalkthrough(phone, workspace, { durationSec: 120 });
    expect(workspace.replica.data.jobs[jobId]?.status).toBe('queued');

    phone.device.isOnline.setValue(true);
    await flushPromises();
    expect(workspace.replica.data.jobs[jobId]?.status).toBe('review');
    expect(getStoredAudio(account, jobId)).toHaveLength(120);
  });

  test('the job is still queued after a restart', async () => {
    const { phone, workspace } = await launchRecordingService();
    phone.device.isOnline.setValue(false);
    const jobId = await recordWalkthrough(phone, workspace);
    await workspace.sessionStore.getState().suspendSession();
    expect((await launchWorkspace(phone)).replica.data.jobs[jobId]?.status).toBe('queued');
  });

  test('another account on the same phone sees and uploads none of the audio', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    phone.device.isOnline.setValue(false);
    await recordWalkthrough(phone, workspace);
    const session = workspace.sessionStore.getState();
    await session.signOut();
    phone.device.isOnline.setValue(true);
    await session.startSession(phone.api.issueTokens(phone.api.createAccount('b@example.com', '')));
    const { recording } = await launchWorkspace(phone);
    await flushPromises();
    expect(recording.repository.recordings).toEqual([]);
    expect(phone.network.requestLog).not.toContainEqual(expect.stringMatching(UPLOAD_PATTERN));
    expect(microphone.audioPaths).toHaveLength(1);
  });
});

describe('retries', () => {
  test('come after 30 s, 2 min and then every 10 min', async () => {
    const { phone, workspace } = await launchRecordingService();
    const attemptTimesMs = failEveryUpload(phone);
    await recordWalkthrough(phone, workspace);
    await jest.advanceTimersByTimeAsync(25 * 60_000);
    const delaysMs = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - attemptTimesMs[index]!);
    expect(delaysMs).toEqual([30_000, 120_000, 600_000, 600_000]);
  });

  test.each(['isOnline', 'isForeground'] as const)(
    'come at once when %s turns true',
    async (signal) => {
      const { phone, account, workspace } = await launchRecordingService();
      phone.network.interceptOnce(UPLOAD_PATTERN, failWithServerError);
      const jobId = await recordWalkthrough(phone, workspace);
      await flushPromises();
      phone.device[signal].setValue(false);
      phone.device[signal].setValue(true);
      await flushPromises();
      expect(account.getJob(jobId).status).toBe('review');
    },
  );

  test('a lost reply leads to one set of items', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    phone.network.loseNextReply(UPLOAD_PATTERN);
    const jobId = await recordWalkthrough(phone, workspace);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(account.listItems(jobId)).toHaveLength(2);
    expect(microphone.audioPaths).toEqual([]);
  });

  test('a recording that fails does not block the next one', async () => {
    const { phone, account, workspace } = await launchRecordingService();
    phone.device.isOnline.setValue(false);
    await recordWalkthrough(phone, workspace);
    const secondJobId = await recordWalkthrough(phone, workspace);
    phone.network.interceptOnce(UPLOAD_PATTERN, failWithServerError);
    phone.device.isOnline.setValue(true);
    await flushPromises();
    expect(account.getJob(secondJobId).status).toBe('review');
  });
});

describe('local audio', () => {
  test('is deleted once the server has confirmed its checksum', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    await recordWalkthrough(phone, workspace);
    await flushPromises();
    expect(microphone.audioPaths).toEqual([]);
    expect(repository.recordings).toEqual([]);
  });

  test('is kept while the reply is missing', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    phone.network.loseNextReply(UPLOAD_PATTERN);
    await recordWalkthrough(phone, workspace);
    await flushPromises();
    expect(microphone.audioPaths).toHaveLength(1);
  });

  test('is kept and offered as a new job when the checksum differs', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    phone.network.interceptOnce(UPLOAD_PATTERN, async () => ({ status: 200, body: { md5: '0' } }));
    await recordWalkthrough(phone, workspace);
    await flushPromises();
    expect(microphone.audioPaths).toHaveLength(1);
    expect(repository.recordings).toMatchObject([{ status: 'orphaned' }]);
  });

  test('is kept with the reason when the server refuses it', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    phone.network.interceptOnce(UPLOAD_PATTERN, refuseAudio);
    await recordWalkthrough(phone, workspace);
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    expect(microphone.audioPaths).toHaveLength(1);
    expect(repository.recordings).toMatchObject([
      { status: 'refused', failureReason: 'The recording can’t be played.' },
    ]);
  });

  test('is removed when its job is deleted on this phone during the upload', async () => {
    const { phone, workspace, repository, microphone } = await launchRecordingService();
    phone.network.interceptOnce(UPLOAD_PATTERN, async (_request, forward) => {
      workspace.actions.deleteJob(repository.recordings[0]!.jobId);
      await workspace.sync.syncNow();
      return forward();
    });
    await recordWalkthrough(phone, workspace);
    await flushPromises();
    expect(microphone.audioPaths).toEqual([]);
    expect(repository.recordings).toEqual([]);
  });
});

describe('a job that changed on another phone', () => {
  async function recordOfflineForSharedJob() {
    const app = await launchRecordingService();
    const { id: jobId } = seedJob(app.account, { status: 'draft_recording' });
    await app.workspace.sync.syncNow();
    app.phone.device.isOnline.setValue(false);
    await recordWalkthrough(app.phone, app.workspace, { jobId, durationSec: 45 });
    return { ...app, jobId };
  }

  test('audio whose job was deleted becomes a new job for the same customer', async () => {
    const { phone, account, repository, saveAsNewJob, jobId } = await recordOfflineForSharedJob();
    account.delete('job', jobId);
    phone.device.isOnline.setValue(true);
    await flushPromises();
    expect(repository.recordings).toMatchObject([{ status: 'orphaned' }]);

    saveAsNewJob(repository.recordings[0]!);
    await flushPromises();
    expect(account.list('job')).toMatchObject([
      { customerName: 'Dana Ortiz', status: 'review', recording: { durationSec: 45 } },
    ]);
  });

  test('audio whose job was recorded elsewhere is kept beside the other recording', async () => {
    const { phone, account, repository, jobId } = await recordOfflineForSharedJob();
    const otherPhone = await addPhone(phone.api, account);
    await recordWalkthrough(otherPhone, await launchWorkspace(otherPhone), {
      jobId,
      durationSec: 9,
    });
    await flushPromises();
    phone.device.isOnline.setValue(true);
    await flushPromises();
    expect(repository.recordings).toMatchObject([{ status: 'orphaned' }]);
    expect(getStoredAudio(account, jobId)).toHaveLength(9);
  });

  test('a double tap saves the audio as one new job', async () => {
    const { phone, account, repository, saveAsNewJob, jobId } = await recordOfflineForSharedJob();
    account.delete('job', jobId);
    phone.device.isOnline.setValue(true);
    await flushPromises();
    const orphanedRecording = repository.recordings[0]!;
    saveAsNewJob(orphanedRecording);
    saveAsNewJob(orphanedRecording);
    await flushPromises();
    expect(account.list('job')).toHaveLength(1);
  });
});

describe('a held job', () => {
  test('is not uploaded until it is released', async () => {
    const { phone, account, workspace, uploads } = await launchRecordingService();
    const jobId = workspace.actions.createJob()!;
    const releaseJob = uploads.holdJob(jobId);
    await recordWalkthrough(phone, workspace, { jobId });
    await flushPromises();
    expect(account.getJob(jobId).recording).toBeNull();
    releaseJob();
    await flushPromises();
    expect(account.getJob(jobId).status).toBe('review');
  });

  test('is uploaded at the next launch if the app dies first', async () => {
    const { phone, account, workspace, uploads } = await launchRecordingService();
    const jobId = workspace.actions.createJob()!;
    uploads.holdJob(jobId);
    await recordWalkthrough(phone, workspace, { jobId });
    await launchWorkspace(phone);
    await flushPromises();
    expect(account.getJob(jobId).status).toBe('review');
  });
});

test('a failed job takes a new recording', async () => {
  const { phone, account, workspace } = await launchRecordingService();
  const jobId = await recordWalkthrough(phone, workspace, { sound: SILENCE });
  await flushPromises();
  await recordWalkthrough(phone, workspace, { jobId });
  await flushPromises();
  expect(account.getJob(jobId).status).toBe('review');
});
