import { launchWorkspace } from '@/jest/launchWorkspace';
import { launchRecordingService, recordAudio, recordWalkthrough } from '@/jest/recordingHelpers';
import { flushPromises } from '@/jest/timers';

const MINUTE_SEC = 60;

describe('the time limit', () => {
  test('there is no warning before 85 minutes', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 85 * MINUTE_SEC - 1 });
    expect(microphone.notification).toBeNull();
  });

  test('the warning comes at 85 recorded minutes, counted across pauses', async () => {
    const { phone, workspace, controller, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 80 * MINUTE_SEC });
    await controller.pause();
    await recordAudio(phone, workspace, { jobId, durationSec: 5 * MINUTE_SEC });
    expect(microphone.notification?.title).toBe('Recording stops in 5 minutes');
  });

  test('recording stops at 90 minutes, counted across pauses, and is uploaded', async () => {
    const { phone, account, workspace, controller, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 50 * MINUTE_SEC });
    await controller.pause();
    await recordAudio(phone, workspace, { jobId, durationSec: 50 * MINUTE_SEC });
    await flushPromises();
    expect(account.getJob(jobId).recording?.durationSec).toBe(90 * MINUTE_SEC);
    expect(microphone.notification?.title).toBe('Recording stopped at 90 minutes');
  });

  test('resuming a recording that was killed at the limit finishes it', async () => {
    const { phone, account, workspace, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 90 * MINUTE_SEC - 1 });
    microphone.killProcess();
    await (await launchWorkspace(phone)).recording.controller.start({ jobId });
    await flushPromises();
    expect(microphone.isCapturing).toBe(false);
    expect(account.getJob(jobId).status).toBe('review');
  });
});

describe('the scheduled warning', () => {
  test('is due 10 s after 85 recorded minutes, counted across pauses', async () => {
    const { phone, workspace, controller, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 80 * MINUTE_SEC });
    await controller.pause();
    await controller.start({ jobId });
    expect(microphone.scheduledNotification?.delayMs).toBe(310_000);
  });

  test('is cancelled once the app has warned', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace, { durationSec: 85 * MINUTE_SEC });
    expect(microphone.scheduledNotification).toBeNull();
  });

  test('is not scheduled by a resume after 85 minutes', async () => {
    const { phone, workspace, controller, microphone } = await launchRecordingService();
    const jobId = await recordAudio(phone, workspace, { durationSec: 86 * MINUTE_SEC });
    await controller.pause();
    await controller.start({ jobId });
    expect(microphone.scheduledNotification).toBeNull();
  });

  test('is cancelled by Pause', async () => {
    const { phone, workspace, controller, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace);
    await controller.pause();
    expect(microphone.scheduledNotification).toBeNull();
  });

  test('is cancelled by Stop', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordWalkthrough(phone, workspace);
    expect(microphone.scheduledNotification).toBeNull();
  });

  test('is cancelled by a call', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace);
    microphone.endCapture('interrupted');
    await flushPromises();
    expect(microphone.scheduledNotification).toBeNull();
  });

  test('is cancelled at the launch after a kill', async () => {
    const { phone, workspace, microphone } = await launchRecordingService();
    await recordAudio(phone, workspace);
    microphone.killProcess();
    await launchWorkspace(phone);
    expect(microphone.scheduledNotification).toBeNull();
  });
});
