import type { Scene, SceneDriver } from './scene';

const MONDAY_NOON = '2027-07-12T09:00:00Z';

async function goOfflineUntil({ page, t, resumeAt }: SceneDriver, isoTime: string) {
  await page.getByText(t('today.status.updated', { time: '09:00' })).waitFor();
  await page.evaluate(() => window.simulator!.fakes.network.setConnected(false));
  await resumeAt(isoTime);
}

async function openTopSpot({ page }: SceneDriver) {
  await page.getByTestId('spot-rank-1').click();
}

async function openTrip(driver: SceneDriver) {
  await openTopSpot(driver);
  await driver.pressButton('trip.start');
}

async function startTrip(driver: SceneDriver) {
  await openTrip(driver);
  await driver.getButton(driver.t('trip.plan.share')).waitFor();
  await driver.pressButton('trip.start');
}

export const CONDITION_SCENES: Scene[] = [
  { name: 'welcome', query: { notice: undefined } },
  { name: 'today' },
  { name: 'today-first-launch', query: { access: 'undetermined' } },
  { name: 'today-loading', query: { forecast: 'timeout' } },
  { name: 'today-offline', query: { network: 'offline' } },
  { name: 'today-partial', query: { forecast: 'partial' } },
  { name: 'today-storm', query: { forecast: 'storm' } },
  { name: 'today-night', query: { now: '2027-07-12T19:00:00Z', position: 'none' } },
  { name: 'today-zone-alert', query: { position: '34.955,34.08' } },
  { name: 'today-stale', navigate: (driver) => goOfflineUntil(driver, '2027-07-11T06:00:00Z') },
  { name: 'today-expired', navigate: (driver) => goOfflineUntil(driver, '2027-07-18T06:00:00Z') },
  { name: 'today-later-day', navigate: ({ getButton }) => getButton(/^\S+ 12$/).click() },
  {
    name: 'today-no-matches',
    async navigate({ pressButton, fillField }) {
      await pressButton('today.openSearch');
      await fillField('today.searchPlaceholder', 'Atlantis');
    },
  },
  { name: 'week', navigate: ({ pressButton }) => pressButton('week.title') },
  {
    name: 'week-offline',
    query: { network: 'offline' },
    navigate: ({ pressButton }) => pressButton('week.title'),
  },
  { name: 'spot', navigate: openTopSpot },
  { name: 'spot-storm', query: { forecast: 'storm' }, navigate: openTopSpot },
  { name: 'spot-offline', query: { network: 'offline' }, navigate: openTopSpot },
  {
    name: 'spot-stale',
    async navigate(driver) {
      await goOfflineUntil(driver, MONDAY_NOON);
      await openTopSpot(driver);
    },
  },
  {
    name: 'spot-sun-and-moon',
    async navigate(driver) {
      await openTopSpot(driver);
      await driver.page.getByText(driver.t('spot.sea'), { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'trip-plan', navigate: openTrip },
  { name: 'trip-storm', query: { forecast: 'storm' }, navigate: openTrip },
  { name: 'trip-running', navigate: startTrip },
  {
    name: 'trip-permissions-denied',
    query: { position: 'denied', notifications: 'denied' },
    navigate: startTrip,
  },
  {
    name: 'trip-bar',
    async navigate(driver) {
      await startTrip(driver);
      await driver.getButton(driver.t('trip.end')).waitFor();
      await driver.page.reload();
      await driver.openTab('tabs.Log');
    },
  },
];
