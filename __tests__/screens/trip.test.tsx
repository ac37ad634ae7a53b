import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { POSITIONS } from '../support/positions';
import { advanceTime, applyChange, openTab, pressButton, renderApp, restartApp } from '../support/renderApp';
import { openSpot, resumeAt } from '../support/todayScreen';
import { listReminders, renderPlanner } from '../support/tripScreen';

const TRIP_BAR_NAME = /^On a trip · Pissouri Bay/;
const AUTOMATIC_END_MS = Date.parse('2027-07-10T21:04+03:00');

/** Starts a trip at 09:00, due back at 12:00, and returns to Today. */
async function renderRunningTrip() {
  const services = await renderPlanner();
  await pressButton('Start trip');
  await pressButton('Back');
  await pressButton('Back');
  return services;
}

function queryTripBar() {
  return screen.queryByRole('button', { name: TRIP_BAR_NAME });
}

describe('planning a trip', () => {
  it('shares the spot, coordinates, time due back and whom to call, and starts nothing', async () => {
    const services = await renderPlanner();
    await pressButton('4 h');
    await pressButton('15 minutes later');
    await pressButton('Share dive plan');

    expect(services.shareSheet.sharedTexts[0].replaceAll('\u00a0', ' ').split('\n')).toEqual([
      "I'm diving at Pissouri Bay on Saturday 10 July. I'll be in touch by 13:15, Cyprus time.",
      'Position: 34° 38.783′ N 032° 44.101′ E',
      '(34.64638, 32.73502)',
      "If you can't reach me then, call 112 or the rescue coordination centre on 1441, and give them this position.",
    ]);
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it("offers only tomorrow's plan after closing time", async () => {
    await renderPlanner({ nowMs: Date.parse('2027-07-10T21:30+03:00') });

    expect(screen.getByText(/on Sunday 11 July. I'll be in touch by 08:45/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  it('starts nothing when the trip cannot be stored', async () => {
    const services = await renderPlanner();
    services.storage.shouldFailWrite = () => true;
    await pressButton('Start trip');

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(services.backgroundLocation.isRunning()).toBe(false);
    expect(listReminders(services)).toEqual([]);
  });

  it("fits beside the timer's 60 notifications and never cancels them", async () => {
    const services = await renderPlanner();
    for (let index = 0; index < 60; index += 1) {
      await services.notifier.schedule(AUTOMATIC_END_MS + index, 'Hold', { channel: 'hold' });
    }

    await pressButton('Start trip');
    expect(services.notifier.getPending()).toHaveLength(63);
    await pressButton('End trip');
    expect(services.notifier.getPending()).toHaveLength(60);
  });
});

describe('a running trip', () => {
  it('reminds at the time due back and 30 minutes before closing', async () => {
    const services = await renderRunningTrip();

    expect(listReminders(services)).toEqual(["12:00 You're due back", '19:34 Legal hours end at 20:04']);
  });

  it('shows a bar on every tab', async () => {
    await renderRunningTrip();

    for (const tabName of ['Map', 'Fish', 'Log', 'More', 'Today']) {
      await openTab(tabName);
      expect(queryTripBar()).toHaveTextContent(/Due back 12:00/);
    }
  });

  it('says so when the time due back has passed', async () => {
    const services = await renderRunningTrip();

    await resumeAt(services, '2027-07-10T12:10+03:00');

    expect(queryTripBar()).toHaveTextContent(/You were due back at 12:00/);
  });

  it('notifies once on entering a closed zone with the screen locked', async () => {
    const services = await renderRunningTrip();
    await applyChange(() => services.lifecycle.setForeground(false));

    await applyChange(() => services.location.setPosition(POSITIONS.nearZenobiaWreck));
    await applyChange(() => services.location.setPosition(POSITIONS.zenobiaWreck));
    await applyChange(() => services.location.emitFix());

    expect(services.notifier.getDelivered()).toMatchObject([
      { channel: 'zone', title: 'Inside wreck reserve', body: 'Zenobia wreck' },
    ]);
  });

  it('notifies after Android has unmounted the app', async () => {
    const services = await renderRunningTrip();
    await applyChange(() => services.lifecycle.setForeground(false));
    screen.unmount();

    await applyChange(() => services.location.setPosition(POSITIONS.zenobiaWreck));

    expect(services.notifier.getDelivered()).toMatchObject([{ title: 'Inside wreck reserve' }]);
  });

  it('retries a failed zone notification on the next fix', async () => {
    const services = await renderRunningTrip();
    services.notifier.shouldFail = true;
    await applyChange(() => services.location.setPosition(POSITIONS.zenobiaWreck));
    services.notifier.shouldFail = false;
    await applyChange(() => services.location.emitFix());

    expect(services.notifier.getDelivered()).toMatchObject([{ title: 'Inside wreck reserve' }]);
  });

  it('warns on screen although alerts are off', async () => {
    const services = await renderRunningTrip();

    await applyChange(() => services.location.setPosition(POSITIONS.zenobiaWreck));

    expect(screen.getByText('Inside wreck reserve')).toBeOnTheScreen();
  });

  it('resumes after the app is killed, without duplicate reminders', async () => {
    const services = await renderRunningTrip();
    await services.backgroundLocation.stop();

    await restartApp(services);

    expect(queryTripBar()).toBeOnTheScreen();
    expect(services.backgroundLocation.isRunning()).toBe(true);
    expect(listReminders(services)).toHaveLength(2);
  });

  it('must be ended before one starts at another spot', async () => {
    await renderRunningTrip();
    await pressButton('Close search');
    await openSpot('Kourion');
    await pressButton('Start trip');
    expect(screen.getByText('Another trip is running')).toBeOnTheScreen();

    await pressButton('End trip');

    expect(screen.getByText(/^I'm diving at Kourion/)).toBeOnTheScreen();
  });
});

describe('ending a trip', () => {
  it.each([
    ['the write succeeds', false],
    ['the write fails', true],
  ])('stops location and reminders on a tap when %s', async (_name, shouldFailWrite) => {
    const services = await renderRunningTrip();
    services.storage.shouldFailWrite = () => shouldFailWrite;

    await pressButton(TRIP_BAR_NAME);
    await pressButton('End trip');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(queryTripBar()).toBeNull();
    expect(services.backgroundLocation.isRunning()).toBe(false);
    expect(listReminders(services)).toEqual([]);
  });

  it('ends an hour after closing with the app open', async () => {
    const services = await renderRunningTrip();
    await resumeAt(services, '2027-07-10T21:03:30+03:00');
    expect(queryTripBar()).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(queryTripBar()).toBeNull();
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it('ends on a background fix while no timer runs', async () => {
    const services = await renderRunningTrip();
    await applyChange(() => services.lifecycle.setForeground(false));
    services.clock.setNowMs(AUTOMATIC_END_MS);

    await applyChange(() => services.location.emitFix());

    expect(services.backgroundLocation.isRunning()).toBe(false);
    expect(services.notifier.getDelivered().at(-1)?.title).toBe('Your trip has ended');
  });

  it('ends at launch if it expired while the app was closed', async () => {
    const services = await renderRunningTrip();
    services.clock.setNowMs(AUTOMATIC_END_MS);

    await restartApp(services);

    expect(queryTripBar()).toBeNull();
    expect(services.backgroundLocation.isRunning()).toBe(false);
  });

  it('stops orphaned background updates at launch', async () => {
    const services = createFakeServices({ isConnected: false });
    await services.backgroundLocation.start({ title: 'Trip', body: '' });

    await renderApp(services);

    expect(services.backgroundLocation.isRunning()).toBe(false);
  });
});

describe('permissions and failures', () => {
  it('prompts for location when the trip starts', async () => {
    const services = await renderPlanner({ locationAccess: 'undetermined' });
    await pressButton('Start trip');

    expect(services.location.promptCount).toBe(1);
    expect(services.backgroundLocation.isRunning()).toBe(true);
  });

  it('runs without location, and starts the check once it is allowed', async () => {
    const services = await renderPlanner({ locationAccess: 'denied' });
    await pressButton('Start trip');
    expect(screen.getByText('No zone warnings without precise location')).toBeOnTheScreen();
    expect(screen.queryByText('GPS check with the screen locked')).toBeNull();
    expect(listReminders(services)).toHaveLength(2);

    services.location.access = 'precise';
    await resumeAt(services, '2027-07-10T09:01+03:00');

    expect(services.backgroundLocation.isRunning()).toBe(true);
  });

  it('schedules the reminders once notifications are allowed in the settings', async () => {
    const services = await renderPlanner();
    services.notifier.isPermitted = false;
    await pressButton('Start trip');
    await pressButton('Allow notifications');

    services.notifier.isPermitted = true;
    await resumeAt(services, '2027-07-10T09:01+03:00');

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(listReminders(services)).toHaveLength(2);
  });

  it('reports a background check that did not start, on the bar too, and retries', async () => {
    const services = await renderPlanner();
    jest
      .spyOn(services.backgroundLocation, 'start')
      .mockRejectedValueOnce(new Error('Injected start failure'));
    await pressButton('Start trip');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton(/^Some warnings are off/);
    await pressButton('Try again');

    expect(services.backgroundLocation.isRunning()).toBe(true);
  });

  it('reports reminders that could not be scheduled, and retries', async () => {
    const services = await renderPlanner();
    services.notifier.shouldFail = true;
    await pressButton('Start trip');
    expect(screen.getByText("The reminders couldn't be set")).toBeOnTheScreen();

    services.notifier.shouldFail = false;
    await pressButton('Try again');

    expect(listReminders(services)).toHaveLength(2);
  });
});
