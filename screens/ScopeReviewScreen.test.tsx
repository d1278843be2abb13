import { act, screen, waitFor } from '@testing-library/react-native';

import { seedItem, seedJob, seedRate } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { enterText, pressButton, pressControl } from '@/jest/userActions';
import type { Job, ScopeItem } from '@/types/records';
import { computeScopeHash } from '@/utils/scopeHash';

// The preset ends native animations on a timer, which would update the screen outside `act`.
jest.useFakeTimers();

const SEGMENTS = [
  { startSec: 4, endSec: 9, speaker: null, text: 'We want new counters.' },
  { startSec: 72, endSec: 76, speaker: null, text: 'The pantry door sticks.' },
];
const RECORDED_JOB = {
  recording: { id: 'recording', durationSec: 90, sizeBytes: 1000 },
  possiblyMissedSegmentIndexes: [1],
};
const WALLS = { description: 'Paint walls' };
const COUNTERS = {
  description: 'Install counters',
  flag: 'unclear',
  flagReason: 'Which material?',
  sourceSegmentIdx: 0,
} as const;
const TEMPLATE_TASKS = ['Install backsplash', 'Install cabinets'].map((description) => ({
  description,
  flag: 'assumed' as const,
  flagReason: 'From the template.',
}));

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

async function seedScope(items: Partial<ScopeItem>[], jobFields: Partial<Job> = {}) {
  const { phone, account } = await createSignedInPhone();
  const { id: jobId, recording, updatedAt } = seedJob(account, jobFields);
  for (const item of items) seedItem(account, jobId, item);
  if (recording) {
    account.save('transcript', jobId, { jobId, language: 'en', segments: SEGMENTS, updatedAt });
  }
  async function open() {
    await renderApp(phone);
    await pressButton(/418 Alder Lane/);
  }
  return { phone, account, jobId, open, listItems: () => account.listItems(jobId) };
}

async function openScope(items: Partial<ScopeItem>[], jobFields: Partial<Job> = {}) {
  const scope = await seedScope(items, jobFields);
  await scope.open();
  return scope;
}

describe('Scope Review', () => {
  test('Approve is disabled by open flags, and says why', async () => {
    await openScope([COUNTERS, ...TEMPLATE_TASKS]);

    expect(getButton('Approve')).toBeDisabled();
    expect(screen.getByText('Settle 3 flags to approve')).toBeOnTheScreen();
  });

  test.each([
    ['Add an item to approve', []],
    ['Include an item to approve', [{ isExcluded: true }]],
  ])('a scope without included items says "%s"', async (reason, items) => {
    await openScope(items);

    expect(getButton('Approve')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('approving offline offers the quote and the proposal', async () => {
    const { phone } = await openScope([WALLS]);
    await act(async () => phone.device.isOnline.setValue(false));

    await pressButton('Approve');

    expect(getButton('Build quote')).toBeEnabled();
    expect(getButton('Preview proposal')).toBeEnabled();
  });

  test.each([
    ['$1,080.00', true],
    ['Out of date', false],
    ['Update quote', false],
  ])('a saved quote shows as "%s"', async (expected, isCurrent) => {
    const { account, jobId, listItems, open } = await seedScope([WALLS], { status: 'approved' });
    account.save('quote', 'quote', {
      ...{ id: 'quote', jobId, kind: 'quote', priceDisplay: 'itemized', updatedAt: account.now },
      ...{ lines: [], taxRatePct: 8, subtotal: 100_000, tax: 8_000, total: 108_000 },
      scopeHash: computeScopeHash(isCurrent ? listItems() : []),
    });

    await open();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('moving an item of a sent job to Not included returns the job to review', async () => {
    const sentAt = '2027-01-05T12:00:00.000Z';
    await openScope([WALLS, { description: 'Paint trim' }], { status: 'sent', sentAt });

    await pressButton('Options for Paint walls');
    await pressButton('Move to Not included');

    expect(getButton(/^Paint walls.*Not included$/)).toBeOnTheScreen();
    expect(getButton('Approve')).toBeEnabled();
  });

  test('a job that another phone has recorded leads to its progress', async () => {
    const { phone, account, jobId } = await openScope([WALLS]);
    await act(async () => phone.device.isOnline.setValue(false));
    account.updateJob(jobId, { ...RECORDED_JOB, status: 'transcribing' });
    await act(async () => phone.device.isOnline.setValue(true));

    await pressButton('See progress');

    expect(await screen.findByText('Building your scope')).toBeOnTheScreen();
  });

  test('the arrows reorder items without dragging', async () => {
    const { listItems } = await openScope([WALLS, { description: 'Paint trim' }]);

    await pressButton('Reorder');
    await pressButton('Move Paint trim up');

    await waitFor(() =>
      expect(listItems().find((item) => item.sortOrder === 0)?.description).toBe('Paint trim'),
    );
  });

  test('an area can be renamed', async () => {
    await openScope([WALLS]);

    await pressButton('Options for area Kitchen');
    await pressButton('Rename or merge');
    await enterText('Area', 'Galley');
    await pressButton('Rename');

    expect(getButton('Options for area Galley')).toBeOnTheScreen();
  });

  test('a rate becomes a linked item', async () => {
    const { account, listItems, open } = await seedScope([]);
    const rate = seedRate(account, { trade: 'General', name: 'Trip fee', unit: 'each' });
    await open();

    await pressButton('Add from rate card');
    await pressControl(/^Trip fee/, 'radio');

    await waitFor(() => expect(listItems()).toMatchObject([{ rateId: rate.id, quantity: 1 }]));
  });
});

describe('Flag review', () => {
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
});

describe('Item Editor', () => {
  test('a typed product is saved as its result', async () => {
    await openScope([{ ...WALLS, quantityExpression: '50 × 8' }]);

    await pressButton(/^Paint walls, 400/);
    await enterText('Quantity', '12x14');
    await pressButton('Save');

    expect(getButton('Paint walls, 168 sq ft (12 × 14)')).toBeOnTheScreen();
  });

  test('Save leaves the flag open', async () => {
    await openScope([COUNTERS]);

    await pressButton(/^Install counters, /);
    await enterText('Quantity', '30');
    await pressButton('Save');

    expect(getButton(/^Install counters, 30 sq ft, Unclear/)).toBeOnTheScreen();
  });

  test('a quantity that is not a number shows an error', async () => {
    await openScope([WALLS]);

    await pressButton(/^Paint walls, 400/);
    await enterText('Quantity', 'a few');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  });

  test('going back with an edit asks first', async () => {
    await openScope([WALLS]);

    await pressButton(/^Paint walls, 400/);
    await enterText('Description', 'Paint walls twice');
    await pressButton('Back');

    expect(getButton('Discard')).toBeOnTheScreen();
  });
});

describe('Transcript', () => {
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
});
