import type { Rate } from '@/types/records';

import { createRateMatcher } from './rateMatching';

const ITEM = { area: 'Hall', trade: 'Plumbing', unit: 'each' as string | null, rateId: null };

/** Each rate's id is its name. Returns the matched name and whether it needs a check. */
function matchItem(rates: (string | Partial<Rate>)[], description: string, itemFields = {}) {
  const item = { ...ITEM, description, ...itemFields };
  const entries = rates.map((fields) => {
    const rate = { trade: item.trade, unit: 'each', unitPrice: 100, updatedAt: '' };
    const namedRate = { ...rate, ...(typeof fields === 'string' ? { name: fields } : fields) };
    return [namedRate.name, { ...namedRate, id: namedRate.name }];
  });
  const { rate, needsCheck } = createRateMatcher(Object.fromEntries(entries)).matchItem(item);
  return rate && { name: rate.name, needsCheck };
}

describe('among several candidates', () => {
  test.each([
    ['Replace faucet', ['Install toilet', 'Install faucet'], 'Install faucet'],
    ['Replace toilet', ['Install toilet', 'Replace toilet', 'Remove toilet'], 'Replace toilet'],
    ['Install bar faucet', ['Install faucet', 'Install bar faucet'], 'Install bar faucet'],
    ['Install faucet', ['Install faucet', 'Install bar faucet'], 'Install faucet'],
    ['Replace toilet seat', ['Install toilet', 'Toilet seat'], 'Toilet seat'],
  ])('"%s" takes the rate that names it', (description, names, name) => {
    expect(matchItem(names, description)).toEqual({ name, needsCheck: false });
  });

  test.each([
    ['Replace water heater', ['Install toilet', 'Install faucet']],
    ['Install sink', ['Install pedestal sink', 'Install farm sink']],
    ['Replace sink', ['Install pedestal sink', 'Replace farm sink']],
    ['Replace bar faucet', ['Replace faucet', 'Install bar faucet']],
    ['Install toilet', ['Install toilet', 'Toilet installation']],
  ])('"%s" stays unpriced when the name does not decide: %j', (description, names) => {
    expect(matchItem(names, description)).toBeNull();
  });

  test('the area chooses between rates for different rooms', () => {
    const names = ['Install kitchen faucet', 'Install bath faucet'];
    expect(matchItem(names, 'Replace faucet', { area: 'Hall bathroom' })?.name).toBe(names[1]);
  });
});

describe('a sole candidate', () => {
  test.each([
    ['Install toilet', 'Replace toilet'],
    ['Toilet installation', 'Remove and replace the toilets'],
    ['Toilet', 'Install new toilet in the powder room'],
    ['Install baseboard, 5¼ in', 'Install baseboard'],
    ['Install backsplash tile', 'Tile backsplash'],
    ['Install LVP', 'Install vinyl plank flooring'],
    ['Demolition', 'Tear out'],
    ['Regrout shower', 'Regrout shower'],
  ])('"%s" prices "%s" without a question', (name, description) => {
    expect(matchItem([name], description)).toEqual({ name, needsCheck: false });
  });

  test.each([
    ['Install toilet', 'Install water heater'],
    ['Install toilet', 'Remove toilet'],
    ['Install toilet', 'Replace toilet seat'],
    ['Install toilet', 'Rebuild toilet'],
    ['Rebuild toilet', 'Install toilet'],
    ['Toilet', 'Repair toilet'],
    ['Install tub', 'Replace tub with shower'],
    ['Install sink', 'Install sink and faucet'],
    ['Install faucet', 'Install faucet and sink'],
    ['Install sink', 'Install sink with faucet'],
    ['Install tub', 'Replace laundry tub'],
    ['Install door', 'Replace garage door'],
    ['Install quartz countertop', 'Install laminate countertop'],
    ['Install 40 gal water heater', 'Install 50 gal water heater'],
    ['Paint walls', 'Patch and paint walls'],
    ['Paint exterior walls', 'Paint walls'],
    ['安装马桶', '更换热水器'],
  ])('"%s" needs a check for "%s"', (name, description) => {
    expect(matchItem([name], description)).toEqual({ name, needsCheck: true });
  });

  test('a painting rate without a verb means painting', () => {
    const match = matchItem(['Interior walls'], 'Paint walls', { trade: 'Painting' });
    expect(match?.needsCheck).toBe(false);
  });
});

describe('trade and unit', () => {
  test('their spellings do not matter', () => {
    const rate = { name: 'Paint walls', trade: 'PAINT', unit: 'Sq. Ft.' };
    expect(matchItem([rate], 'Paint walls', { trade: 'Painting', unit: 'SF' })).not.toBeNull();
  });

  test.each([{ trade: 'Electrical' }, { unit: 'hr' }])(
    'a rate with %j is no candidate',
    (fields) => {
      expect(matchItem([{ name: 'Install toilet', ...fields }], 'Install toilet')).toBeNull();
    },
  );

  test('an item without a unit takes a rate for each', () => {
    expect(matchItem(['Install toilet'], 'Replace toilet', { unit: null })).not.toBeNull();
  });

  test('an item without a unit never takes a rate per measure', () => {
    const rate = { name: 'Paint walls', unit: 'sq ft' };
    expect(matchItem([rate], 'Paint walls', { unit: null })).toBeNull();
  });
});

describe('an item’s own rate link', () => {
  test('comes before a rate with its name', () => {
    const match = matchItem(['Install toilet', 'Premium'], 'Install toilet', { rateId: 'Premium' });
    expect(match).toEqual({ name: 'Premium', needsCheck: false });
  });

  test('needs a check when its unit differs', () => {
    const match = matchItem([{ name: 'Labor', unit: 'hr' }], 'Install toilet', { rateId: 'Labor' });
    expect(match?.needsCheck).toBe(true);
  });

  test('is ignored once the rate is deleted', () => {
    const match = matchItem(['Install toilet'], 'Install toilet', { rateId: 'deleted' });
    expect(match?.name).toBe('Install toilet');
  });
});
