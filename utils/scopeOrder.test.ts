import { createItemContent } from './scopeItem';
import { dropRow, moveRow } from './scopeOrder';
import { buildIncludedRows, buildScopeRows } from './scopeRows';

function createItem(id: string, area: string, trade: string, isExcluded = false) {
  const content = createItemContent({ area, trade, isExcluded });
  return { ...content, id, jobId: 'job', sortOrder: 0, updatedAt: '' };
}

const ITEMS = [
  createItem('walls', 'Kitchen', 'Painting'),
  createItem('toilet', 'Bath', 'Plumbing'),
  createItem('trim', 'Kitchen', 'Painting', true),
  createItem('sink', 'Kitchen', 'Plumbing'),
  createItem('ceiling', 'Kitchen', 'Painting'),
];
// 0 Kitchen, 1 walls, 2 ceiling, 3 sink, 4 Bath, 5 toilet
const ROWS = buildIncludedRows(ITEMS);

const joinIds = (items: { id: string }[]) => items.map(({ id }) => id).join(' ');

test('rows are grouped by area, then by trade, with excluded items last', () => {
  const keys = buildScopeRows(ITEMS).map((row) => row.key);

  expect(keys.join(' ')).toBe('area/Kitchen walls ceiling sink area/Bath toilet excluded trim');
});

test.each([
  ['an item within its trade', 'walls', 1, 'ceiling walls sink toilet'],
  ['a whole trade past the next one', 'ceiling', 1, 'sink walls ceiling toilet'],
  ['an item above the whole previous trade', 'sink', -1, 'sink walls ceiling toilet'],
  ['an area down', 'area/Kitchen', 1, 'toilet walls ceiling sink'],
  ['an area up', 'area/Bath', -1, 'toilet walls ceiling sink'],
  ['nothing above the top', 'area/Kitchen', -1, 'walls ceiling sink toilet'],
] as const)('moveRow moves %s', (_name, rowKey, direction, expected) => {
  expect(joinIds(moveRow(ROWS, rowKey, direction))).toBe(expected);
});

test.each([
  ['above the first heading', 2, 0, 'ceiling walls sink toilet', undefined],
  ['just under the next heading', 3, 4, 'walls ceiling sink toilet', 'Bath'],
  ['just above its own heading', 5, 4, 'walls ceiling sink toilet', 'Kitchen'],
  ['at the end of another area', 1, 5, 'ceiling sink toilet walls', 'Bath'],
])('dropRow applies a drop %s', (_name, fromIndex, toIndex, expectedIds, expectedArea) => {
  const { items, newArea } = dropRow(ROWS, fromIndex, toIndex);

  expect([joinIds(items), newArea]).toEqual([expectedIds, expectedArea]);
});
