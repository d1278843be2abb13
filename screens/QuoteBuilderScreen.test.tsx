import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedItem, seedJob, seedRate } from '@/dev/testing/factories';
import { createSignedInPhone, type SignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { enterText, pressButton, pressControl } from '@/jest/userActions';
import type { Job, ScopeItem } from '@/types/records';
import { createUnpricedLine, setPrice, toQuoteLine } from '@/utils/draftLine';
import { computeScopeHash } from '@/utils/scopeHash';

const PLUMBING = { trade: 'Plumbing', unit: 'each' };
const HEATER = { ...PLUMBING, description: 'Install water heater', quantity: 1 };
const TOILET_RATE = { ...PLUMBING, name: 'Install toilet', unitPrice: 32_500 };

let phone: SignedInPhone['phone'];
let account: SignedInPhone['account'];
let job: Job;

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
  job = seedJob(account, { status: 'approved' });
});

async function openQuoteBuilder() {
  await renderApp(phone);
  fireEvent.press(await screen.findByText('Dana Ortiz'));
  await pressButton(/^(Build|Edit|Update) quote$/);
}

function enterPrice(description: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(`Unit price for ${description}`)[0]!, text);
}

function seedQuote(item: ScopeItem) {
  const lines = [toQuoteLine(setPrice(createUnpricedLine(item), 250))];
  const totals = { taxRatePct: 0, subtotal: 100_000, tax: 0, total: 100_000 };
  const options = { kind: 'quote', priceDisplay: 'itemized' } as const;
  const ids = { id: '00000000-0000-4000-8000-000000000001', jobId: job.id };
  const scopeHash = computeScopeHash([item]);
  const updatedAt = item.updatedAt;
  account.save('quote', ids.id, { ...ids, ...options, ...totals, lines, scopeHash, updatedAt });
}

test('totals follow a typed price and tax rate while offline', async () => {
  seedItem(account, job.id);
  await openQuoteBuilder();
  act(() => phone.device.isOnline.setValue(false));
  enterPrice('Paint walls', '2,50');
  fireEvent.changeText(screen.getByLabelText('Tax rate'), '6.625');
  expect(screen.getByLabelText('Total $1,066.25')).toBeOnTheScreen();
});

test('Save stores the kind and the price display', async () => {
  seedRate(account);
  seedItem(account, job.id);
  await openQuoteBuilder();
  await pressControl('Estimate', 'radio');
  await pressControl('Area totals', 'radio');
  await pressButton('Save');
  await waitFor(() =>
    expect(account.list('quote')).toMatchObject([
      { kind: 'estimate', priceDisplay: 'area_totals' },
    ]),
  );
});

describe('a sole rate for other work', () => {
  beforeEach(async () => {
    seedRate(account, TOILET_RATE);
    seedItem(account, job.id, HEATER);
    await openQuoteBuilder();
  });

  test('blocks Save with "Check rate"', async () => {
    await pressButton('Save');
    expect(screen.getByText('Check rate')).toBeOnTheScreen();
    expect(account.list('quote')).toEqual([]);
  });

  test('can be saved once it is kept', async () => {
    await pressButton('Keep this rate');
    await pressButton('Save');
    await waitFor(() => expect(account.list('quote')).toMatchObject([{ subtotal: 32_500 }]));
  });
});

test('an undecided line is priced by choosing one of its candidates', async () => {
  seedRate(account, TOILET_RATE);
  seedRate(account, { ...TOILET_RATE, name: 'Install faucet', unitPrice: 18_500 });
  seedItem(account, job.id, HEATER);
  await openQuoteBuilder();
  await pressButton(/Choose from 2 rates/);
  await pressControl(/Install faucet/, 'radio');
  expect(screen.getByLabelText('Total $185.00')).toBeOnTheScreen();
});

test('saving a typed price to the rate card prices the same work in another room', async () => {
  seedItem(account, job.id);
  seedItem(account, job.id, { area: 'Hall', quantity: 100 });
  await openQuoteBuilder();
  enterPrice('Paint walls', '2');
  await pressButton('Save to rate card');
  expect(screen.getByLabelText('Total $1,000.00')).toBeOnTheScreen();
  await waitFor(() => expect(account.list('rate')).toMatchObject([{ unitPrice: 200 }]));
});

