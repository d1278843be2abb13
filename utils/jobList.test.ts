import { NEW_JOB_STATE } from '@/lib/sync/applyOperation';
import type { Job } from '@/types/records';

import { filterJobs, findJobs, listFilterOptions, sortJobsNewestFirst } from './jobList';

const createJob = (fields: Partial<Job>) =>
  ({ ...NEW_JOB_STATE, customerName: '', siteAddress: null, ...fields }) as Job;

test('sorts jobs newest first', () => {
  const older = createJob({ createdAt: '2027-01-09T23:59:59.999Z' });
  const newer = createJob({ createdAt: '2027-01-10T00:00:00.000Z' });
  expect(sortJobsNewestFirst({ older, newer })).toEqual([newer, older]);
});

describe('findJobs', () => {
  const job = createJob({ customerName: 'Nguyễn O’Brien-Peña', siteAddress: '12 Søndre Lane' });
  const otherJob = createJob({ customerName: 'Dana Ortiz' });

  test.each([
    ['case', 'BRIEN'],
    ['accents in the name', 'nguyen'],
    ['accents in the query', 'láne'],
    ['a letter with a stroke', 'sondre'],
    ['the kind of apostrophe', "o'brien"],
    ['a missing apostrophe', 'obrien'],
    ['word order across name and address', ' lane, pena '],
  ])('ignores %s', (_name, query) => {
    expect(findJobs([job, otherJob], query)).toEqual([job]);
  });

  test('requires every word of the query', () => {
    expect(findJobs([job, otherJob], 'dana lane')).toEqual([]);
  });

  test('returns every job for a blank query', () => {
    expect(findJobs([job, otherJob], '  ')).toEqual([job, otherJob]);
  });
});

describe('filters', () => {
  const statuses = ['queued', 'transcribing', 'drafting', 'sent'] as const;
  const jobs = statuses.map((status) => createJob({ status }));

  test('the processing filter holds queued, transcribing and drafting jobs', () => {
    expect(filterJobs(jobs, 'processing')).toEqual(jobs.slice(0, 3));
  });

  test('offers only the filters that have jobs', () => {
    expect(listFilterOptions(jobs, 'all').map(({ label, count }) => [label, count])).toEqual([
      ['All', 4],
      ['Sent', 1],
      ['Processing', 3],
    ]);
  });

  test('keeps the selected filter when it has no jobs', () => {
    expect(listFilterOptions(jobs, 'failed')).toContainEqual({
      value: 'failed',
      label: 'Failed',
      count: 0,
    });
  });
});
