import type { Page } from '@playwright/test';

import type { PreviewQuery } from '../dev/previewParameters';
import { expect, test } from './support/fixtures';
import {
  getRenderedValues,
  getRenderedWaveColors,
  moveCamera,
  pressMap,
  waitForMap,
} from './support/mapPage';
import { openApp } from './support/openApp';

const CAPE_GRECO_CAMERA = { lat: 34.965, lon: 34.06, zoom: 11.2 };
const CYCLOPS_CAVE = { lat: 34.99183, lon: 34.07715 };
const INSIDE_CAPE_GRECO_MPA = { lat: 34.956, lon: 34.075 };

async function openMap(page: Page, query: PreviewQuery = { network: 'offline' }) {
  await openApp(page, { position: 'none', ...query });
  await page.getByRole('tab', { name: /Map|Χάρτης/ }).click();
  await waitForMap(page);
  await moveCamera(page, CAPE_GRECO_CAMERA);
}

test('draws the coastline, depths, zones and Greek labels offline', async ({ page }) => {
  await openMap(page, { network: 'offline', language: 'el' });

  expect(await getRenderedValues(page, 'shoreline')).not.toHaveLength(0);
  expect(new Set(await getRenderedValues(page, 'depth-contours', 'depthM'))).toEqual(
    new Set([10, 20, 30, 50, 100, 200]),
  );
  expect(await getRenderedValues(page, 'depth-label-100', 'depthM')).toContain(100);
  expect(await getRenderedValues(page, 'zone-fill')).toContain('kavo-gkreko');
  const capeLabels = await page.evaluate(() =>
    window
      .previewMap!.queryRenderedFeatures({ layers: ['place-label-cape-2'] })
      .map(({ layer }) => layer.type === 'symbol' && String(layer.layout?.['text-field'])),
  );
  expect(capeLabels).toContain('Κάβο Γκρέκο');
});

test('keeps scores legible on the whole-island view', async ({ page }) => {
  await openMap(page);
  await moveCamera(page, { lat: 34.9, lon: 33.3, zoom: 6.8 });

  const pinCount = (await getRenderedValues(page, 'pin')).length;
  expect(pinCount).toBeGreaterThan(5);
  expect(pinCount).toBeLessThan(15);
});

test('a pin opens a sheet that leads to Spot Detail', async ({ page }) => {
  await openMap(page);

  await pressMap(page, CYCLOPS_CAVE);
  await expect(page.getByRole('heading', { name: 'Cyclops Cave' })).toBeInViewport();
  await page.getByRole('button', { name: 'Full forecast' }).click();

  await expect(page.getByRole('button', { name: 'Open on map' })).toBeVisible();
});

test('a zone sheet reaches overlapping zones and closes with a drag', async ({ page }) => {
  await openMap(page);

  await pressMap(page, INSIDE_CAPE_GRECO_MPA);
  await expect(page.getByRole('heading', { name: 'Cape Greco MPA' })).toBeInViewport();
  await page.getByRole('button', { name: 'Next zone here (1/2)' }).click();
  const heading = page.getByRole('heading', { name: /^Cape Greco, / });
  await expect(heading).toBeInViewport();

  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();
  await expect(heading).toBeHidden();
});

test('a long press marks a point', async ({ page }) => {
  await openMap(page);

  await pressMap(page, { lat: 34.96, lon: 34.03 }, 1000);

  await expect(page.getByRole('button', { name: 'Save as my spot' })).toBeInViewport();
  await expect.poll(() => getRenderedValues(page, 'selected-point', 'kind')).toContain('point');
});

test('dragging the slider redraws pins and waves without reloading the style', async ({ page }) => {
  await openMap(page, { network: 'online' });
  await page.getByRole('button', { name: 'Waves', exact: true }).click();
  await expect.poll(() => getRenderedValues(page, 'wind-detail')).toContain('fam-05');
  await expect.poll(() => getRenderedWaveColors(page)).not.toHaveLength(0);
  await waitForMap(page);
  const initialPinValues = await getRenderedValues(page, 'pin', 'v');
  const initialWaveColors = await getRenderedWaveColors(page);
  const initialSource = await page.evaluateHandle(() => window.previewMap!.getSource('pack'));

  const slider = (await page.getByRole('slider', { name: 'Forecast hour' }).boundingBox())!;
  await page.mouse.move(slider.x + 16, slider.y + 20);
  await page.mouse.down();
  // Hour 87 is midnight on Tuesday.
  await page.mouse.move(slider.x + (slider.width * 87) / 167, slider.y + 20, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => getRenderedValues(page, 'pin', 'v')).not.toEqual(initialPinValues);
  await expect.poll(() => getRenderedWaveColors(page)).not.toEqual(initialWaveColors);
  expect(await initialSource.evaluate((source) => source === window.previewMap!.getSource('pack'))).toBe(
    true,
  );
});

test('a corrupt pack falls back to the bundled coastline with a toast', async ({ page }) => {
  await page.route(/\.pmtiles/, (route) => route.fulfill({ body: 'not an archive' }));
  await openApp(page, { network: 'offline', position: '34.956,34.075' });
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText("Couldn't load the detailed map.")).toBeVisible();
  await expect.poll(() => getRenderedValues(page, 'zone-fill')).toContain('kavo-gkreko');
  await expect.poll(() => getRenderedValues(page, 'shoreline')).not.toHaveLength(0);
});
