import type { Job, ScopeItem } from '@/types/records';

import { seedItem } from '../testing/factories';
import type { MemoryAccount } from './memoryAccount';

const LINES = [
  'In the kitchen, paint the walls, 400 square feet.',
  'New countertops, either quartz or granite.',
];
const LINE_DURATION_SEC = 4;

const ITEMS: Partial<ScopeItem>[] = [
  { description: 'Paint walls', quantity: 400, unit: 'sq ft', sourceSegmentIdx: 0 },
  {
    trade: 'Countertops',
    description: 'Install countertops',
    quantity: null,
    unit: null,
    flag: 'unclear',
    flagReason: 'Confirm the material: quartz or granite.',
    sourceSegmentIdx: 1,
  },
];

/** Finishes at once with a fixed transcript and items, followed by the template's tasks. */
export function processAudio(
  account: MemoryAccount,
  jobId: string,
  { hasSpeech }: { hasSpeech: boolean },
): Job {
  if (!hasSpeech) {
    return account.updateJob(jobId, { status: 'failed', failureReason: 'No speech detected' });
  }
  const segments = LINES.map((text, index) => ({
    startSec: index * LINE_DURATION_SEC,
    endSec: (index + 1) * LINE_DURATION_SEC,
    speaker: null,
    text,
  }));
  account.save('transcript', jobId, { jobId, language: 'en', segments, updatedAt: account.now });

  for (const item of ITEMS) seedItem(account, jobId, item);
  const template = account.find('template', account.getJob(jobId).templateId ?? '');
  for (const task of template?.tasks ?? []) {
    const flagReason = 'Not mentioned in the walkthrough.';
    seedItem(account, jobId, { ...task, quantity: null, unit: null, flag: 'assumed', flagReason });
  }
  return account.updateJob(jobId, { status: 'review' });
}
