import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  COUNTERS,
  getButton,
  openScope,
  openScopeDuringFirstSync,
  queryButton,
  RECORDED_JOB,
  WALLS,
} from '@/jest/scopeHelpers';
import { enterText, pressButton, pressControl } from '@/jest/userActions';

test('the line that is playing is selected', async () => {
  const { phone } = await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');
  await pressButton(/^00:04, /);
  await screen.findByRole('button', { name: 'Pause', busy: false });

  act(() => phone.device.playback.player?.advanceTo(73));

  expect(getButton(/^01:12, /)).toBeSelected();
});

test('the speed button speeds the audio up', async () => {
  const { phone } = await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');
  await pressButton(/^Play$/);
  await screen.findByRole('button', { name: 'Pause', busy: false });

  await pressButton('Speed, 1×');

  expect(phone.device.playback.player?.speed).toBe(1.25);
});

test('search lists only the matching lines', async () => {
  await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');

  await enterText('Search transcript', 'PANTRY');

  expect(getButton(/^01:12, /)).toBeOnTheScreen();
  expect(queryButton(/^00:04, /)).toBeNull();
});

test('a line links to the item that came from it', async () => {
  await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');

  await pressButton('Unclear: Install counters');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Install counters');
});

test('a possibly missed line stops counting once it becomes an item', async () => {
  await openScope([COUNTERS], RECORDED_JOB);

  await pressButton('1 possibly missed');
  await pressButton('Add item from 01:12');
  await pressButton('Save');

  expect(screen.getByText('No missed lines found')).toBeOnTheScreen();
});

test('offline, the player says that audio needs a connection', async () => {
  const { phone } = await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');

  await act(async () => phone.device.isOnline.setValue(false));

  expect(screen.getByText('Audio needs a connection.')).toBeOnTheScreen();
});

test('leaving the screen frees the player', async () => {
  const { phone } = await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');
  await pressButton(/^Play$/);
  await screen.findByRole('button', { name: 'Pause', busy: false });

  await pressButton('Back');

  expect(phone.device.playback.player?.isReleased).toBe(true);
});

test('a scope that was written by hand has no transcript', async () => {
  await openScope([WALLS]);

  await pressControl('Transcript', 'tab');

  expect(screen.getByText('This scope was written without a recording.')).toBeOnTheScreen();
});

test('a search without matches hides every line', async () => {
  await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');

  await enterText('Search transcript', 'skylight');

  expect(screen.getByText('No matching lines')).toBeOnTheScreen();
  expect(queryButton(/^\d\d:\d\d, /)).toBeNull();
});

test('correcting a search without matches lists the lines again', async () => {
  await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');
  await enterText('Search transcript', 'pantyr');

  await enterText('Search transcript', 'pantry');

  expect(getButton(/^01:12, /)).toBeOnTheScreen();
});

test('playing a line closes the keyboard, which covers the player', async () => {
  await openScope([COUNTERS], RECORDED_JOB);
  await pressControl('Transcript', 'tab');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(/^01:12, /);

  await screen.findByRole('button', { name: 'Pause', busy: false });
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a transcript whose first sync is cut off says that there is no connection', async () => {
  await openScopeDuringFirstSync();

  await pressControl('Transcript', 'tab');

  expect(screen.getByText(/^Your transcript will load/)).toBeOnTheScreen();
});
