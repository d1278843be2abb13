import type { ScopeItem, Template } from '@/types/records';

import { convertItemsToTasks, createCopyName } from './templates';

const task = { area: 'Deck', trade: 'Carpentry', description: 'Replace boards' };
const item = { ...task, quantity: 12, unit: 'each', isExcluded: false } as ScopeItem;

test('converts repeated items to one task without a quantity', () => {
  expect(convertItemsToTasks([item, { ...item, quantity: 3 }])).toEqual([task]);
});

test('converts no excluded item to a task', () => {
  expect(convertItemsToTasks([{ ...item, isExcluded: true }])).toEqual([]);
});

test('numbers a copy whose name is taken', () => {
  expect(createCopyName('Bath', { id: { name: 'Bath copy' } as Template })).toBe('Bath copy 2');
});

test('keeps the name of a copy within the length limit', () => {
  expect(createCopyName('a'.repeat(200), {})).toHaveLength(200);
});
