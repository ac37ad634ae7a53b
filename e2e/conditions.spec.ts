import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { pullToRefresh } from './support/pullToRefresh';

test('a pull gesture refreshes the forecast', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Forecast updated 09:00')).toBeVisible();
  await page.evaluate(() => window.simulator?.fakes.clock.setNowMs(Date.parse('2027-07-10T06:03:00Z')));

  await pullToRefresh(page);

  await expect(page.getByText('Forecast updated 09:03')).toBeVisible();
});

test('the ranking scrolls to its 45th spot', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('spot-rank-1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('spot-rank-45')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a drag across the charts selects the hour', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Best window today' }).click();
  const chart = page.getByRole('img', { name: 'Dive score' });

  await chart.hover({ position: { x: 100, y: 50 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 200, y: 50 } });
  await chart.hover({ position: { x: 320, y: 50 } });
  await page.mouse.up();

  await expect(page.getByText('Sat 23:00')).toBeVisible();
});

test('the cache outlives a reload without a network', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Forecast updated 09:00')).toBeVisible();

  await openApp(page, { network: 'offline', now: '2027-07-11T06:00:00Z' });

  await expect(page.getByText('Offline – data from 10 Jul, 09:00')).toBeVisible();
});
