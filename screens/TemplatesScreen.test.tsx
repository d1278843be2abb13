import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createSignedInPhone, type SignedInPhone } from '@/dev/testing/signedInPhone';
import { renderApp } from '@/jest/renderApp';
import { pressButton } from '@/jest/userActions';
import { createId } from '@/lib/createId';
import { MAX_TASK_COUNT } from '@/utils/templates';

const BOARDS = { area: 'Deck', trade: 'Carpentry', description: 'Replace boards' };
const STAIN = { area: 'Deck', trade: 'Painting', description: 'Stain railing' };

let phone: SignedInPhone['phone'];
let account: SignedInPhone['account'];

beforeEach(async () => {
  ({ phone, account } = await createSignedInPhone());
});

const listCustomTemplates = () => account.list('template').filter(({ isStarter }) => !isStarter);

async function openTemplates() {
  await renderApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: 'Templates' }));
}

function seedDeckTemplate(tasks = [BOARDS, STAIN]) {
  const fields = { name: 'Deck rebuild', jobType: '', tasks, isStarter: false };
  const id = createId();
  account.save('template', id, { ...fields, id, updatedAt: '2020-01-01T00:00:00.000Z' });
}

async function saveAndExpectTasks(tasks: unknown[]) {
  await pressButton('Save');
  await waitFor(() => expect(listCustomTemplates()).toMatchObject([{ tasks }]));
}

test('says so when there are no custom templates', async () => {
  await openTemplates();
  expect(await screen.findByText('No custom templates yet')).toBeOnTheScreen();
});

test('a starter template has no fields to edit', async () => {
  await openTemplates();
  await pressButton(/^Flooring/);
  expect(await screen.findByText('Starter templates are read-only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Template name')).toBeNull();
});

test('duplicating a starter opens the copy in the editor', async () => {
  await openTemplates();
  await pressButton('Duplicate Flooring');
  expect(await screen.findByLabelText('Template name')).toHaveDisplayValue('Flooring copy');
});

test('the copy of a starter has a capitalized job type', async () => {
  await openTemplates();
  await pressButton('Duplicate Flooring');
  expect(await screen.findByLabelText('Job type')).toHaveDisplayValue('Flooring');
});

test('a template at the task limit refuses another task', async () => {
  seedDeckTemplate(Array(MAX_TASK_COUNT).fill(BOARDS));
  await openTemplates();
  await pressButton(/^Deck rebuild/);
  await pressButton('Add task');
  expect(screen.getByText('A template holds up to 1,000 tasks')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Task')).toBeNull();
});

test('a new template needs a name and a task', async () => {
  await openTemplates();
  await pressButton('New template');
  await pressButton('Save');
  expect(await screen.findByText('Template name required')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one task')).toBeOnTheScreen();
});

test('a confirmed delete removes a custom template', async () => {
  seedDeckTemplate();
  await openTemplates();
  await pressButton('Options for Deck rebuild');
  await pressButton('Delete template');
  await pressButton('Delete');
  await waitFor(() => expect(listCustomTemplates()).toEqual([]));
});

describe('the editor', () => {
  beforeEach(async () => {
    seedDeckTemplate();
    await openTemplates();
    await pressButton(/^Deck rebuild/);
  });

  test('a new task starts in the area and trade of the last one', async () => {
    await pressButton('Add task');
    fireEvent.changeText(screen.getByLabelText('Task'), 'Seal steps');
    await pressButton('Add');
    await saveAndExpectTasks([BOARDS, STAIN, { ...STAIN, description: 'Seal steps' }]);
  });

  test('edits a task in its position', async () => {
    await pressButton(/^Replace boards/);
    fireEvent.changeText(screen.getByLabelText('Area'), 'Porch');
    await pressButton('Done');
    await saveAndExpectTasks([{ ...BOARDS, area: 'Porch' }, STAIN]);
  });

  test('reorders without dragging', async () => {
    await pressButton('Options for Stain railing');
    await pressButton('Move up');
    await saveAndExpectTasks([STAIN, BOARDS]);
  });

  test('reorders on a drop', async () => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'reorder', { from: 0, to: 1 });
    await saveAndExpectTasks([STAIN, BOARDS]);
  });

  test('Undo restores a removed task', async () => {
    await pressButton('Options for Replace boards');
    await pressButton('Remove task');
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: /^Replace boards/ })).toBeOnTheScreen();
  });

  test('going back asks before discarding a removed task', async () => {
    await pressButton('Options for Replace boards');
    await pressButton('Remove task');
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
