import type { FrameLocator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test.describe('in a phone-sized window', () => {
  test('the app fills the window', async ({ page }) => {
    await openApp(page);
    await expect(page.getByRole('tab')).toHaveCount(5);
    await expect(page.getByLabel('Control panel')).toBeHidden();
  });

  test('storage survives a reload', async ({ page }) => {
    await openApp(page, { notice: undefined });
    await page.getByRole('button', { name: 'Understood' }).click();
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

    await page.reload();
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Understood' })).toBeHidden();
  });

  test('the language parameter seeds the settings', async ({ page }) => {
    await openApp(page, { language: 'el' });
    await expect(page.getByRole('tab', { name: 'Σήμερα' })).toBeVisible();
  });

  test('simulated insets move the header below the status area', async ({ page }) => {
    await openApp(page, { insets: 'on' });
    const sosBox = await page.getByRole('button', { name: 'SOS', exact: true }).boundingBox();
    expect(sosBox?.y).toBeGreaterThanOrEqual(47);
  });

  test('an invalid parameter is named instead of ignored', async ({ page }) => {
    await page.goto('/?position=north');
    await expect(page.getByRole('alert')).toContainText('position=north: Expected latitude,longitude');
  });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  function locateApp(page: Page): FrameLocator {
    return page.frameLocator('iframe');
  }

  test.beforeEach(async ({ page }) => {
    await page.goto('/?now=2027-07-10T06:00:00Z&notice=skip');
    await expect(locateApp(page).getByRole('tab', { name: 'Today' })).toBeVisible();
  });

  test('the panel says that the forecast is a sample', async ({ page }) => {
    await expect(page.getByText('Sample forecast, not real weather')).toBeVisible();
  });

  test('the lock screen shows the time set in the panel', async ({ page }) => {
    await page.getByLabel('Cyprus time').fill('2027-12-01T17:30');
    await page.getByRole('button', { name: 'Set time' }).click();
    await page.getByRole('button', { name: 'Lock screen' }).click();
    await expect(page.getByRole('region', { name: 'Lock screen' })).toContainText('17:3');
  });

  test('erasing storage restarts the app as a first launch on the same phone', async ({ page }) => {
    await page.getByLabel('Network').selectOption('offline');
    await page.getByRole('button', { name: 'Zenobia wreck' }).click();
    await page.getByRole('button', { name: 'Erase storage' }).click();

    await expect(locateApp(page).getByRole('button', { name: 'Understood' })).toBeVisible();
    await expect(page.getByLabel('Network')).toHaveValue('offline');
    await expect(page.getByLabel('Latitude, longitude, accuracy')).toHaveValue('34.8972,33.6575');
  });

  test('an incomplete position is refused with an example', async ({ page }) => {
    await page.getByLabel('Latitude, longitude, accuracy').fill('34.9');
    await page.getByRole('button', { name: 'Set position' }).click();
    await expect(page.getByRole('alert')).toContainText('34.8972,33.6575,8');
  });
});
