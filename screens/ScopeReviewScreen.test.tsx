import { act, screen, waitFor } from '@testing-library/react-native';

import { seedRate } from '@/dev/testing/factories';
import {
  COUNTERS,
  getButton,
  openScope,
  openScopeDuringFirstSync,
  RECORDED_JOB,
  seedScope,
  TEMPLATE_TASKS,
  WALLS,
} from '@/jest/scopeHelpers';
import { enterText, pressButton, pressControl } from '@/jest/userActions';
import { computeScopeHash } from '@/utils/scopeHash';
import { MAX_ITEM_COUNT } from '@/utils/scopeItem';

const SAVE_FAILURE = /^Not saved\. Free up space/;

async function openRenameSheet() {
  await pressButton('Options for area Kitchen');
  await pressButton('Rename or merge');
}

async function renameKitchen(name: string) {
  await openRenameSheet();
  await enterText('Area', name);
  await pressButton('Rename');
}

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

  await renameKitchen('Galley');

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

test('a rename that could not be stored says so', async () => {
  const { phone } = await openScope([WALLS]);
  phone.device.textFiles.isFull = true;

  await renameKitchen('Galley');

  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
});

test('the rename sheet reopens without its last save failure', async () => {
  const { phone } = await openScope([WALLS]);
  phone.device.textFiles.isFull = true;
  await renameKitchen('Galley');
  await pressButton('Cancel');
  await pressButton('Discard');

  await openRenameSheet();

  expect(screen.queryByText(SAVE_FAILURE)).toBeNull();
});

test('a scope whose first sync is cut off says that there is no connection', async () => {
  await openScopeDuringFirstSync();

  expect(await screen.findByText(/^Your scope will load/)).toBeOnTheScreen();
});

test('a job at the item limit refuses another item', async () => {
  await openScope(Array(MAX_ITEM_COUNT).fill(WALLS));

  await pressButton('New item');

  expect(screen.getByText('A job holds up to 1,000 items')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Description')).toBeNull();
});
