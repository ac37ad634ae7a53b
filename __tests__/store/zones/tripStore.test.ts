import { millisecondsInMinute } from 'date-fns/constants';

import type { FakePosition } from '../../../dev/fakes/createFakeLocation';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { formatClockTime } from '../../../src/lib/time/cyprusTime';
import { startStores } from '../../../src/store/stores';
import { POSITIONS } from '../../support/positions';

const FIX_INTERVAL_MS = 5000;
const SPOOFED_POSITION = { lat: 33.82, lon: 35.49 };

/** Starts a trip at 09:00 and locks the screen. */
async function startLockedTrip() {
  const services = createFakeServices({ isConnected: false });
  const { stores, stopStores } = startStores(services);
  await stores.location.getState().refreshAccess();
  await stores.trip.getState().load();
  await stores.trip.getState().startTrip({
    spotId: 'lim-08',
    spotName: { en: 'Pissouri Bay', el: 'Κόλπος Πισσουρίου' },
    position: POSITIONS.openWater,
    dueBackAtMs: Date.parse('2027-07-10T12:00+03:00'),
    closesAtMs: Date.parse('2027-07-10T20:04+03:00'),
  });
  services.lifecycle.setForeground(false);
  return { services, stores, stopStores };
}

/** With a `null` position, time passes without a fix. */
async function emitFixes({ location }: FakeServices, position: FakePosition | null, durationMin: number) {
  for (let elapsedMs = 0; elapsedMs < durationMin * millisecondsInMinute; elapsedMs += FIX_INTERVAL_MS) {
    location.setPosition(position);
    await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
  }
}

function listNotifications({ notifier }: FakeServices) {
  return notifier.getDelivered().map(({ atMs, title }) => `${formatClockTime(atMs)} ${title}`);
}

beforeEach(() => jest.useFakeTimers());

describe('a process that never rendered the app', () => {
  it('notifies of a closed zone for the stored trip, in the stored language', async () => {
    const { services, stores, stopStores } = await startLockedTrip();
    await stores.settings.getState().changeSettings({ language: 'el' });
    stopStores();

    startStores(services);
    await emitFixes(services, POSITIONS.zenobiaWreck, 1);

    expect(listNotifications(services)).toEqual(['09:00 Μέσα σε ζώνη υφάλου ή ναυαγίου']);
    expect(services.backgroundLocation.isRunning()).toBe(true);
  });
});

describe('the GPS watchdog', () => {
  it.each([
    ['inaccurate fixes', { ...POSITIONS.zenobiaWreck, accuracyM: 120 }],
    ['spoofed fixes', SPOOFED_POSITION],
    ['no fixes', null],
  ])('warns once after 5 minutes of %s', async (_name, position) => {
    const { services } = await startLockedTrip();

    await emitFixes(services, position, 20);

    expect(listNotifications(services)).toEqual(["09:05 Zone warnings aren't working"]);
  });

  it('ignores an outage of 3 minutes', async () => {
    const { services } = await startLockedTrip();

    await emitFixes(services, POSITIONS.openWater, 10);
    await emitFixes(services, SPOOFED_POSITION, 3);
    await emitFixes(services, POSITIONS.openWater, 10);

    expect(listNotifications(services)).toEqual([]);
  });

  it('warns again on a second outage', async () => {
    const { services } = await startLockedTrip();

    await emitFixes(services, SPOOFED_POSITION, 10);
    await emitFixes(services, POSITIONS.openWater, 1);
    await emitFixes(services, SPOOFED_POSITION, 10);

    expect(listNotifications(services)).toEqual([
      "09:05 Zone warnings aren't working",
      "09:15 Zone warnings aren't working",
    ]);
  });

  it('retries a warning that could not be scheduled on the next fix', async () => {
    const { services } = await startLockedTrip();
    services.notifier.shouldFail = true;
    await emitFixes(services, POSITIONS.openWater, 2);
    services.notifier.shouldFail = false;

    await emitFixes(services, SPOOFED_POSITION, 10);

    expect(listNotifications(services)).toEqual(["09:07 Zone warnings aren't working"]);
  });

  it('warns after the app is killed', async () => {
    const { services, stopStores } = await startLockedTrip();

    stopStores();
    await emitFixes(services, POSITIONS.openWater, 10);

    expect(listNotifications(services)).toEqual(["09:05 Zone warnings aren't working"]);
  });

  it('stops with the trip', async () => {
    const { services, stores } = await startLockedTrip();

    await stores.trip.getState().endTrip();
    await emitFixes(services, null, 10);

    expect(listNotifications(services)).toEqual([]);
  });
});
