import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { NEW_JOB_STATE } from '@/lib/sync/applyOperation';
import type { Changes } from '@/lib/api/generated';
import * as api from '@/lib/api/generated';
import type { Job } from '@/types/records';

import { captureScreen } from '../support/captureScreen';
import { expect, openApp, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import type { TestAccount } from '../support/testAccount';

const CHANGES_URL = /\/changes\?/;
const JOB_URL = /\/jobs\/[^/]+$/;
const SEARCH_URL = /\/search\?/;

const getPastTime = (dayCount: number) => subDays(new Date(), dayCount).toISOString();

async function createQuotedJob(account: TestAccount): Promise<void> {
  const fields = { customerName: 'Marcus Whitfield', siteAddress: '72 Quarry Road, Medford' };
  const jobId = await account.createJob(fields, [{ description: 'Paint around the kitchen sink' }]);
  const [item] = await account.listItems(jobId);
  const { scopeHash } = await account.getJob(jobId);
  await account.approveJob(jobId);
  const line = { scopeItemId: item!.id, itemHash: scopeHash, quantity: 1, unitPrice: 1_248_000 };
  const lines = [
    { ...line, isQuantityDefaulted: false, rateId: null, rateName: null, isOverride: true },
  ];
  const body = {
    jobId,
    kind: 'quote' as const,
    scopeHash,
    taxRatePct: 0,
    lines,
    updatedAt: getPastTime(0),
  };
  await api.putQuote({ ...account.getOptions(randomUUID()), body });
}

async function createFlaggedJob(account: TestAccount): Promise<void> {
  const flag = { flag: 'unclear' as const, flagReason: 'No size was given.' };
  const fields = { customerName: 'Dana Ortiz', siteAddress: '418 Alder Lane, Portland' };
  await account.createJob(fields, [flag, flag, { description: 'Replace kitchen sink' }]);
}

/** Adds jobs to the first pull, in statuses that the worker passes through too quickly to capture. */
async function addJobsToFirstPull(page: Page, jobs: Partial<Job>[]): Promise<void> {
  await page.route(/\/changes\?cursor=0/, async (route) => {
    const response = await route.fetch();
    const changes: Changes = await response.json();
    for (const [index, fields] of jobs.entries()) {
      const times = { createdAt: getPastTime(index * 3), updatedAt: getPastTime(0) };
      const details = {
        customerName: '',
        customerEmail: null,
        siteAddress: null,
        templateId: null,
      };
      changes.jobs.push({ ...NEW_JOB_STATE, id: randomUUID(), ...times, ...details, ...fields });
    }
    await route.fulfill({ response, json: changes });
  });
}

test('jobs before the first job', async ({ page, account }) => {
  await page.route(CHANGES_URL, () => undefined);
  await openApp(page, account);
  await expect(page.getByLabel('Loading jobs')).toBeVisible();
  await captureScreen(page, 'jobs-loading');

  await page.route(CHANGES_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Couldn’t load your jobs')).toBeVisible();
  await captureScreen(page, 'jobs-error');

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'jobs-first-sync-offline');

  await page.unroute(CHANGES_URL);
  await page.context().setOffline(false);
  await expect(page.getByText('Record your first walkthrough')).toBeVisible();
  await captureScreen(page, 'jobs-empty');
});

test('jobs in every status', async ({ page, account }) => {
  await createQuotedJob(account);
  await createFlaggedJob(account);
  await addJobsToFirstPull(page, [
    {
      status: 'transcribing',
      progressPct: 62,
      customerName: 'Priya Raman',
      siteAddress: '9 Birchwood Court',
    },
    {
      status: 'sent',
      sentAt: getPastTime(2),
      customerName: 'Linh Nguyễn',
      siteAddress: '1550 Harbor View Drive',
    },
    { status: 'failed', failureReason: 'No speech detected' },
    { status: 'queued', isOverLimit: true, customerName: 'Tom Becker' },
    {
      customerName:
        'Alexandria Montgomery-Featherstonehaugh and the Lakeside Homeowners Association',
      siteAddress:
        '12840 North Meadowbrook Terrace Boulevard, Building C, Unit 1204, Lake Oswego, Oregon',
    },
  ]);
  await openApp(page, account);
  await expect(page.getByText('2 open flags')).toBeVisible();
  await captureScreen(page, 'jobs-list');

  await page.getByText('Marcus Whitfield').hover();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'jobs-list-end');
});

test('job menu', async ({ page, account }) => {
  await createFlaggedJob(account);
  await openApp(page, account);
  await getButton(page, 'Options for Dana Ortiz').click();
  await captureScreen(page, 'jobs-menu');

  await getButton(page, 'Edit details').click();
  await page.getByLabel('Customer email').fill('dana@');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'jobs-details');

  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'jobs-details-discard');

  await getButton(page, 'Discard').click();
  await getButton(page, 'Options for Dana Ortiz').click();
  await getButton(page, 'Delete job').click();
  await expect(page.getByText('Delete this job?')).toBeVisible();
  await captureScreen(page, 'jobs-delete');
});

test('job search and the plan limit', async ({ page, account }) => {
  const jobId = await account.createJob({
    customerName: 'Priya Raman',
    siteAddress: '9 Birchwood Court',
  });
  await account.uploadRecording(jobId, 'kitchen-short.wav');
  await createQuotedJob(account);
  await createFlaggedJob(account);
  await expect
    .poll(async () => (await account.getJob(jobId)).status, { timeout: 90_000 })
    .toBe('review');
  await openApp(page, account);
  await expect(page.getByText('3 of 3 jobs this month')).toBeVisible();
  await captureScreen(page, 'jobs-limit');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('sink');
  await expect(page.getByRole('button', { name: /^Said at/ })).toBeVisible();
  await captureScreen(page, 'jobs-search');

  await page.route(SEARCH_URL, () => undefined);
  await searchField.fill('priya');
  await expect(page.getByText('Searching transcripts')).toBeVisible();
  await captureScreen(page, 'jobs-search-loading');

  await page.route(SEARCH_URL, (route) => route.abort());
  await searchField.fill('dana');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'jobs-search-error');

  await page.context().setOffline(true);
  await searchField.fill('gazebo');
  await captureScreen(page, 'jobs-search-offline');
});

test('changes that cannot sync', async ({ page, account }) => {
  await createFlaggedJob(account);
  await openApp(page, account);
  await getButton(page, 'Options for Dana Ortiz').click();
  await getButton(page, 'Edit details').click();
  await page.getByLabel('Site address').fill('9 Birchwood Court');
  await page.route(JOB_URL, (route) => route.abort());
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Sync now')).toBeVisible();
  await captureScreen(page, 'jobs-unreachable');

  const json = { code: 'invalid_input', message: 'The site address is too long.' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(JOB_URL, (route) => route.fulfill({ status: 400, json, headers }));
  await page.reload();
  await expect(page.getByText(json.message)).toBeVisible();
  await captureScreen(page, 'jobs-rejected-change');
});

test('new job', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'New job').click();
  await captureScreen(page, 'new-job');

  await getButton(page, 'Start').click();
  await captureScreen(page, 'new-job-invalid');

  await getButton(page, 'Job type, No template').click();
  await captureScreen(page, 'new-job-type');
});
