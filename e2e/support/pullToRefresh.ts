import type { Page } from '@playwright/test';

/** Drags down with the mouse over a list that is scrolled to its top. */
export async function pullToRefresh(page: Page): Promise<void> {
  await page.mouse.move(160, 320);
  await page.mouse.down();
  await page.mouse.move(160, 480, { steps: 5 });
  await page.mouse.up();
}
