import type { Page } from '@playwright/test';

import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { MapCamera } from '../../src/lib/map/camera';

export async function waitForMap(page: Page): Promise<void> {
  await page.waitForFunction(() => window.previewMap !== undefined);
  await page.evaluate(async () => {
    window.previewMap!.triggerRepaint();
    await window.previewMap!.once('idle');
  });
}

export async function moveCamera(page: Page, camera: MapCamera): Promise<void> {
  await page.evaluate(
    ({ lat, lon, zoom }) => void window.previewMap!.jumpTo({ center: [lon, lat], zoom }),
    camera,
  );
  await waitForMap(page);
}

export async function pressMap(page: Page, position: Coordinates, durationMs = 0): Promise<void> {
  const { x, y } = await page.evaluate(({ lat, lon }) => window.previewMap!.project([lon, lat]), position);
  await page.mouse.click(x, y, { delay: durationMs });
}

/** The `property` of each feature that the layer has drawn in the view. */
export function getRenderedValues(page: Page, layerId: string, property = 'id'): Promise<unknown[]> {
  return page.evaluate(
    ([layer, name]) =>
      window.previewMap
        ?.queryRenderedFeatures({ layers: [layer] })
        .map(({ properties }) => properties[name]) ?? [],
    [layerId, property],
  );
}

export function getRenderedWaveColors(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window
      .previewMap!.queryRenderedFeatures()
      .flatMap(({ source, layer }) =>
        source === 'waves' && layer.type === 'fill' ? String(layer.paint?.['fill-color']) : [],
      ),
  );
}
