import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_SETTLE_MS = 350;
const LARGE_TEXT_SCALE = 1.5;

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 390, height: 844 };
const LARGE = { width: 430, height: 932 };

/** Runs in the page. Scales every text as the system setting would, through one style tag. */
function scaleText(scale: number): void {
  const rules = [
    ...document.querySelectorAll<HTMLElement>('[dir], [dir]:not(html) span, input, textarea'),
  ].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
  });
  document.head.insertAdjacentHTML('beforeend', `<style id="large-text">${rules.join('')}</style>`);
}

async function takeScreenshot(page: Page, filePath: string): Promise<Buffer> {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  return page.screenshot({ path: filePath });
}

async function writeContactSheet(page: Page, images: Buffer[], filePath: string): Promise<void> {
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 1620, height: 900 });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="margin:10px;background:#888;display:flex;flex-wrap:wrap;gap:10px;align-items:start">${tags.join('')}`,
  );
  await writeFile(filePath, await sheet.screenshot({ fullPage: true }));
  await sheet.close();
}

/**
 * Saves the current screen at three sizes in light and dark, and at 150% text, under
 * `screenshots/<name>/`, with all seven on one sheet as `screenshots/<name>.png`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(directory, { recursive: true });
  const images: Buffer[] = [];

  await page.evaluate(scaleText, LARGE_TEXT_SCALE);
  images.push(await takeScreenshot(page, path.join(directory, 'large-text.png')));
  await page.evaluate(() => document.getElementById('large-text')?.remove());

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of [SMALL, MEDIUM, LARGE]) {
      await page.setViewportSize(size);
      const filePath = path.join(directory, `${colorScheme}-${size.width}.png`);
      images.push(await takeScreenshot(page, filePath));
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(MEDIUM);
  await writeContactSheet(page, images, `${directory}.png`);
}

/** Captures the screen once it shows `text`. */
export async function captureState(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}
