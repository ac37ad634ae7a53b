import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { pullToRefresh } from './support/pullToRefresh';

test.describe('pull to refresh', () => {
  test.use({ hasTouch: true });

  async function pullByTouch(page: Page): Promise<void> {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 160, y: 320 }] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 160, y: 480 }] });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  for (const [pointerType, pull] of Object.entries({ mouse: pullToRefresh, touch: pullByTouch })) {
    test(`a ${pointerType} drag refreshes Today without pressing what is under it`, async ({ page }) => {
      await openApp(page);
      await expect(page.getByText(/Forecast updated 09:0/)).toBeVisible();
      await page.evaluate(() => window.simulator?.fakes.clock.setNowMs(Date.parse('2027-07-10T06:30:00Z')));

      await pull(page);
      await expect(page.getByText(/Forecast updated 09:3/)).toBeVisible();
      await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
    });
  }
});

test('the date picker returns the chosen Cyprus date', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: 'Add a catch' }).first().click();
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('dialog').getByLabel('Date').fill('2027-07-03');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('3 Jul 2027')).toBeVisible();
});

test('an emergency call is recorded and never dialled', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await page.getByRole('button', { name: 'SOS', exact: true }).click();
  await page.getByRole('button', { name: /^Call 112/ }).click();
  expect(await page.evaluate(() => window.simulator?.fakes.links.dialedNumbers)).toEqual(['112']);
});
