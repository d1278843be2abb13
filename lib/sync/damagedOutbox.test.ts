import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { launchWorkspace } from '@/jest/launchWorkspace';
import { restartAfterPowerLoss } from '@/jest/powerLoss';
import { flushPromises } from '@/jest/timers';

const MINUTE_MS = 60_000;

async function launchOffline() {
  const { phone, account } = await createSignedInPhone();
  phone.device.isOnline.setValue(false);
  return { phone, account, workspace: await launchWorkspace(phone) };
}

function createJobs({ actions }, customerNames) {
  for (const customerName of customerNames) actions.createJob({ customerName });
}

function listCustomerNames({ replica }) {
  return Object.values(replica.data.jobs).map(({ customerName }) => customerName);
}

test('earlier changes survive a power loss after a burst of writes', async () => {
  const { phone, workspace } = await launchOffline();
  createJobs(workspace, ['Ada', 'Ben']);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  createJobs(workspace, ['Cy', 'Dee', 'Eli']);

  const restartedWorkspace = await restartAfterPowerLoss(phone, workspace);

  expect(listCustomerNames(restartedWorkspace)).toEqual(['Ada', 'Ben']);
});

test.each([1, 7, 20, 29, 45, 61])(
  'with an edit every %i s, a power loss takes at most the last 90 s of edits',
  async (intervalSec) => {
    const editCount = Math.ceil(180 / intervalSec) + 1;
    const { phone, workspace } = await launchOffline();
    for (let index = 0; index < editCount; index += 1) {
      jest.advanceTimersByTime(intervalSec * 1000);
      createJobs(workspace, [`Customer ${index}`]);
    }

    const restartedWorkspace = await restartAfterPowerLoss(phone, workspace);

    const lostEditCount = editCount - listCustomerNames(restartedWorkspace).length;
    expect((lostEditCount - 1) * intervalSec).toBeLessThanOrEqual(90);
  },
);

test('the changes that survive a power loss reach the server', async () => {
  const { phone, account, workspace } = await launchOffline();
  createJobs(workspace, ['Ada']);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  createJobs(workspace, ['Ben']);
  await restartAfterPowerLoss(phone, workspace);

  phone.device.isOnline.setValue(true);
  await flushPromises();

  expect(account.list('job')).toMatchObject([{ customerName: 'Ada' }]);
});

test('a sent change that the backup still holds does not undo a later one', async () => {
  const { phone, account, workspace } = await launchOffline();
  const jobId = workspace.actions.createJob({ customerName: 'Ada' });
  jest.advanceTimersByTime(5 * MINUTE_MS);
  workspace.actions.updateJob(jobId, { customerName: 'Ada Moss' });
  phone.device.isOnline.setValue(true);
  await flushPromises();

  await restartAfterPowerLoss(phone, workspace);

  expect(account.list('job')).toMatchObject([{ customerName: 'Ada Moss' }]);
});

test('power losses in a row keep the last good version', async () => {
  let { phone, workspace } = await launchOffline();
  createJobs(workspace, ['Ada']);
  jest.advanceTimersByTime(5 * MINUTE_MS);

  for (const customerName of ['Ben', 'Cy', 'Dee']) {
    createJobs(workspace, [customerName]);
    workspace = await restartAfterPowerLoss(phone, workspace);
  }

  expect(listCustomerNames(workspace)).toEqual(['Ada']);
});

test('the contractor is told that changes may be missing', async () => {
  const { phone, workspace } = await launchOffline();
  createJobs(workspace, ['Ada']);

  const { replica } = await restartAfterPowerLoss(phone, workspace);

  expect(replica.store.getState().rejectedChanges).toMatchObject([
    { title: 'Your last changes may be missing' },
  ]);
});

test('a write that fails on a full disk loses no earlier change', async () => {
  const { phone, workspace } = await launchOffline();
  createJobs(workspace, ['Ada']);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  phone.device.textFiles.isFull = true;
  createJobs(workspace, ['Ben']);

  expect(listCustomerNames(await launchWorkspace(phone))).toEqual(['Ada']);
});
