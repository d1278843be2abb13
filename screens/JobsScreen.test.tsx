import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone, type SignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { recordAudio } from '@/jest/recordingHelpers';
import { renderApp } from '@/jest/renderApp';
import { pressButton } from '@/jest/userActions';

let phone: SignedInPhone['phone'];
let account: SignedInPhone['account'];

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
});

async function searchJobs(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search jobs'), query);
}

describe('before the first sync', () => {
  test('shows placeholders while loading', async () => {
    phone.network.interceptOnce(/changes/, () => new Promise(() => undefined));
    await renderApp(phone);
    expect(await screen.findByLabelText('Loading jobs')).toBeOnTheScreen();
  });

  test('offline, does not claim that the account has no jobs', async () => {
    phone.device.isOnline.setValue(false);
    await renderApp(phone);
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Record your first walkthrough')).toBeNull();
  });

  test('"Try again" loads the jobs after a failure', async () => {
    seedJob(account);
    phone.network.interceptor = async () => ({ status: 503 });
    await renderApp(phone);
    await screen.findByText('Couldn’t load your jobs');
    phone.network.interceptor = null;
    await pressButton('Try again');
    expect(await screen.findByText('Dana Ortiz')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('invites the first recording when it is empty', async () => {
    await renderApp(phone);
    expect(await screen.findByText('Record your first walkthrough')).toBeOnTheScreen();
  });

  test('shows no limit on the Unlimited plan', async () => {
    Object.assign(account, { planId: 'unlimited', monthJobCount: 41 });
    await renderApp(phone);
    expect(await screen.findByText('41 jobs this month')).toBeOnTheScreen();
  });

  test('shows the open flags of a job', async () => {
    seedItem(account, seedJob(account).id, { flag: 'unclear' });
    await renderApp(phone);
    expect(await screen.findByText('1 open flag')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    seedJob(account);
    seedJob(account, { customerName: 'Tom Becker', status: 'approved' });
    await renderApp(phone);
    fireEvent.press(await screen.findByRole('radio', { name: /Approved/ }));
    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Ortiz')).toBeNull();
  });

  test('offers no filters while every job has the same status', async () => {
    seedJob(account);
    await renderApp(phone);
    await screen.findByText('Dana Ortiz');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a pull brings a job made on another phone', async () => {
    seedJob(account);
    await renderApp(phone);
    await screen.findByText('Dana Ortiz');
    seedJob(account, { customerName: 'Tom Becker' });
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });
});

describe('audio on this phone', () => {
  async function recordAndReturnToJobs() {
    await renderApp(phone);
    await pressButton('Record now');
    await act(async () => phone.device.recording.captureAudio(30));
    await pressButton('Back');
  }

  test('the card of an unfinished recording shows how much is saved', async () => {
    await recordAudio(phone, await launchWorkspace(phone), { durationSec: 75 });
    phone.device.recording.killProcess();
    await renderApp(phone);
    expect(await screen.findByText('01:15 saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Not recorded')).toBeNull();
  });

  test('the card of a refused recording opens its reason', async () => {
    const body = { code: 'invalid_audio', message: 'The recording is empty.' };
    phone.network.interceptOnce(/POST .*\/recording$/, async () => ({ status: 422, body }));
    await recordAndReturnToJobs();
    await act(async () => phone.device.recording.endCapture('stopped'));
    await pressButton(/Not uploaded/);
    expect(await screen.findByText('The recording wasn’t accepted')).toBeOnTheScreen();
  });

  test('the main action opens a running recording, also at the monthly limit', async () => {
    account.monthJobCount = 2;
    await recordAndReturnToJobs();
    await screen.findByText('3 of 3 jobs this month');
    await pressButton('Open recording');
    expect(screen.getByRole('timer')).toHaveTextContent('00:30');
  });

  test('an error while rendering the list does not stop a running recording', async () => {
    await recordAndReturnToJobs();
    // React logs the error that the boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    seedJob(account, { createdAt: 'invalid' });
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    await screen.findByText('Something went wrong');
    logError.mockRestore();
    expect(phone.device.recording.isCapturing).toBe(true);
  });
});

describe('search', () => {
  test('finds a customer offline', async () => {
    seedJob(account);
    seedJob(account, { customerName: 'José Peña' });
    await renderApp(phone);
    await screen.findByText('Dana Ortiz');
    act(() => phone.device.isOnline.setValue(false));
    await searchJobs('pena');
    expect(await screen.findByText('José Peña')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Ortiz')).toBeNull();
  });

  test('shows a transcript line with its time', async () => {
    const jobId = seedJob(account).id;
    const segments = [{ startSec: 72, endSec: 75, speaker: null, text: 'The skylight leaks.' }];
    account.save('transcript', jobId, { jobId, language: 'en', segments, updatedAt: account.now });
    await renderApp(phone);
    await searchJobs('skylight');
    expect(await screen.findByLabelText('Said at 01:12: The skylight leaks.')).toBeOnTheScreen();
  });

  test('"Retry" repeats a failed search', async () => {
    seedItem(account, seedJob(account).id);
    await renderApp(phone);
    phone.network.loseNextReply(/search/);
    await searchJobs('walls');
    await pressButton('Retry');
    expect(await screen.findByLabelText('Item: Paint walls')).toBeOnTheScreen();
  });
});

describe('the job menu', () => {
  beforeEach(async () => {
    seedJob(account);
    await renderApp(phone);
    await pressButton('Options for Dana Ortiz');
  });

  test('edited details show in the list', async () => {
    await pressButton('Edit details');
    fireEvent.changeText(screen.getByLabelText('Site address'), '9 Birch Court');
    await pressButton('Save');
    expect(await screen.findByText('9 Birch Court')).toBeOnTheScreen();
  });

  test('closing edited details asks before discarding them', async () => {
    await pressButton('Edit details');
    fireEvent.changeText(screen.getByLabelText('Site address'), '9 Birch Court');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Site address')).toHaveDisplayValue('9 Birch Court');
  });

  test('a cancelled delete keeps the job', async () => {
    await pressButton('Delete job');
    await pressButton('Cancel');
    expect(screen.getByText('Dana Ortiz')).toBeOnTheScreen();
  });

  test('a confirmed delete reaches the server', async () => {
    await pressButton('Delete job');
    await pressButton('Delete');
    await waitFor(() => expect(account.list('job')).toEqual([]));
  });
});

describe('starting a job', () => {
  async function fillNewJob() {
    await renderApp(phone);
    await pressButton('New job');
    fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Tom Becker');
  }

  test('"Record now" opens Plans at the monthly limit', async () => {
    account.monthJobCount = 3;
    await renderApp(phone);
    await screen.findByText('3 of 3 jobs this month');
    await pressButton('Record now');
    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('requires a customer name', async () => {
    await renderApp(phone);
    await pressButton('New job');
    await pressButton('Start');
    expect(await screen.findByText('Customer name required')).toBeOnTheScreen();
  });

  test('a double tap on Start creates one job', async () => {
    await fillNewJob();
    const startButton = screen.getByRole('button', { name: 'Start' });
    await act(async () => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });
    await waitFor(() =>
      expect(account.list('job')).toMatchObject([{ customerName: 'Tom Becker' }]),
    );
  });

  test('"Write scope myself" starts from the tasks of the job type', async () => {
    const template = account.list('template').find(({ name }) => name === 'Flooring');
    await fillNewJob();
    await pressButton('Job type, No template');
    fireEvent.press(screen.getByRole('radio', { name: /Flooring/ }));
    await pressButton('Write scope myself');
    await waitFor(() => expect(account.list('item')).toMatchObject(template!.tasks));
  });

  test('going back asks before discarding typed text', async () => {
    await fillNewJob();
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
