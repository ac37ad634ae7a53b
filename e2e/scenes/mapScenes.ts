import { moveCamera, pressMap, waitForMap } from '../support/mapPage';
import type { Scene, SceneDriver } from './scene';

const CAPE_GRECO_CAMERA = { lat: 34.975, lon: 34.06, zoom: 11.3 };
const CAPE_GRECO_RESERVE = { lat: 34.955, lon: 34.08 };

async function openMap({ page, openTab }: SceneDriver) {
  await openTab('tabs.Map');
  await waitForMap(page);
}

async function openCapeGreco(driver: SceneDriver) {
  await openMap(driver);
  await moveCamera(driver.page, CAPE_GRECO_CAMERA);
}

async function openOwnSpots({ openTab, pressButton }: SceneDriver) {
  await openTab('tabs.More');
  await pressButton('more.OwnSpots.title');
}

async function fillOwnSpotForm(driver: SceneDriver, coordinates: string) {
  await openOwnSpots(driver);
  await driver.pressButton('ownSpots.add');
  await driver.fillField('ownSpots.name', 'Grouper ledge');
  await driver.fillField('ownSpots.coordinates', coordinates);
}

async function saveOwnSpot(driver: SceneDriver, coordinates: string) {
  await fillOwnSpotForm(driver, coordinates);
  await driver.pressButton('ownSpots.save');
}

export const MAP_SCENES: Scene[] = [
  { name: 'map', navigate: openMap },
  { name: 'map-near-zone', query: { position: '34.9775,34.0855' }, navigate: openCapeGreco },
  { name: 'map-inside-zone', query: { position: '34.955,34.08' }, navigate: openCapeGreco },
  { name: 'map-night', query: { now: '2027-07-10T19:00:00Z' }, navigate: openMap },
  { name: 'map-offline-no-permission', query: { network: 'offline', position: 'denied' }, navigate: openMap },
  {
    name: 'map-fallback',
    async navigate(driver) {
      await driver.page.route(/\.pmtiles/, (route) => route.fulfill({ body: 'not an archive' }));
      await openCapeGreco(driver);
    },
  },
  {
    name: 'map-waves',
    async navigate(driver) {
      await openMap(driver);
      await driver.pressButton('map.layers.waves');
    },
  },
  {
    name: 'map-legend',
    async navigate(driver) {
      await openMap(driver);
      await driver.pressButton('map.legend.title');
    },
  },
  {
    name: 'map-zone-sheet',
    async navigate(driver) {
      await openCapeGreco(driver);
      await pressMap(driver.page, CAPE_GRECO_RESERVE);
    },
  },
  {
    name: 'map-spot-sheet',
    async navigate({ page, pressButton }) {
      await page.getByTestId('spot-rank-1').click();
      await pressButton('spot.openOnMap');
      await waitForMap(page);
    },
  },
  { name: 'own-spots-empty', navigate: openOwnSpots },
  { name: 'own-spot-form', navigate: (driver) => fillOwnSpotForm(driver, '34.9918, 34.0772') },
  { name: 'own-spot-inland', navigate: (driver) => saveOwnSpot(driver, '35.17, 33.36') },
  { name: 'own-spots', navigate: (driver) => saveOwnSpot(driver, '34.955, 34.08') },
];
