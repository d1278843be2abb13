import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { createItemContent } from '@/utils/scopeItem';
import { sortItems } from '@/utils/records';

import { createScopeEdits } from './scopeEdits';

async function launchScope(status: 'review' | 'approved' = 'review') {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account, { status });
  const walls = seedItem(account, job.id, { area: 'Kitchen', description: 'Walls' });
  const vanity = seedItem(account, job.id, { area: 'Bath', description: 'Vanity' });
  const { actions, replica, sync } = await launchWorkspace(phone);
  const edits = createScopeEdits(job.id, actions, () => replica.store.getState().data);

  async function listServerItems() {
    await sync.syncNow();
    return sortItems(account.listItems(job.id)).map((item) => `${item.area}: ${item.description}`);
  }
  return { account, edits, walls, vanity, listServerItems };
}

test('Undo returns a removed item to its index', async () => {
  const { edits, walls, listServerItems } = await launchScope();

  edits.settleItems([walls], 'remove')?.onUndo?.();

  expect(await listServerItems()).toEqual(['Kitchen: Walls', 'Bath: Vanity']);
});

test('renaming an area to another, in any case, merges them', async () => {
  const { edits, listServerItems } = await launchScope();

  edits.renameArea('Bath', 'kitchen');

  expect(await listServerItems()).toEqual(['Kitchen: Walls', 'Kitchen: Vanity']);
});

test('Undo of a merge keeps an edit that was made since', async () => {
  const { edits, vanity, listServerItems } = await launchScope();
  const result = edits.renameArea('Bath', 'Kitchen');
  edits.saveItem(vanity.id, createItemContent({ area: 'Kitchen', description: 'Mirror' }));

  result?.onUndo?.();

  expect(await listServerItems()).toEqual(['Kitchen: Walls', 'Bath: Mirror']);
});

test('Undo of a drop restores the area and the order', async () => {
  const { edits, walls, vanity, listServerItems } = await launchScope();

  edits.dropItem(walls, { items: [vanity, walls], newArea: 'Bath' })?.onUndo?.();

  expect(await listServerItems()).toEqual(['Kitchen: Walls', 'Bath: Vanity']);
});

test('saving an item that another phone deleted adds it again', async () => {
  const { account, edits, vanity, listServerItems } = await launchScope();
  account.delete('item', vanity.id);
  await listServerItems();

  edits.saveItem(vanity.id, createItemContent({ area: 'Bath', description: 'Double vanity' }));

  expect(await listServerItems()).toEqual(['Kitchen: Walls', 'Bath: Double vanity']);
});

test('an edit that withdraws the approval says so', async () => {
  const { edits, walls } = await launchScope('approved');

  expect(edits.settleItems([walls], 'exclude')?.detail).toBe('Back in review');
});
