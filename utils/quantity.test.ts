import { formatQuantity, getQuantityExpression, parseQuantity } from './quantity';

test.each([
  ['400', 400],
  ['1,200', 1200],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['2 1/2', 2.5],
  ['2-1/2', 2.5],
  ['2½', 2.5],
  ['1/3', 0.333],
  ['12x14', 168],
  ['12 X 14', 168],
  ['12 by 14', 168],
  ['10 1/2 × 12', 126],
  ['2*3*4', 24],
  ['1.1x1.1', 1.21],
])('parseQuantity reads %j as %d', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each([
  '',
  'a few',
  '-3',
  '12x',
  '1/0',
  '10-12',
  '12 14',
  '1e3',
  '2.5 1/2',
  '10²',
  '9'.repeat(400),
])('parseQuantity rejects %j', (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test('getQuantityExpression writes a product with multiplication signs', () => {
  expect(getQuantityExpression('12x 14')).toBe('12 × 14');
});

test('getQuantityExpression returns null for a single number', () => {
  expect(getQuantityExpression('2 1/2')).toBeNull();
});

test('formatQuantity groups the thousands and not the decimals', () => {
  expect(formatQuantity(1234.567, 'sq ft')).toBe('1,234.567 sq ft');
});

test.each([0, 0.001, 1.125, 999.999, 1200, 1_000_000])(
  '%d survives formatting and parsing',
  (quantity) => {
    expect(parseQuantity(formatQuantity(quantity))).toBe(quantity);
  },
);
