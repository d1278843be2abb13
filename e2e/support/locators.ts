import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the page, so only a visible field matches. */
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** The row that holds `handle`, once a reorderable list has raised it for a drag. */
export function getRaisedRow(handle: Locator): Locator {
  return handle.locator('xpath=ancestor::*[contains(@style, "z-index: 999")]');
}
