import { computeUsage } from './usage';

const january = { jobCount: 2, monthlyJobLimit: 3, resetsAt: new Date(2027, 1, 1).toISOString() };
const lastEvening = new Date(2027, 0, 31, 23, 59);
const nextMorning = new Date(2027, 1, 1, 0, 1);

test('a job created offline counts toward the limit', () => {
  const usage = computeUsage(january, [lastEvening.toISOString()], lastEvening);

  expect(usage).toMatchObject({ jobCount: 3, isLimitReached: true });
});

test('the count resets at local midnight without a connection', () => {
  const usage = computeUsage(january, [lastEvening.toISOString()], nextMorning);

  expect(usage).toMatchObject({ jobCount: 0, resetsAt: new Date(2027, 2, 1) });
});

test('a plan without a limit is never full', () => {
  const usage = computeUsage({ ...january, jobCount: 500, monthlyJobLimit: null }, [], lastEvening);

  expect(usage.isLimitReached).toBe(false);
});
