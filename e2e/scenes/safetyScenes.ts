import type { MessageKey } from '../../src/i18n/translate';
import type { Scene, SceneDriver } from './scene';

async function openFromMore({ openTab, pressButton }: SceneDriver, ...keys: MessageKey[]) {
  await openTab('tabs.More');
  for (const key of keys) await pressButton(key);
}

async function runTimerUntil(driver: SceneDriver, isoTime: string) {
  await openFromMore(driver, 'timer.title', 'timer.start', 'timer.notice.confirm');
  await driver.getButton(driver.t('timer.pause')).waitFor();
  await driver.resumeAt(isoTime);
}

function openEmergency({ page }: SceneDriver) {
  return page.getByRole('button', { name: 'SOS', exact: true }).click();
}

export const SAFETY_SCENES: Scene[] = [
  { name: 'more', navigate: openFromMore },
  { name: 'settings', navigate: (driver) => openFromMore(driver, 'settings.summary') },
  { name: 'about', navigate: (driver) => openFromMore(driver, 'about.summary') },
  { name: 'safety-notice', navigate: (driver) => openFromMore(driver, 'safety.title') },
  { name: 'timer-setup', navigate: (driver) => openFromMore(driver, 'timer.title') },
  { name: 'timer-notice', navigate: (driver) => openFromMore(driver, 'timer.title', 'timer.start') },
  { name: 'timer', navigate: (driver) => runTimerUntil(driver, '2027-07-10T06:04:55Z') },
  {
    name: 'timer-notifications-denied',
    query: { notifications: 'denied' },
    navigate: (driver) => runTimerUntil(driver, '2027-07-10T06:01:30Z'),
  },
  {
    name: 'timer-abort',
    async navigate(driver) {
      await runTimerUntil(driver, '2027-07-10T06:01:30Z');
      await driver.pressButton('timer.pause');
      await driver.pressButton('timer.end');
    },
  },
  { name: 'timer-done', navigate: (driver) => runTimerUntil(driver, '2027-07-10T07:00:00Z') },
  {
    name: 'timer-history-empty',
    navigate: (driver) => openFromMore(driver, 'timer.title', 'timer.history.title'),
  },
  {
    name: 'timer-history',
    query: { data: 'sample' },
    navigate: (driver) => openFromMore(driver, 'timer.title', 'timer.history.title'),
  },
  {
    name: 'crash',
    // An invalid time makes Today throw while it renders.
    navigate: ({ page }) => page.evaluate(() => window.simulator!.stores.device.setState({ nowMs: NaN })),
    query: { network: 'offline' },
  },
  { name: 'emergency', navigate: openEmergency },
  { name: 'emergency-no-permission', query: { position: 'denied' }, navigate: openEmergency },
  { name: 'emergency-no-fix', query: { position: 'none' }, navigate: openEmergency },
  { name: 'emergency-outside-cyprus', query: { position: '33.82,35.49' }, navigate: openEmergency },
  {
    name: 'emergency-old-fix',
    async navigate(driver) {
      await openEmergency(driver);
      await driver.page.evaluate(() => window.simulator!.fakes.location.setPosition(null));
      await driver.resumeAt('2027-07-10T06:12:00Z');
    },
  },
  {
    name: 'emergency-no-dialer',
    async navigate(driver) {
      await driver.page.evaluate(() => (window.simulator!.fakes.links.shouldFail = true));
      await openEmergency(driver);
      await driver.getButton('112').first().click();
    },
  },
  {
    name: 'first-aid',
    async navigate(driver) {
      await openEmergency(driver);
      await driver.pressButton('emergency.topics.blackout');
    },
  },
];
