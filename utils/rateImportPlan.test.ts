import { NO_IMPORT_CHOICES, planImport } from './rateImportPlan';

const ROW = { rowNumber: 2, trade: 'Painting', name: 'Paint walls', unit: 'sq ft', unitPrice: 250 };
const BARE_ROW = { ...ROW, rowNumber: 3, trade: null, unit: null };
const DEFAULTS = { trade: 'Painting', unit: 'sq ft' };
const STORED_RATE = { id: 'a', trade: 'painting', name: 'PAINT WALLS', unit: 'SF', updatedAt: '' };

function planRows(rates: object[], choices = {}, storedRates = {}) {
  const preview = { rates: rates as (typeof ROW)[], skippedRows: [] };
  return planImport(preview, { ...NO_IMPORT_CHOICES, ...choices }, storedRates);
}

test('a stored rate at another price is updated', () => {
  const plan = planRows([ROW], {}, { a: { ...STORED_RATE, unitPrice: 200 } });
  expect(plan.updated).toEqual([{ ...ROW, storedPrice: 200 }]);
});

test('a stored rate at the same price is unchanged', () => {
  expect(planRows([ROW], {}, { a: { ...STORED_RATE, unitPrice: 250 } }).unchanged).toEqual([ROW]);
});

test('the defaults fill only what a row lacks', () => {
  const plan = planRows([{ ...ROW, unit: null }], { defaults: { trade: 'Tile', unit: 'hr' } });
  expect(plan.added).toMatchObject([{ trade: 'Painting', unit: 'hr' }]);
});

test('a row’s own choice comes before the defaults', () => {
  const byRowNumber = { 3: { trade: 'Tile', unit: 'hr' } };
  const plan = planRows([BARE_ROW], { defaults: DEFAULTS, byRowNumber });
  expect(plan.added).toMatchObject([{ trade: 'Tile', unit: 'hr' }]);
});

test('a row that the defaults turn into a duplicate is skipped', () => {
  const plan = planRows([ROW, BARE_ROW], { defaults: DEFAULTS });
  expect(plan.skipped).toMatchObject([{ rowNumber: 3, reason: expect.stringContaining('Row 2') }]);
});
