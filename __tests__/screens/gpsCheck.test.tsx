import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { countAlarms, getGpsCheckBanner, renderOfflineMap } from '../support/gpsCheckBanner';
import { POSITIONS } from '../support/positions';
import { advanceTime, applyChange, openTab, pressButton, renderApp } from '../support/renderApp';
import { openSpot, resumeAt } from '../support/todayScreen';

const EVENING_MS = Date.parse('2027-07-10T21:30+03:00');

function renderOfflineToday(options: FakeServicesOptions = {}) {
  return renderApp(createFakeServices({ isConnected: false, ...options }));
}

describe('the banner on the Map', () => {
  it('describes each position', async () => {
    const services = await renderOfflineMap({ position: null });
    expect(getGpsCheckBanner()).toHaveTextContent(/Finding your position/);

    for (const [position, expectedText] of [
      [
        POSITIONS.openWater,
        'Legal here now. At your position, until 20:04 · Keep clear of swimming areas and nets',
      ],
      [{ ...POSITIONS.openWater, accuracyM: 150 }, 'Position uncertain. The GPS signal is too weak.'],
      [{ lat: 33.82, lon: 35.49 }, "Outside Cyprus waters. If you're in Cyprus, GPS may be jammed."],
      [POSITIONS.zenobiaWreck, 'Inside wreck reserve. Zenobia wreck'],
      [POSITIONS.nearZenobiaWreck, 'Near wreck reserve. Zenobia wreck · 180 m to the west'],
      [POSITIONS.nicosia, "You're inland. Legal hours today 05:41–20:03"],
      [POSITIONS.naturaSite, 'Check before you dive. Nisia Natura 2000 site · A ban may apply'],
      [POSITIONS.northCoast, 'No zone data for this coast. Ask about local rules before you dive.'],
      [
        POSITIONS.nearBathingBeach,
        'Swimming area nearby. Beach 220 m to the north. No fishing inside the buoys.',
      ],
    ] as const) {
      await applyChange(() => services.location.setPosition(position));
      expect(screen.getByLabelText(/^GPS check/)).toHaveAccessibleName(`GPS check: ${expectedText}`);
    }
  });

  it('stops being green when fixes stop arriving', async () => {
    await renderOfflineMap();

    await advanceTime(90_000);

    expect(getGpsCheckBanner()).toHaveTextContent(/Position uncertain/);
  });

  it('turns red at closing time without a new fix', async () => {
    const services = await renderOfflineMap({ nowMs: Date.parse('2027-07-10T20:03:55+03:00') });

    await advanceTime(5000);

    expect(getGpsCheckBanner()).toHaveTextContent(/Outside legal hours/);
    expect(countAlarms(services)).toBe(1);
  });

  it('is not green on resume until a new fix arrives', async () => {
    const services = await renderOfflineMap();
    services.location.setPosition(null);

    await resumeAt(services, '2027-07-10T21:00+03:00');

    expect(getGpsCheckBanner()).toHaveTextContent(/Position uncertain.*Outside legal hours \(opens 05:45\)/);
  });

  it('vibrates on entering a zone, not on every fix', async () => {
    const services = await renderOfflineMap({ position: POSITIONS.zenobiaWreck });
    await applyChange(() => services.location.emitFix());
    await advanceTime(90_000);
    await applyChange(() => services.location.emitFix());

    expect(countAlarms(services)).toBe(1);
  });

  it('shows the rule, season and source of the zone on a tap', async () => {
    await renderOfflineMap({ position: POSITIONS.turtleReserve });

    await pressButton(/^GPS check: Inside/);

    expect(screen.getByText(/spearguns are banned from the shore out to 20 m depth/)).toBeOnTheScreen();
    for (const expectedText of ['1 Jun – 30 Sep', 'KDP 234/2018', 'ProtectedSeas Navigator']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });
});

describe('location permission', () => {
  it('prompts only when the button is pressed, then checks', async () => {
    const services = await renderOfflineMap({ locationAccess: 'undetermined' });
    expect(getGpsCheckBanner()).toHaveTextContent(/Enable location for GPS check/);
    expect(services.location.promptCount).toBe(0);

    await pressButton('Allow location');

    expect(getGpsCheckBanner()).toHaveTextContent(/Legal here now/);
  });

  it.each([
    ['denied', /Enable location for GPS check/, 'Open settings', 'app'],
    ['services_off', /Enable location for GPS check/, 'Turn on location', 'location_services'],
    ['approximate', /Position uncertain/, 'Allow precise location', 'app'],
  ] as const)(
    'leads to the settings when access is %s',
    async (locationAccess, expectedText, label, expectedPage) => {
      const services = await renderOfflineMap({ locationAccess });
      expect(getGpsCheckBanner()).toHaveTextContent(expectedText);

      await pressButton(label);

      expect(services.links.openedSettingsPages).toEqual([expectedPage]);
    },
  );
});

describe('alerts on other screens', () => {
  it('shows a red state until it is dismissed, and again for the next zone', async () => {
    const services = await renderOfflineToday({ position: POSITIONS.zenobiaWreck });
    await openTab('More');
    expect(screen.getByText('Inside wreck reserve')).toBeOnTheScreen();

    await pressButton('Hide this warning');
    await applyChange(() => services.location.emitFix());
    expect(screen.queryByText('Inside wreck reserve')).toBeNull();

    await applyChange(() => services.location.setPosition(POSITIONS.capeGrecoReserve));
    expect(screen.getByText('Inside marine protected area')).toBeOnTheScreen();
  });

  it('raises a dismissed alert again on a later visit to the same zone', async () => {
    const services = await renderOfflineToday({ position: POSITIONS.zenobiaWreck });
    await pressButton('Hide this warning');

    await resumeAt(services, '2027-07-11T09:00+03:00');

    expect(screen.getByText('Inside wreck reserve')).toBeOnTheScreen();
    expect(countAlarms(services)).toBe(2);
  });

  it('warns someone at sea in the evening', async () => {
    const services = await renderOfflineToday({ nowMs: EVENING_MS });

    expect(screen.getByText('Outside legal hours (opens 05:45)')).toBeOnTheScreen();
    expect(countAlarms(services)).toBe(1);
  });

  it('does not warn someone at home in the evening', async () => {
    const services = await renderOfflineToday({ nowMs: EVENING_MS, position: POSITIONS.reserveShore });

    expect(screen.queryByLabelText(/^GPS check/)).toBeNull();
    expect(countAlarms(services)).toBe(0);
  });

  it('uses the GPS only on the Map when alerts are off', async () => {
    const services = await renderOfflineMap({ position: POSITIONS.zenobiaWreck }, { alertsEnabled: false });
    expect(getGpsCheckBanner()).toHaveTextContent(/Inside wreck reserve/);

    await openTab('More');

    expect(screen.queryByLabelText(/^GPS check/)).toBeNull();
    expect(services.location.getWatchCount()).toBe(0);
  });
});

describe('the nearest zones on Spot Detail', () => {
  it('gives distances and opens a zone on the Map', async () => {
    await renderOfflineToday();
    await openSpot('Cyclops Cave');
    expect(screen.getByRole('button', { name: /^Nisia/ })).toHaveTextContent(/This spot is inside/);
    expect(screen.getByRole('button', { name: /^Cape Greco, wider/ })).toHaveTextContent(
      /470 m to the south/,
    );

    await pressButton(/^Nisia/);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    expect(screen.getByText('KDP 263/2025')).toBeOnTheScreen();
  });
});
