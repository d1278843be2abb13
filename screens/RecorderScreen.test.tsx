import { act, screen, waitFor } from '@testing-library/react-native';

import type { MemoryAccount } from '@/dev/memoryApi/memoryAccount';
import { getStoredAudio } from '@/dev/memoryApi/routes/recordingRoutes';
import { seedJob } from '@/dev/testing/factories';
import type { FakePhone } from '@/dev/testing/fakePhone';
import { SILENCE } from '@/dev/testing/fakeRecordingDevice';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { recordAudio } from '@/jest/recordingHelpers';
import { renderApp } from '@/jest/renderApp';
import { pressButton } from '@/jest/userActions';
import type { Job } from '@/types/records';

const UPLOAD_PATTERN = /POST .*\/recording$/;
const STORED_RECORDING = { id: 'stored', durationSec: 60, sizeBytes: 60 };

let phone: FakePhone;
let account: MemoryAccount;

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
});

async function captureAudio(durationSec: number, sound?: string): Promise<void> {
  await act(async () => phone.device.recording.captureAudio(durationSec, sound));
}

async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => phone.device.isOnline.setValue(isOnline));
}

async function openJob(fields: Partial<Job> = { status: 'draft_recording' }): Promise<string> {
  const { id } = seedJob(account, fields);
  await renderApp(phone);
  await pressButton(/Dana Ortiz/);
  return id;
}

async function recordAndStop(durationSec: number, sound?: string): Promise<void> {
  await pressButton('Record');
  await captureAudio(durationSec, sound);
  await pressButton('Stop');
}

const findScopeReview = () => screen.findByRole('button', { name: /^Approve/ });

