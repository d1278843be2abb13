import type { Rate } from '@/types/records';

import { buildRateName, createRateMatcher } from './rateMatching';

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
    ['Replace faucet', ['Replace faucet', 'Replace leaking faucet'], 'Replace faucet'],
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
    ['Install backsplash tile', 'Tile backsplash'],
    ['Faucet replacement', 'Replace leaking faucet'],
    ['Install light fixture', 'Replace light'],
    ['Replace 50 gal water heater', 'Replace 50-gallon water heater'],
    ['Install outlet', 'Add receptacle'],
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

  test.each([
    ['Painting', 'Interior walls', 'Paint walls'],
    ['Painting', 'Paint ceiling', 'Paint ceiling flat white, two coats'],
    ['Painting', 'Paint walls white', 'Paint walls sage green, color to be decided'],
    ['Painting', 'Paint walls', 'Paint walls, light gray, eggshell'],
    ['Painting', 'Paint walls', 'Paint walls, greige or taupe'],
    ['Painting', 'Paint walls, 2 coats', 'Paint walls'],
    ['Carpentry', 'Replace door', 'Replace warped door'],
    ['Cabinets', 'Install 30" vanity', 'Install new 30-inch vanity'],
    ['Flooring', 'Install LVP', 'Install vinyl plank flooring'],
    ['Flooring', 'Install LVP', 'Install luxury vinyl plank flooring'],
    ['Tile', 'Backsplash', 'Install tile backsplash'],
  ])('in %s, "%s" prices "%s" without a question', (trade, name, description) => {
    expect(matchItem([name], description, { trade })).toEqual({ name, needsCheck: false });
  });
});

describe('the closest of several candidates needs a check', () => {
  function expectCheck(name: string, description: string, itemFields = {}) {
    const match = matchItem([name, 'Trip fee'], description, itemFields);
    expect(match).toEqual({ name, needsCheck: true });
  }

  test.each([
    ['Replace water heater', 'Install tankless water heater'],
    ['Remove wall', 'Remove load-bearing wall'],
    ['Install toilet', 'Install owner-supplied toilet'],
    ['Install sink', 'Install sink, faucet and disposal'],
    ['Tear off shingles', 'Tear off shingles, 3 layers'],
    ['Paint bedroom', 'Paint bedroom, hall and bathroom'],
    ['Replace roof', 'Replace flat roof'],
    ['Replace faucet', 'Replace or repair faucet'],
  ])('when "%s" says less than "%s"', (name, description) => expectCheck(name, description));

  test.each([
    ['Install tankless water heater', 'Replace water heater'],
    ['Service call, after hours', 'Service call'],
    ['Install baseboard, 5¼ in', 'Install baseboard'],
  ])('when "%s" says more than "%s"', (name, description) => expectCheck(name, description));

  test.each([
    ['Replace light', 'Add light'],
    ['Install shingles', 'Tear off and replace shingles'],
    ['Replace tub with shower', 'Replace shower with tub'],
  ])('when "%s" is another action than "%s"', (name, description) =>
    expectCheck(name, description),
  );

  test.each(['Exterior', 'Front of house', 'Porch'])(
    'when an indoor rate meets the area %s',
    (area) => expectCheck('Paint trim', 'Paint trim', { area, trade: 'Painting' }),
  );
});

describe('a rate named after an exterior item', () => {
  const item = { area: 'Exterior', trade: 'Painting', description: 'Paint walls', unit: 'each' };

  test('prices that item without a question', () => {
    expect(matchItem([buildRateName(item)], item.description, item)?.needsCheck).toBe(false);
  });

  test('needs a check indoors', () => {
    const match = matchItem([buildRateName(item)], item.description, { trade: 'Painting' });
    expect(match?.needsCheck).toBe(true);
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