test('saving an exterior price leaves the indoor rate as it is', async () => {
  seedRate(account);
  seedItem(account, job.id, { area: 'Exterior' });
  await openQuoteBuilder();
  enterPrice('Paint walls', '4');
  await pressButton('Save to rate card');
  await waitFor(() =>
    expect(account.list('rate')).toMatchObject([
      { name: 'Paint walls', unitPrice: 250 },
      { name: 'Paint walls, exterior', unitPrice: 400 },
    ]),
  );
});

describe('saving all typed prices to the rate card', () => {
  beforeEach(() => {
    seedItem(account, job.id);
    seedItem(account, job.id, HEATER);
  });

  test('adds a rate for each price', async () => {
    await openQuoteBuilder();
    enterPrice('Paint walls', '2');
    enterPrice('Install water heater', '900');
    await pressButton('Save 2 prices to rate card');
    await waitFor(() =>
      expect(account.list('rate')).toMatchObject([{ unitPrice: 200 }, { unitPrice: 90_000 }]),
    );
  });

  test('leaves out an override of a stored rate', async () => {
    seedRate(account, TOILET_RATE);
    seedItem(account, job.id, { ...HEATER, description: 'Install toilet' });
    await openQuoteBuilder();
    enterPrice('Paint walls', '2');
    enterPrice('Install water heater', '900');
    enterPrice('Install toilet', '400');
    expect(screen.getByRole('button', { name: 'Save 2 prices to rate card' })).toBeOnTheScreen();
  });
});

test('an empty rate card offers no rate to choose', async () => {
  seedItem(account, job.id);
  await openQuoteBuilder();
  expect(screen.queryByText('Choose a rate')).toBeNull();
});

test('an empty price field names its unit', async () => {
  seedItem(account, job.id);
  await openQuoteBuilder();
  expect(screen.getByPlaceholderText('/ sq ft')).toBeOnTheScreen();
});

test('Undo restores a rate that a typed price updated', async () => {
  seedRate(account);
  seedItem(account, job.id);
  await openQuoteBuilder();
  enterPrice('Paint walls', '3');
  await pressButton('Update rate');
  await waitFor(() => expect(account.list('rate')).toMatchObject([{ unitPrice: 300 }]));
  await pressButton('Undo');
  await waitFor(() => expect(account.list('rate')).toMatchObject([{ unitPrice: 250 }]));
});

test('a missing quantity is flagged', async () => {
  seedItem(account, job.id, { quantity: null });
  await openQuoteBuilder();
  expect(screen.getByText('No quantity – counted as 1')).toBeOnTheScreen();
});

test('a missing quantity can be entered without losing typed prices', async () => {
  seedItem(account, job.id, { quantity: null });
  await openQuoteBuilder();
  enterPrice('Paint walls', '2');
  await pressButton('Edit item');
  await enterText('Quantity', '300');
  await pressButton('Save');
  expect(await screen.findByLabelText('Total $600.00')).toBeOnTheScreen();
});

test('typing a price leaves the other rows unrendered', async () => {
  seedItem(account, job.id);
  seedItem(account, job.id, HEATER);
  await openQuoteBuilder();
  // A row passes a new handler to its field each time it renders.
  const getHandler = () => screen.getByLabelText(/price for Install water/).props.onChangeText;
  const previousHandler = getHandler();
  enterPrice('Paint walls', '2');
  expect(getHandler()).toBe(previousHandler);
});

test('going back with a typed price asks first', async () => {
  seedItem(account, job.id);
  await openQuoteBuilder();
  enterPrice('Paint walls', '2');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an out-of-date quote is saved again once its edited line is kept', async () => {
  seedQuote({ ...seedItem(account, job.id, { quantity: 500 }), quantity: 400 });
  await openQuoteBuilder();
  expect(screen.getByText('This quote is out of date')).toBeOnTheScreen();
  await pressButton('Keep this price');
  await pressButton('Save');
  await waitFor(() => expect(account.list('quote')).toMatchObject([{ subtotal: 125_000 }]));
});

test('removing the quote deletes it', async () => {
  seedQuote(seedItem(account, job.id));
  await openQuoteBuilder();
  await pressButton('Remove quote');
  await pressButton('Remove');
  await waitFor(() => expect(account.list('quote')).toEqual([]));
});