describe('Recorder', () => {
  test('Record now starts with one tap and reminds the contractor to tell everyone', async () => {
    await renderApp(phone);
    await pressButton('Record now');
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
    expect(screen.getByText('Tell everyone that you’re recording.')).toBeOnTheScreen();
  });

  test('Record now uploads only after the details sheet is skipped', async () => {
    await renderApp(phone);
    await pressButton('Record now');
    await captureAudio(30);
    await pressButton('Stop');
    await screen.findByText('Who is this job for?');
    expect(account.list('job')).toMatchObject([{ recording: null }]);
    await pressButton('Skip');
    expect(await findScopeReview()).toBeOnTheScreen();
  });

  test('the details sheet opens with the customer name focused', async () => {
    await renderApp(phone);
    await pressButton('Record now');
    await captureAudio(30);
    await pressButton('Stop');
    expect(await screen.findByLabelText('Customer name')).toHaveProp('autoFocus', true);
  });

  test('the job card says that its recording is running', async () => {
    await openJob();
    await pressButton('Record');
    await captureAudio(5);
    await pressButton('Back');
    expect(await screen.findByText('Recording now')).toBeOnTheScreen();
  });

  test.each([
    ['Allow the microphone', { microphone: false, notifications: false }],
    ['Allow notifications', { microphone: true, notifications: false }],
  ])('"%s" opens the settings and creates no job', async (title, permissions) => {
    phone.device.recording.permissions = permissions;
    await renderApp(phone);
    await pressButton('Record now');
    await screen.findByRole('heading', { name: title });
    await pressButton('Open settings');
    expect(phone.device.recording.settingsOpenCount).toBe(1);
    expect(account.list('job')).toEqual([]);
  });

  test('low storage warns before recording, and can be overridden', async () => {
    phone.device.recording.freeBytes = 50_000_000;
    await openJob();
    await pressButton('Record');
    expect(phone.device.recording.isCapturing).toBe(false);
    await pressButton('Record anyway');
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  test('the timer shows 01:30 after 60 s, a call, Resume and 30 s', async () => {
    await openJob();
    await pressButton('Record');
    await captureAudio(60);
    await act(async () => phone.device.recording.endCapture('interrupted'));
    await screen.findByText('Paused by a call or another app');
    await pressButton('Resume');
    await captureAudio(30);
    expect(screen.getByRole('timer')).toHaveTextContent('01:30');
  });

  test('warns at 85 minutes', async () => {
    await openJob();
    await pressButton('Record');
    await captureAudio(85 * 60);
    expect(screen.getByText('5 minutes left')).toBeOnTheScreen();
  });

  test('a zero-byte file shows an error', async () => {
    await openJob();
    await recordAndStop(0);
    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was recorded/);
  });

  test('going back keeps recording, and Jobs leads back to it', async () => {
    await openJob();
    await pressButton('Record');
    await pressButton('Back');
    await captureAudio(75);
    await pressButton('Recording in progress, 01:15');
    expect(screen.getByRole('timer')).toHaveTextContent('01:15');
  });

  test('a second job cannot be recorded at the same time', async () => {
    seedJob(account, { status: 'draft_recording', customerName: 'Priya Nair' });
    await openJob();
    await pressButton('Record');
    await pressButton('Back');
    await pressButton(/Priya Nair/);
    expect(screen.getByText('Another job is being recorded')).toBeOnTheScreen();
  });

  test('Discard deletes the audio only after a confirmation', async () => {
    await openJob();
    await pressButton('Record');
    await captureAudio(10);
    await pressButton('Discard');
    expect(phone.device.recording.audioPaths).toHaveLength(1);
    await pressButton('Discard audio');
    expect(phone.device.recording.audioPaths).toEqual([]);
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  test('the launch after a kill at minute 20 offers the recording', async () => {
    await recordAudio(phone, await launchWorkspace(phone), { durationSec: 20 * 60 });
    phone.device.recording.killProcess();
    await renderApp(phone);
    await pressButton('Resume or finish');
    expect(screen.getByText('Your recording was recovered')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });
});

describe('Processing', () => {
  test('2 minutes recorded offline show as queued, then open for review untouched', async () => {
    const jobId = await openJob();
    await setOnline(false);
    await recordAndStop(120);
    await screen.findByText('Queued – will process when online');
    await setOnline(true);
    await findScopeReview();
    expect(getStoredAudio(account, jobId)).toHaveLength(120);
  });

  test('shows the progress of the upload', async () => {
    await openJob();
    phone.network.interceptOnce(UPLOAD_PATTERN, () => new Promise(() => undefined));
    await recordAndStop(30);
    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  test('shows the progress of transcription', async () => {
    await openJob({ status: 'transcribing', progressPct: 42, recording: STORED_RECORDING });
    expect(screen.getByRole('progressbar', { name: 'Transcribing' })).toHaveAccessibilityValue({
      now: 42,
    });
  });

  test('Retry repeats a failed upload without the delay', async () => {
    await openJob();
    phone.network.interceptOnce(UPLOAD_PATTERN, async () => ({ status: 503 }));
    await recordAndStop(30);
    await screen.findByText('The upload didn’t go through');
    await pressButton('Retry');
    expect(await findScopeReview()).toBeOnTheScreen();
  });

  test('refused audio shows the server’s reason', async () => {
    await openJob();
    const body = { code: 'invalid_audio', message: 'The recording is empty.' };
    phone.network.interceptOnce(UPLOAD_PATTERN, async () => ({ status: 422, body }));
    await recordAndStop(30);
    expect(
      await screen.findByText(/The recording is empty. It’s still on this phone/),
    ).toBeOnTheScreen();
  });

  test('silence fails with "No speech detected", and the job can be recorded again', async () => {
    await openJob();
    await recordAndStop(30, SILENCE);
    await screen.findByRole('heading', { name: 'No speech detected' });
    await pressButton('Record again');
    await recordAndStop(30);
    expect(await findScopeReview()).toBeOnTheScreen();
  });

  test.each([
    ['Retry', 2],
    ['Write scope myself', 0],
  ])('"%s" takes a failed job to review with %d items', async (label, itemCount) => {
    const failureReason = 'Draft could not be built';
    const jobId = await openJob({ status: 'failed', failureReason, recording: STORED_RECORDING });
    await screen.findByRole('heading', { name: failureReason });
    await pressButton(label);
    await waitFor(() => expect(account.getJob(jobId).status).toBe('review'));
    expect(account.listItems(jobId)).toHaveLength(itemCount);
  });

  test('a job over the plan’s limit is stored, and offers the plans', async () => {
    const jobId = await openJob({ status: 'draft_recording', isOverLimit: true });
    await recordAndStop(30);
    await screen.findByRole('heading', { name: 'Over your monthly limit' });
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(getStoredAudio(account, jobId)).toHaveLength(30);
  });

  test('audio whose job was deleted on another phone is saved as a new job', async () => {
    const jobId = await openJob();
    await setOnline(false);
    await recordAndStop(30);
    account.delete('job', jobId);
    await setOnline(true);
    await pressButton('Save as a new job');
    await findScopeReview();
    expect(account.list('job')).toMatchObject([{ customerName: 'Dana Ortiz', status: 'review' }]);
  });
});

describe('sync indicators', () => {
  test('Jobs counts the changes that wait while offline', async () => {
    await renderApp(phone);
    await setOnline(false);
    await pressButton('Record now');
    await pressButton('Back');
    expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });

  test('a rejected change shows its reason until it is dismissed', async () => {
    await renderApp(phone);
    const body = { code: 'invalid_input', message: 'The date is not valid.' };
    phone.network.interceptOnce(/PUT \/jobs/, async () => ({ status: 400, body }));
    await pressButton('Record now');
    await pressButton('Back');
    await screen.findByText(body.message);
    await pressButton('Dismiss');
    expect(screen.queryByText(body.message)).toBeNull();
  });
});
