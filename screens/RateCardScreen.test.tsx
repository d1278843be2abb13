import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedItem, seedJob, seedRate } from '@/dev/testing/factories';
import { createSignedInPhone, type SignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { pressButton, pressControl } from '@/jest/userActions';

const ROW = { rowNumber: 2, trade: 'Tile', name: 'Set tile', unit: 'sq ft', unitPrice: 1400 };

let phone: SignedInPhone['phone'];
let account: SignedInPhone['account'];

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
});

async function openRateCard() {
  await renderApp(phone);
  await pressControl(/Rates/, 'tab');
}

async function addPaintRate() {
  await pressButton('Add rate');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Paint walls');
  await pressButton(/^Trade,/);
  await pressControl('Painting', 'radio');
  await pressButton(/^Unit,/);
  await pressControl('sq ft', 'radio');
  fireEvent.changeText(screen.getByLabelText('Price'), '3');
  await pressButton('Save');
}

test('an empty rate card says what to do', async () => {
  await openRateCard();
  expect(await screen.findByText('Add your rates to price quotes')).toBeOnTheScreen();
});

test('a rate added offline is listed', async () => {
  await openRateCard();
  act(() => phone.device.isOnline.setValue(false));
  await addPaintRate();
  expect(screen.getByRole('button', { name: 'Paint walls, $3.00 / sq ft' })).toBeOnTheScreen();
});

test('a new rate is confirmed', async () => {
  await openRateCard();
  await addPaintRate();
  expect(await screen.findByText('Rate added')).toBeOnTheScreen();
});

test('the same rate cannot be added twice', async () => {
  seedRate(account);
  await openRateCard();
  await addPaintRate();
  expect(screen.getByText('You have this rate: $2.50 / sq ft')).toBeOnTheScreen();
});

test('an edited price reaches the server', async () => {
  const { id } = seedRate(account);
  await openRateCard();
  await pressButton(/^Paint walls/);
  fireEvent.changeText(screen.getByLabelText('Price'), '1,250');
  await pressButton('Save');
  await waitFor(() => expect(account.list('rate')).toMatchObject([{ id, unitPrice: 125_000 }]));
});

test('search keeps only the matching rates', async () => {
  seedRate(account);
  seedRate(account, { trade: 'Plumbing', name: 'Install toilet' });
  await openRateCard();
  fireEvent.changeText(screen.getByLabelText('Search rates'), 'PLUMB');
  expect(await screen.findByText('Install toilet')).toBeOnTheScreen();
  expect(screen.queryByText('Paint walls')).toBeNull();
});

test('Undo restores a deleted rate and the items linked to it', async () => {
  const item = seedItem(account, seedJob(account).id, { rateId: seedRate(account).id });
  await openRateCard();
  await pressButton(/^Paint walls/);
  await pressButton('Delete rate');
  await waitFor(() => expect(account.list('rate')).toEqual([]));
  await pressButton('Undo');
  await waitFor(() =>
    expect(account.list('rate')).toMatchObject([
      { id: account.find('item', item.id)?.rateId, unitPrice: 250 },
    ]),
  );
});

test('export shares the rate card as a CSV file', async () => {
  seedRate(account);
  await openRateCard();
  await pressButton('Import or export');
  await pressButton('Export rates');
  await waitFor(() =>
    expect(phone.device.csvFiles.sharedFiles).toEqual([
      { fileName: 'Rate card.csv', text: expect.stringContaining('Paint walls') },
    ]),
  );
});

describe('import', () => {
  async function chooseFile(preview: typeof phone.device.csvFiles.nextPreview) {
    phone.device.csvFiles.nextPreview = preview;
    await openRateCard();
    await pressButton('Import a price list');
    await pressButton('Choose a file');
  }

  test('shows why a file was refused', async () => {
    await chooseFile({ errorMessage: 'This file has no price column.' });
    expect(await screen.findByText('This file has no price column.')).toBeOnTheScreen();
  });

  test('asks for a missing unit before it stores anything', async () => {
    await chooseFile({ rates: [{ ...ROW, unit: null }], skippedRows: [] });
    await pressButton('Import 1 rate');
    expect(screen.getByText('1 row has no unit. Choose one.')).toBeOnTheScreen();
    expect(account.list('rate')).toEqual([]);
  });

  test('stores the unit that was chosen for one row', async () => {
    await chooseFile({ rates: [ROW], skippedRows: [] });
    await pressButton(/Set tile/);
    await pressButton(/^Unit,/);
    await pressControl('hr', 'radio');
    await pressButton('Apply');
    await pressButton('Import 1 rate');
    await waitFor(() => expect(account.list('rate')).toMatchObject([{ unit: 'hr' }]));
  });

  test('can be repeated after a lost reply without a duplicate', async () => {
    await chooseFile({ rates: [ROW], skippedRows: [] });
    phone.network.loseNextReply(/rates\/import$/);
    await pressButton('Import 1 rate');
    await screen.findByText('Couldn’t import');
    await pressButton('Import 1 rate');
    expect(await screen.findByText('1 rate imported')).toBeOnTheScreen();
    expect(account.list('rate')).toHaveLength(1);
  });
});
