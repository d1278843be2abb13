import { seedItem, seedRate } from '@/dev/testing/factories';
import { createSignedInPhone, type SignedInPhone } from '@/dev/testing/signedInPhone';
import type { Quote, Rate, ScopeItem } from '@/types/records';
import { buildRateFields, typePrice } from '@/utils/draftLine';
import { createRateMatcher } from '@/utils/rateMatching';

import { buildQuoteFields, createQuoteDraftStore, type QuoteDraftStore } from './quoteDraftStore';

const TOILET = { trade: 'Plumbing', description: 'Replace toilet', quantity: 1, unit: 'each' };
const SAVED_AT = '2021-01-01T00:00:00.000Z';

let account: SignedInPhone['account'];
let wallRate: Rate;
let walls: ScopeItem;

beforeEach(async () => {
  ({ account } = await createSignedInPhone());
  wallRate = seedRate(account);
  walls = seedItem(account, 'job');
});

function createSources(items: ScopeItem[], rateList = account.list('rate')) {
  const rates = Object.fromEntries(rateList.map((rate) => [rate.id, rate]));
  return { items, rates, matcher: createRateMatcher(rates) };
}

function openDraft(items: ScopeItem[], quote: Quote | null = null, rates?: Rate[]) {
  return createQuoteDraftStore(createSources(items, rates), quote, 8);
}

function saveDraft(store: QuoteDraftStore): Quote {
  const fields = buildQuoteFields(store.getState());
  if (!fields) throw new Error('The draft cannot be saved.');
  return { ...fields, id: 'quote', jobId: 'job', updatedAt: SAVED_AT };
}

function enterPrice(store: QuoteDraftStore, item: ScopeItem, text: string) {
  store.getState().editLine(item.id, (line) => typePrice(line, text));
  return store;
}

function getLine(store: QuoteDraftStore, item: ScopeItem) {
  return store.getState().lines[item.id]!;
}

describe('a new quote', () => {
  test('is priced from the rate card and the profile’s tax rate', () => {
    expect(saveDraft(openDraft([walls]))).toMatchObject({
      lines: [{ rateId: wallRate.id, rateName: 'Paint walls', isOverride: false }],
      subtotal: 100_000,
      tax: 8000,
      total: 108_000,
    });
  });

  test('has no line for an excluded item', () => {
    const excludedItem = seedItem(account, 'job', { isExcluded: true });
    expect(saveDraft(openDraft([walls, excludedItem])).lines).toHaveLength(1);
  });

  test('counts a missing quantity as 1 and marks it', () => {
    const [line] = saveDraft(openDraft([{ ...walls, quantity: null }])).lines;
    expect(line).toMatchObject({ quantity: 1, isQuantityDefaulted: true, lineTotal: 250 });
  });

  test('saves a cleared price as no price, never as $0', () => {
    const [line] = saveDraft(enterPrice(openDraft([walls]), walls, '')).lines;
    expect(line).toMatchObject({ unitPrice: null, lineTotal: null, rateId: null });
  });

  test.each(['2.505', '10000000.01'])('cannot be saved with the price "%s"', (text) => {
    expect(buildQuoteFields(enterPrice(openDraft([walls]), walls, text).getState())).toBeNull();
  });

  test('a typed price replaces a rate in doubt', () => {
    const ceiling = { ...walls, description: 'Paint ceiling' };
    const [line] = saveDraft(enterPrice(openDraft([ceiling]), ceiling, '2')).lines;
    expect(line).toMatchObject({ unitPrice: 200, rateId: null, isOverride: true });
  });

  test('a price typed without a quantity is not offered as a rate per square foot', () => {
    const store = enterPrice(openDraft([{ ...walls, quantity: null }], null, []), walls, '900');
    expect(buildRateFields(getLine(store, walls))).toBeNull();
  });
});

describe('a reopened quote', () => {
  test('keeps its prices when the rate card has changed', () => {
    const store = openDraft([walls], saveDraft(openDraft([walls])), [
      { ...wallRate, unitPrice: 9 },
    ]);
    expect(getLine(store, walls)).toMatchObject({ unitPrice: 250, check: null });
  });

  test('keeps its prices when the rate has been deleted', () => {
    const store = openDraft([walls], saveDraft(openDraft([walls])), []);
    expect(saveDraft(store).total).toBe(108_000);
  });

  test('asks about an edited item and a new one, but not an unchanged one', () => {
    const [edited, added] = [seedItem(account, 'job'), seedItem(account, 'job')];
    const quote = saveDraft(openDraft([walls, edited]));
    const store = openDraft([walls, { ...edited, quantity: 10 }, added], quote);
    const checks = [walls, edited, added].map((item) => getLine(store, item).check);
    expect(checks).toEqual([null, 'editedItem', 'newItem']);
  });

  test('offers the typed price of an edited item again', () => {
    const quote = saveDraft(enterPrice(openDraft([walls]), walls, '3'));
    const store = openDraft([{ ...walls, quantity: 10 }], quote);
    expect(getLine(store, walls)).toMatchObject({ unitPrice: 300, check: 'editedItem' });
  });

  test('drops the rate of an item that became other work', () => {
    const store = openDraft([{ ...walls, ...TOILET }], saveDraft(openDraft([walls])));
    expect(getLine(store, walls).unitPrice).toBeNull();
  });

  test('offers the rate that an item was linked to afterwards', () => {
    const quote = saveDraft(openDraft([walls]));
    const rateId = seedRate(account, { name: 'Premium finish', unitPrice: 400 }).id;
    const store = openDraft([{ ...walls, rateId, updatedAt: '2022-01-01T00:00:00.000Z' }], quote);
    expect(getLine(store, walls)).toMatchObject({ unitPrice: 400, check: 'editedItem' });
  });

  test('offers a rate that was added for an unpriced item', () => {
    const store = openDraft([walls], saveDraft(openDraft([walls], null, [])));
    expect(getLine(store, walls)).toMatchObject({ unitPrice: 250, check: 'newRate' });
  });

  test('keeping all changed prices does not confirm a rate in doubt', () => {
    const ceiling = seedItem(account, 'job', { description: 'Paint ceiling' });
    const store = openDraft([walls, ceiling], saveDraft(openDraft([walls])));
    store.getState().confirmChangedLines();
    expect(getLine(store, ceiling).check).toBe('otherWork');
  });
});

describe('while the quote is open', () => {
  test('a new rate prices the lines that it matches', () => {
    const store = openDraft([walls], null, []);
    store.getState().refresh(createSources([walls]));
    expect(getLine(store, walls).unitPrice).toBe(250);
  });

  test('a price that was cleared stays cleared', () => {
    const store = enterPrice(openDraft([walls]), walls, '');
    store.getState().refresh(createSources([walls]));
    expect(getLine(store, walls).unitPrice).toBeNull();
  });

  test('an item edited on another phone is asked about', () => {
    const store = openDraft([walls]);
    store.getState().refresh(createSources([{ ...walls, quantity: 10 }]));
    expect(getLine(store, walls)).toMatchObject({ quantity: 10, check: 'editedItem' });
  });
});
