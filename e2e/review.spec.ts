import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { draftFromAudio, KITCHEN_TEMPLATE_ID, openScope } from './support/review';
import { getAudioPath } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getRaisedRow } from './support/locators';

const WAV_BYTES_PER_SECOND = 32_000;

/** Returns the 16-bit mono fixture as a WAV file that starts with `silenceSec` of silence. */
async function delayFixture(fileName: string, silenceSec: number): Promise<Blob> {
  const fixture = await readFile(getAudioPath(fileName));
  const headerSize = fixture.indexOf('data') + 8;
  const silence = Buffer.alloc(Math.round(silenceSec * WAV_BYTES_PER_SECOND));
  const wav = Buffer.concat([
    fixture.subarray(0, headerSize),
    silence,
    fixture.subarray(headerSize),
  ]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - headerSize, headerSize - 4);
  return new Blob([wav]);
}

/** Returns the position that the browser's audio element played from, after a second of sound. */
async function waitForPlaybackStartSec(page: Page): Promise<number> {
  const audio = page.locator('audio');
  await expect
    .poll(() =>
      audio.evaluate(({ played }: HTMLAudioElement) =>
        played.length > 0 ? played.end(0) - played.start(0) : 0,
      ),
    )
    .toBeGreaterThan(1);
  return audio.evaluate(({ played }: HTMLAudioElement) => played.start(0));
}

test('acceptance check 5: Approve is disabled until both flags are resolved', async ({
  page,
  account,
}) => {
  const jobId = await account.createJob({}, [
    { description: 'Install countertops', flag: 'unclear', flagReason: 'Which material?' },
    { description: 'Haul away debris', flag: 'assumed', flagReason: 'Not mentioned.' },
  ]);
  await openScope(page, account);
  await expect(getButton(page, 'Approve')).toBeDisabled();

  await getButton(page, /^Install countertops/).click();
  await getButton(page, 'Resolve flag').click();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await getButton(page, '1 open flag').click();
  await getButton(page, 'Keep').click();
  await getButton(page, 'Approve').click();

  await expect(getButton(page, 'Preview proposal')).toBeVisible();
  await expect.poll(async () => (await account.getJob(jobId)).status).toBe('approved');
});

test('acceptance check 10: a Kitchen task that was never mentioned is flagged Assumed', async ({
  page,
  account,
}) => {
  const jobId = await account.createJob({ templateId: KITCHEN_TEMPLATE_ID });
  await draftFromAudio(account, jobId, 'kitchen-short.wav');
  await openScope(page, account);
  // A tall window mounts every row of the virtualized list.
  await page.setViewportSize({ width: 390, height: 3000 });

  await expect(getButton(page, /backsplash.*, Assumed,/i).first()).toBeVisible();
  await expect(getButton(page, /^Replace.* sink/i)).not.toHaveAccessibleName(/Assumed/);
});

test('acceptance check 11: tapping the line at 01:12 plays the audio from 01:12', async ({
  page,
  account,
}) => {
  const jobId = await account.createJob();
  await draftFromAudio(account, jobId, await delayFixture('kitchen-short.wav', 72.5));
  await openScope(page, account);

  await page.getByRole('tab', { name: 'Transcript' }).click();
  await getButton(page, /^01:12,/).click();

  expect(Math.floor(await waitForPlaybackStartSec(page))).toBe(72);
});

test('the next flag starts at its top after the last one was scrolled', async ({
  page,
  account,
}) => {
  const flag = {
    flag: 'unclear',
    flagReason: 'Which finish did they choose? '.repeat(15),
  } as const;
  await account.createJob({}, [flag, { ...flag, trade: 'Tile' }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await openScope(page, account);
  await getButton(page, '2 open flags').click();
  await page
    .getByText(flag.flagReason)
    .last()
    .evaluate((reason) => reason.scrollIntoView());

  await getButton(page, 'Keep').click();

  await expect(page.getByText('Kitchen · Tile')).toBeInViewport();
});

test('scrubbing chooses where the audio plays from', async ({ page, account }) => {
  const jobId = await account.createJob();
  await draftFromAudio(account, jobId, await delayFixture('kitchen-short.wav', 32));
  await openScope(page, account);
  await page.getByRole('tab', { name: 'Transcript' }).click();

  // The click lands in the middle of the 40-second track.
  await page.getByRole('slider', { name: 'Audio position' }).click();
  await getButton(page, 'Play').click();

  expect(await waitForPlaybackStartSec(page)).toBeCloseTo(20, -1);
});

test('dragging an item into another area moves it there', async ({ page, account }) => {
  const jobId = await account.createJob({}, [
    { area: 'Kitchen', description: 'Paint walls' },
    { area: 'Kitchen', description: 'Paint vanity' },
    { area: 'Bathroom', description: 'Paint ceiling' },
  ]);
  await openScope(page, account);
  await getButton(page, 'Reorder').click();

  await getButton(page, 'Drag Paint vanity').hover();
  await page.mouse.down();
  const target = await getButton(page, 'Drag Paint ceiling').boundingBox();
  await expect(getRaisedRow(getButton(page, 'Drag Paint vanity'))).toBeVisible();
  await page.mouse.move(target?.x ?? 0, (target?.y ?? 0) + 50, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(async () =>
      (await account.listItems(jobId)).map((item) => `${item.area}: ${item.description}`),
    )
    .toEqual(['Kitchen: Paint walls', 'Bathroom: Paint ceiling', 'Bathroom: Paint vanity']);
});

test('a deleted item that is restored with Undo reaches the server again', async ({
  page,
  account,
}) => {
  const jobId = await account.createJob({}, [
    { description: 'Paint walls', quantity: 400 },
    { description: 'Paint ceiling' },
  ]);
  const [{ id: deletedId } = { id: '' }] = await account.listItems(jobId);
  await openScope(page, account);

  await getButton(page, 'Options for Paint walls').click();
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Undo').click();

  await expect
    .poll(() => account.listItems(jobId))
    .toMatchObject([
      { id: expect.not.stringMatching(deletedId), description: 'Paint walls', quantity: 400 },
      { description: 'Paint ceiling' },
    ]);
});
