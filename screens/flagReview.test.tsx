import { screen, waitFor } from '@testing-library/react-native';

import {
  COUNTERS,
  openScope,
  queryButton,
  RECORDED_JOB,
  TEMPLATE_TASKS,
  WALLS,
} from '@/jest/scopeHelpers';
import { pressButton, pressControl } from '@/jest/userActions';

test('two taps remove every assumed template task', async () => {
  const { listItems } = await openScope([WALLS, ...TEMPLATE_TASKS]);

  await pressButton('2 open flags');
  await pressButton('Remove all');

  await waitFor(() => expect(listItems()).toMatchObject([WALLS]));
});

test('a decision applies only to the selected tasks', async () => {
  const { listItems } = await openScope(TEMPLATE_TASKS);

  await pressButton('2 open flags');
  await pressControl('Install backsplash', 'checkbox');
  await pressButton(/^Not included$/);
  await pressButton('Keep');

  await waitFor(() =>
    expect(listItems()).toMatchObject([
      { flag: 'none', isExcluded: true },
      { flag: 'none', isExcluded: false },
    ]),
  );
});

test('the last decision confirms that a flagged exclusion is not included', async () => {
  await openScope([WALLS, { ...COUNTERS, isExcluded: true }]);

  await pressButton('1 open flag');

  const decisions = screen.getAllByRole('button', { name: /^(Remove|Include|Not included)$/ });
  expect(decisions.at(-1)).toHaveTextContent('Not included');
});

test('approving withdraws the Undo of the last decision', async () => {
  await openScope([WALLS, ...TEMPLATE_TASKS]);
  await pressButton('2 open flags');
  await pressButton('Remove all');

  await pressButton('Approve');

  expect(queryButton('Undo')).toBeNull();
});

test('Undo returns to the flag that was just removed', async () => {
  await openScope([COUNTERS, ...TEMPLATE_TASKS], RECORDED_JOB);
  await pressButton('3 open flags');
  await pressButton(/^Remove$/);

  await pressButton('Undo');

  expect(screen.getByText('“We want new counters.”')).toBeOnTheScreen();
});

test('the spoken words play from their start', async () => {
  const { phone } = await openScope([COUNTERS], RECORDED_JOB);

  await pressButton('1 open flag');
  await pressButton('Play what was said');

  await screen.findByRole('button', { name: 'Pause', busy: false });
  expect(phone.device.playback.player).toMatchObject({ positionSec: 4, isPlaying: true });
});

test('the review carries on after a flag is resolved in the Item Editor', async () => {
  await openScope([COUNTERS, ...TEMPLATE_TASKS]);
  await pressButton('3 open flags');

  await pressButton(/^Edit$/);
  await pressButton('Resolve flag');

  expect(await screen.findByText('2 assumed tasks')).toBeOnTheScreen();
});
