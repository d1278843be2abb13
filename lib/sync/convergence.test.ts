import fc from 'fast-check';

import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { seedItem, seedJob } from '@/dev/testing/factories';
import { addPhone, createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { sortItems } from '@/utils/records';

import { getJobDocuments } from './localData';

const SEED = 20270110;
const SCHEDULE_COUNT = 500;
const TIMEOUT_MS = 300_000;
const HOUR_MS = 3_600_000;

// Ids break ties in the order of items, so random ones would make a failure impossible to repeat.
let mockIdCount = 0;
jest.mock('@/lib/createId', () => ({
  createId: () => `00000000-0000-4000-8000-${String(++mockIdCount).padStart(12, '0')}`,
}));

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  targetIndex: fc.nat(5),
  kind: fc.oneof(
    fc.constantFrom('editItem', 'sync'),
    fc.constantFrom(
      'addItem',
      'deleteItem',
      'reorder',
      'approve',
      'editJob',
      'deleteJob',
      'restart',
    ),
  ),
  /** What happens to each request of a sync step, in order. */
  faults: fc.array(fc.constantFrom('none', 'none', 'lostRequest', 'lostReply', 'serverError'), {
    maxLength: 4,
  }),
});
const skewArbitrary = fc.constantFrom(0, 2_500, -HOUR_MS, 365 * 24 * HOUR_MS);
const scheduleArbitrary = fc.record({
  skewsMs: fc.tuple(skewArbitrary, skewArbitrary),
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
});

/** Two phones on one account. Each stays offline except during its sync steps. */
class Simulation {
  serverTimeMs = Date.parse('2027-03-01T09:00:00Z');
  phones = [];
  /** Every description that a phone saved, with the one that it replaced on that phone. */
  edits = [];
  deletedIds = new Set();

  async start(skewsMs) {
    jest.setSystemTime(this.serverTimeMs);
    const api = new MemoryApi(() => this.serverTimeMs);
    this.account = (await createSignedInPhone(api)).account;
    this.account.pageSize = 3;
    for (const { id } of [seedJob(this.account), seedJob(this.account)]) {
      seedItem(this.account, id);
      seedItem(this.account, id);
    }
    for (const skewMs of skewsMs) {
      const fakePhone = await addPhone(api, this.account);
      this.phones.push({ fakePhone, skewMs, workspace: await launchWorkspace(fakePhone) });
      fakePhone.device.isOnline.setValue(false);
    }
  }

  async runStep({ phoneIndex, targetIndex, kind, faults }) {
    const phone = this.phones[phoneIndex];
    this.serverTimeMs += 1_000;
    jest.setSystemTime(this.serverTimeMs + phone.skewMs);
    if (kind === 'sync') return this.syncPhone(phone, faults);
    if (kind === 'restart') return this.restartPhone(phone);
    return this.editData(phone, kind, targetIndex);
  }

  editData(phone, kind, targetIndex) {
    const { actions, replica } = phone.workspace;
    const jobs = Object.values(replica.data.jobs);
    const jobId = jobs[targetIndex % jobs.length]?.id;
    if (!jobId) return;
    const { items } = getJobDocuments(replica.data, jobId);
    const item = items[targetIndex % items.length];
    const description = `Edit at ${this.serverTimeMs}`;
    const recordEdit = (id, replacedDescription) =>
      this.edits.push({ id, jobId, description, replacedDescription, skewMs: phone.skewMs });

    if (kind === 'editItem' && item) {
      actions.updateItems(jobId, [{ id: item.id, description }]);
      recordEdit(item.id, item.description);
    } else if (kind === 'addItem') {
      actions.addItems(jobId, [{ area: 'Hall', trade: 'General', description }]);
      recordEdit(getJobDocuments(replica.data, jobId).items.at(-1).id, null);
    } else if (kind === 'deleteItem' && item) {
      actions.deleteItems(jobId, [item.id]);
      this.deletedIds.add(item.id);
    } else if (kind === 'deleteJob' && targetIndex === 0) {
      actions.deleteJob(jobId);
      this.deletedIds.add(jobId);
    } else if (kind === 'reorder') {
      actions.reorderItems(jobId, items.map(({ id }) => id).reverse());
    } else if (kind === 'approve') {
      actions.approveJob(jobId);
    } else if (kind === 'editJob') {
      actions.updateJob(jobId, { siteAddress: description });
    }
  }

  async syncPhone({ fakePhone, workspace }, faults) {
    const remainingFaults = [...faults];
    fakePhone.network.interceptor = async (_request, forward) => {
      const fault = remainingFaults.shift() ?? 'none';
      if (fault === 'none') return forward();
      if (fault === 'serverError') return { status: 503, body: { code: 'down', message: 'Down' } };
      if (fault === 'lostReply') forward();
      throw new Error(fault);
    };
    fakePhone.device.isOnline.setValue(true);
    await workspace.sync.syncNow().catch(() => undefined);
    fakePhone.device.isOnline.setValue(false);
  }

  async restartPhone(phone) {
    await phone.workspace.sessionStore.getState().suspendSession();
    phone.workspace = await launchWorkspace(phone.fakePhone);
  }

  async finish() {
    for (const phoneIndex of [0, 1, 0])
      await this.runStep({ phoneIndex, kind: 'sync', faults: [] });
    for (const { workspace } of this.phones) await workspace.sync.stop();
  }
}

function expectPhonesToMatchServer({ account, phones }) {
  const serverJobs = account.list('job');
  for (const { workspace } of phones) {
    const { data } = workspace.replica;
    expect(data.jobs).toEqual(Object.fromEntries(serverJobs.map((job) => [job.id, job])));
    for (const { id } of serverJobs) {
      expect(getJobDocuments(data, id).items).toEqual(sortItems(account.listItems(id)));
    }
  }
}

/** An edit may lose only to a delete, a later edit or, with a skewed clock, a concurrent one. */
function expectNoLostChange({ account, edits, deletedIds }) {
  for (const edit of edits) {
    const storedItem = account.find('item', edit.id);
    if (deletedIds.has(edit.id) || deletedIds.has(edit.jobId)) {
      expect(storedItem).toBeUndefined();
      continue;
    }
    const itemEdits = edits.filter(({ id }) => id === edit.id);
    const replacedDescriptions = itemEdits.map(({ replacedDescription }) => replacedDescription);
    const hasTrueClocks = itemEdits.every(({ skewMs }) => skewMs === 0);
    const possibleWinners = (hasTrueClocks ? itemEdits.slice(-1) : itemEdits)
      .map(({ description }) => description)
      .filter((description) => !replacedDescriptions.includes(description));
    expect(possibleWinners).toContain(storedItem.description);
  }
}

test(
  'two phones converge without losing a change under random faults',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async ({ skewsMs, steps }) => {
      const simulation = new Simulation();
      await simulation.start(skewsMs);

      for (const step of steps) await simulation.runStep(step);
      await simulation.finish();

      expectPhonesToMatchServer(simulation);
      expectNoLostChange(simulation);
    });
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
  TIMEOUT_MS,
);
