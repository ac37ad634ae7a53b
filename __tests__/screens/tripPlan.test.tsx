import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDocumentRepository } from '../../src/storage/documentRepository';
import { OWN_SPOTS_DOCUMENT } from '../../src/storage/ownSpotsDocument';
import { buildOwnSpotFixture } from '../support/buildOwnSpotFixture';
import { POSITIONS } from '../support/positions';
import { applyChange, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createServicesWithWeather, resumeAt } from '../support/todayScreen';
import { listReminders, openPlanner, renderPlanner } from '../support/tripScreen';

const OUTDATED_PLAN_TITLE = /^The plan you shared/;

describe('legal hours', () => {
  it.each([
    ['in open water', POSITIONS.openWater, 'Legal 05:45–20:04'],
    ['in a closed zone', POSITIONS.zenobiaWreck, 'No fishing here'],
    ['on the shore of a closed zone', POSITIONS.reserveShore, 'No fishing here'],
    ['on a coast without zone data', POSITIONS.northCoast, 'Daylight 05:41–20:04'],
  ])('describes an own spot %s before and during the trip', async (_name, position, expectedText) => {
    const services = createFakeServices({ isConnected: false });
    await createDocumentRepository(services.storage, OWN_SPOTS_DOCUMENT).update(() => [
      buildOwnSpotFixture(position),
    ]);
    await renderApp(services);
    await openPlanner('Grouper ledge');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressButton('Start trip');

    expect(screen.getByText('On a trip')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('weather hazards', () => {
  it('names a hazard once the trip extends into it, and during the trip', async () => {
    const thunderStartMs = Date.parse('2027-07-10T12:00+03:00');
    await renderApp(
      createServicesWithWeather({ weather_code: (timeMs) => (timeMs >= thunderStartMs ? 95 : 0) }),
    );
    await openPlanner('Pissouri Bay');
    expect(screen.queryByText(/^Hazards/)).toBeNull();

    await pressButton('15 minutes later');
    expect(screen.getByText('Thunder 12:00–24:00')).toBeOnTheScreen();

    await pressButton('Start trip');
    expect(screen.getByText('Hazards during this trip')).toBeOnTheScreen();
  });

  it('keeps the hazards of the current hour when the trip is overdue', async () => {
    const services = await renderApp(createServicesWithWeather({ wave_height: 2 }));
    await openPlanner('Pissouri Bay');
    await pressButton('Start trip');

    await resumeAt(services, '2027-07-10T13:10+03:00');

    expect(screen.getByText('High waves 13:00–24:00')).toBeOnTheScreen();
  });

  it('marks a hazard-free forecast that is stale', async () => {
    const services = await renderApp(createServicesWithWeather());
    await openPlanner('Pissouri Bay');

    await applyChange(() => services.network.setConnected(false));
    await resumeAt(services, '2027-07-10T16:00+03:00');

    expect(screen.getByText('Stale forecast')).toBeOnTheScreen();
  });

  it('does not count UV', async () => {
    await renderApp(createServicesWithWeather({ uv_index: 10 }));
    await openPlanner('Pissouri Bay');

    expect(screen.queryByText(/^Hazards/)).toBeNull();
  });

  it.each([
    ['a forecast', {}, { isConnected: false }],
    ['gusts', { wind_gusts_10m: null }, {}],
  ])('calls hazards unknown without %s', async (_name, overrides, options) => {
    await renderApp(createServicesWithWeather(overrides, options));
    await openPlanner('Pissouri Bay');

    expect(screen.getByText('Hazards unknown')).toBeOnTheScreen();
  });
});

describe('a shared plan', () => {
  /** Shares a plan for Pissouri Bay in the evening, due back at 08:45, and restarts the app the next morning. */
  async function sharePlanAndRestartAt(clockTime: string) {
    const services = await renderPlanner({ nowMs: Date.parse('2027-07-10T20:30+03:00') });
    await pressButton('Share dive plan');
    services.clock.setNowMs(Date.parse(`2027-07-11T${clockTime}+03:00`));
    await restartApp(services);
    return services;
  }

  it('sets the reminder of the trip that starts the next morning', async () => {
    const services = await sharePlanAndRestartAt('07:00');

    await openPlanner('Pissouri Bay');
    await pressButton('Start trip');

    expect(listReminders(services)[0]).toBe("08:45 You're due back");
    expect(screen.queryByText(OUTDATED_PLAN_TITLE)).toBeNull();
  });

  it('is outdated once its time has passed', async () => {
    await sharePlanAndRestartAt('09:00');
    await openPlanner('Pissouri Bay');

    expect(screen.getByLabelText('Due back 12:00')).toBeOnTheScreen();
    expect(screen.getByText('The plan you shared says 08:45')).toBeOnTheScreen();
  });

  it('is outdated at another spot', async () => {
    await sharePlanAndRestartAt('07:00');
    await openPlanner('Kourion');

    expect(screen.getByText('The plan you shared is for another spot')).toBeOnTheScreen();
  });

  it('does not apply to another day', async () => {
    await sharePlanAndRestartAt('21:00');
    await openPlanner('Kourion');

    expect(screen.queryByText(OUTDATED_PLAN_TITLE)).toBeNull();
  });

  it('is outdated from a change of time until it is shared again', async () => {
    const { shareSheet } = await renderPlanner();
    await pressButton('Share dive plan');
    await pressButton('Start trip');
    await pressButton('15 minutes later');
    expect(screen.getByText('The plan you shared says 12:00')).toBeOnTheScreen();

    await pressButton('Share the new plan');

    expect(shareSheet.sharedTexts[1]).toContain("I'll be in touch by 12:15");
    expect(screen.queryByText(OUTDATED_PLAN_TITLE)).toBeNull();
  });

  it('is deleted when its trip ends', async () => {
    await renderPlanner();
    await pressButton('6 h');
    await pressButton('Share dive plan');
    await pressButton('Start trip');
    await pressButton('End trip');

    await pressButton('Start trip');

    expect(screen.getByLabelText('Due back 12:00')).toBeOnTheScreen();
  });
});

describe('changing the time of a running trip', () => {
  it('moves the reminder, also after a restart', async () => {
    const services = await renderPlanner();
    await pressButton('Start trip');

    await pressButton('15 minutes earlier');

    const expectedReminders = ["11:45 You're due back", '19:34 Legal hours end at 20:04'];
    expect(listReminders(services)).toEqual(expectedReminders);
    await restartApp(services);
    expect(listReminders(services)).toEqual(expectedReminders);
  });

  it('moves an overdue time into the future, also after closing', async () => {
    const services = await renderPlanner();
    await pressButton('Start trip');
    await resumeAt(services, '2027-07-10T20:10+03:00');

    await pressButton('15 minutes later');

    expect(listReminders(services)).toEqual(["20:30 You're due back"]);
  });

  it('changes nothing when the time cannot be stored', async () => {
    const services = await renderPlanner();
    await pressButton('Start trip');
    services.storage.shouldFailWrite = () => true;

    await pressButton('15 minutes later');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Due back 12:00')).toBeOnTheScreen();
    expect(listReminders(services)[0]).toBe("12:00 You're due back");
  });
});
