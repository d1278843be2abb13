import { act, screen } from '@testing-library/react-native';

import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import type { Changes } from '@/lib/api/generated';
import type { Job, ScopeItem } from '@/types/records';

import { renderApp } from './renderApp';
import { pressButton } from './userActions';

const SEGMENTS = [
  { startSec: 4, endSec: 9, speaker: null, text: 'We want new counters.' },
  { startSec: 72, endSec: 76, speaker: null, text: 'The pantry door sticks.' },
];
export const RECORDED_JOB = {
  recording: { id: 'recording', durationSec: 90, sizeBytes: 1000 },
  possiblyMissedSegmentIndexes: [1],
};
export const WALLS = { description: 'Paint walls' };
export const COUNTERS = {
  description: 'Install counters',
  flag: 'unclear',
  flagReason: 'Which material?',
  sourceSegmentIdx: 0,
} as const;
export const TEMPLATE_TASKS = ['Install backsplash', 'Install cabinets'].map((description) => ({
  description,
  flag: 'assumed' as const,
  flagReason: 'From the template.',
}));

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

/** Seeds a job in review. `open` launches the app and opens the job's scope. */
export async function seedScope(items: Partial<ScopeItem>[], jobFields: Partial<Job> = {}) {
  const { phone, account } = await createSignedInPhone();
  const { id: jobId, recording, updatedAt } = seedJob(account, jobFields);
  for (const item of items) seedItem(account, jobId, item);
  if (recording) {
    account.save('transcript', jobId, { jobId, language: 'en', segments: SEGMENTS, updatedAt });
  }
  async function open() {
    await renderApp(phone);
    await pressButton(/418 Alder Lane/);
  }
  return { phone, account, jobId, open, listItems: () => account.listItems(jobId) };
}

export async function openScope(items: Partial<ScopeItem>[], jobFields: Partial<Job> = {}) {
  const scope = await seedScope(items, jobFields);
  await scope.open();
  return scope;
}

/** Opens a job that arrived on the first page of the first sync, then goes offline. */
export async function openScopeDuringFirstSync() {
  const { phone, open } = await seedScope([]);
  phone.network.interceptor = async (request, forward) => {
    if (request.url.searchParams.get('cursor') !== '0') throw new Error('The request was lost.');
    const { status, body } = forward();
    return { status, body: { ...(body as Changes), hasMore: true } };
  };
  await open();
  await act(async () => phone.device.isOnline.setValue(false));
}
