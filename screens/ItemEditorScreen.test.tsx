import { act, fireEvent, screen } from '@testing-library/react-native';

import { COUNTERS, getButton, openScope, WALLS } from '@/jest/scopeHelpers';
import { enterText, pressButton } from '@/jest/userActions';

test('a typed product is saved as its result', async () => {
  await openScope([{ ...WALLS, quantityExpression: '50 × 8' }]);

  await pressButton(/^Paint walls, 400/);
  await enterText('Quantity', '12x14');
  await pressButton('Save');

  expect(getButton('Paint walls, 168 sq ft (12 × 14)')).toBeOnTheScreen();
});

test('Save leaves the flag open', async () => {
  await openScope([COUNTERS]);

  await pressButton(/^Install counters, /);
  await enterText('Quantity', '30');
  await pressButton('Save');

  expect(getButton(/^Install counters, 30 sq ft, Unclear/)).toBeOnTheScreen();
});

test('a quantity that is not a number shows an error', async () => {
  await openScope([WALLS]);

  await pressButton(/^Paint walls, 400/);
  await enterText('Quantity', 'a few');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
});

test('going back with an edit asks first', async () => {
  await openScope([WALLS]);

  await pressButton(/^Paint walls, 400/);
  await enterText('Description', 'Paint walls twice');
  await pressButton('Back');

  expect(getButton('Discard')).toBeOnTheScreen();
});

test('a double tap on Save adds one item', async () => {
  await openScope([WALLS]);
  await pressButton('New item');
  await enterText('Description', 'Paint trim');
  const saveButton = getButton('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(screen.getAllByRole('button', { name: 'Options for Paint trim' })).toHaveLength(1);
});
