import { seedItem, seedJob, seedRate } from '@/dev/testing/factories';
import { addPhone, createSignedInPhone } from '@/dev/testing/signedInPhone';
import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { launchWorkspace } from '@/jest/launchWorkspace';

import { getJobDocuments } from './localData';

const HOUR_MS = 3_600_000;
const NINE_O_CLOCK_MS = Date.parse('2027-03-01T09:00:00Z');

let serverTimeMs;

/** Sets the server's time, and the phone's time with an optional error. */
function setClocks(minute, phoneSkewMs = 0) {
  serverTimeMs = NINE_O_CLOCK_MS + minute * 60_000;
  jest.setSystemTime(serverTimeMs + phoneSkewMs);
}

async function launchTwoPhones() {
  setClocks(-1);
  const { phone, account } = await createSignedInPhone(new MemoryApi(() => serverTimeMs));
  const job = seedJob(account);
  const item = seedItem(account, job.id, { quantity: 1, updatedAt: account.now });
  const otherPhone = await addPhone(phone.api, account);
  const launch = async (fakePhone) => {
    const workspace = await launchWorkspace(fakePhone);
    return {
      ...workspace,
      network: fakePhone.network,
      setOnline: (isOnline) => fakePhone.device.isOnline.setValue(isOnline),
      getItems: () => getJobDocuments(workspace.replica.data, job.id).items,
      setQuantity: (quantity) => workspace.actions.updateItems(job.id, [{ id: item.id, quantity }]),
    };
  };
  return { account, job, item, phoneA: await launch(phone), phoneB: await launch(otherPhone) };
}

async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.sync.syncNow();
  }
}

test('the later edit wins on both phones when the earlier one arrives last', async () => {
  const { phoneA, phoneB } = await launchTwoPhones();
  phoneA.setOnline(false);
  setClocks(0);
  phoneA.setQuantity(10);
  setClocks(5);
  phoneB.setQuantity(12);

  await syncInOrder(phoneB, phoneA, phoneB);

  expect([phoneA.getItems()[0].quantity, phoneB.getItems()[0].quantity]).toEqual([12, 12]);
});

test('an edit from a phone whose clock is an hour slow survives', async () => {
  const { account, item, phoneA } = await launchTwoPhones();
  setClocks(0, -HOUR_MS);

  phoneA.setQuantity(10);
  await syncInOrder(phoneA);

  expect(account.find('item', item.id).quantity).toBe(10);
});

test('a later edit beats one from a phone whose clock is a year fast', async () => {
  const { phoneA, phoneB } = await launchTwoPhones();
  setClocks(0, 365 * 24 * HOUR_MS);
  phoneA.setQuantity(10);
  await syncInOrder(phoneA);
  setClocks(5);

  phoneB.setQuantity(12);
  await syncInOrder(phoneB, phoneA);

  expect(phoneA.getItems()[0].quantity).toBe(12);
});

test('an edit made while its record is being sent reaches the server', async () => {
  const { account, item, phoneA } = await launchTwoPhones();
  phoneA.network.interceptOnce(/PUT \/items/, async (_request, forward) => {
    phoneA.setQuantity(11);
    return forward();
  });

  phoneA.setQuantity(10);
  await syncInOrder(phoneA);

  expect(account.find('item', item.id).quantity).toBe(11);
});

test('a job deleted on one phone stays deleted after an offline edit on another', async () => {
  const { job, phoneA, phoneB } = await launchTwoPhones();
  phoneB.setOnline(false);
  phoneB.actions.updateJob(job.id, { customerName: 'Dana Ortiz-Reyes' });
  phoneA.actions.deleteJob(job.id);

  await syncInOrder(phoneA, phoneB);

  expect(phoneB.replica.data.jobs).toEqual({});
});

test('changes queued behind an edit of a deleted job still sync', async () => {
  const { account, job, phoneA, phoneB } = await launchTwoPhones();
  phoneB.setOnline(false);
  phoneB.setQuantity(10);
  const newJobId = phoneB.actions.createJob({ customerName: 'Sam Lee' });
  phoneA.actions.deleteJob(job.id);

  await syncInOrder(phoneA, phoneB);

  expect(account.list('job').map(({ id }) => id)).toEqual([newJobId]);
});

test('an offline approval of a scope that changed returns to review with the reason', async () => {
  const { job, phoneA, phoneB } = await launchTwoPhones();
  phoneA.setOnline(false);
  phoneA.actions.approveJob(job.id);
  phoneB.actions.addItems(job.id, [{ area: 'Hall', trade: 'Drywall', description: 'Patch wall' }]);

  await syncInOrder(phoneB, phoneA);

  expect(phoneA.replica.data.jobs[job.id].status).toBe('review');
  expect(phoneA.replica.store.getState().rejectedChanges).toEqual([
    {
      title: 'Couldn’t approve the job for Dana Ortiz',
      reason: 'The scope changed on another phone.',
      jobId: job.id,
    },
  ]);
});

test('an email corrected during processing stays when the worker finishes', async () => {
  const { account, job, phoneA } = await launchTwoPhones();
  phoneA.setOnline(false);
  phoneA.actions.updateJob(job.id, { customerEmail: 'dana.ortiz@example.com' });
  account.updateJob(job.id, { status: 'drafting' });

  await syncInOrder(phoneA);

  expect(phoneA.replica.data.jobs[job.id]).toMatchObject({
    customerEmail: 'dana.ortiz@example.com',
    status: 'drafting',
  });
});

test('reordering on one phone keeps an item edit from another', async () => {
  const { account, job, item, phoneA, phoneB } = await launchTwoPhones();
  const secondItem = seedItem(account, job.id, { description: 'Paint ceiling', quantity: 2 });
  await syncInOrder(phoneA);
  phoneA.setOnline(false);
  phoneB.setQuantity(12);
  setClocks(5);
  phoneA.actions.reorderItems(job.id, [secondItem.id, item.id]);

  await syncInOrder(phoneB, phoneA);

  expect(phoneA.getItems().map(({ quantity }) => quantity)).toEqual([2, 12]);
});

test('an offline link to a rate deleted elsewhere becomes empty', async () => {
  const { account, job, item, phoneA } = await launchTwoPhones();
  const rate = seedRate(account);
  phoneA.setOnline(false);
  phoneA.actions.updateItems(job.id, [{ id: item.id, rateId: rate.id, quantity: 7 }]);
  account.delete('rate', rate.id);

  await syncInOrder(phoneA);

  expect(phoneA.getItems()[0]).toMatchObject({ rateId: null, quantity: 7 });
});
