import {
  createItemContent,
  createItemFromRate,
  getItemFormValues,
  getQuantityFields,
  itemFormSchema,
} from './scopeItem';

const FLOOR = createItemContent({
  description: 'Install tile',
  quantity: 180,
  unit: 'sq ft',
  quantityExpression: '12 × 15',
});
const RATE = { id: 'rate', trade: 'General', name: 'Trip fee', unitPrice: 7500, updatedAt: '' };

test.each([
  ['keeps the expression of an unchanged quantity', '180', 'sq ft', '12 × 15'],
  ['clears the expression when the quantity changes', '200', 'sq ft', null],
  ['clears the expression when the quantity is removed', '', 'sq ft', null],
  ['clears the expression when the unit changes', '180', 'lin ft', null],
  ['replaces the expression with a typed product', '10x18', 'sq ft', '10 × 18'],
])('getQuantityFields %s', (_name, quantityText, unit, expected) => {
  expect(getQuantityFields({ quantityText, unit }, FLOOR).quantityExpression).toBe(expected);
});

test.each([
  [{ description: '  ' }, 'Description required'],
  [{ description: 'a'.repeat(2001) }, 'Use 2,000 characters or fewer'],
  [{ area: '' }, 'Area required'],
  [{ quantityText: '1001x1000' }, 'Enter 1,000,000 or less'],
])('the item form rejects case %# with its message', (fields, expected) => {
  const { error } = itemFormSchema.safeParse({ ...getItemFormValues(FLOOR), ...fields });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expected]);
});

test('an item from a rate per piece has a quantity of 1', () => {
  expect(createItemFromRate({ ...RATE, unit: 'each' })).toMatchObject({
    quantity: 1,
    flag: 'none',
  });
});

test('an item from a rate per measure is flagged for its quantity', () => {
  const item = createItemFromRate({ ...RATE, unit: 'SF' });

  expect(item).toMatchObject({ quantity: null, flag: 'unclear' });
});
