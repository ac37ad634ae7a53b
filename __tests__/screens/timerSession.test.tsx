import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, applyChange, openTab, pressButton, restartApp } from '../support/renderApp';
import { advanceClock, lockScreenFor, openTimer, startCustomSession } from '../support/timerActions';

let services: FakeServices;

/** The hardware button on Android, and the header button on iOS. */
function pressBack() {
  return Platform.OS === 'android'
    ? applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'))
    : pressButton('Back');
}

beforeEach(async () => {
  services = await openTimer();
});

describe('running timer', () => {
  it('gets ready for 10 s, then counts the hold down', async () => {
    await startCustomSession();
    expect(screen.getByText('Get ready')).toBeOnTheScreen();

    await advanceTime(13_000);

    expect(screen.getByText('Hold')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:27');
  });

  it('plays each sound and vibration once', async () => {
    const expectedCues = ['hold', 'warning', 'recovery', 'done'];
    await startCustomSession(1);

    await advanceTime(75_000);

    expect(services.sounds.playedCues).toEqual(expectedCues);
    expect(services.haptics.playedPatterns).toEqual(expectedCues);
  });

  it('does not render the rest of the screen on a tick', async () => {
    await startCustomSession();
    const roundProps = screen.getByText('Round 1 of 2').props;

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:09');
    expect(screen.getByText('Round 1 of 2').props).toBe(roundProps);
  });

  it('keeps the screen awake until the session ends', async () => {
    await startCustomSession(1);
    expect(services.wakeLock.isHeld).toBe(true);

    await advanceTime(71_000);

    expect(services.wakeLock.isHeld).toBe(false);
  });

  it('keeps playing cues while Emergency is open', async () => {
    await startCustomSession();
    await pressButton('SOS');

    await advanceTime(41_000);

    expect(services.sounds.playedCues).toEqual(['hold', 'warning', 'recovery']);
  });

  it('shows the current phase after an unlock without repeating a cue', async () => {
    await startCustomSession();

    await lockScreenFor(services, 45_000);
    await advanceTime(1000);

    expect(screen.getByText('Recovery')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:24');
    expect(services.sounds.playedCues).toEqual([]);
  });

  it('schedules 60 notifications for 20 rounds, from the first hold to the end', async () => {
    await startCustomSession(20);

    const channels = services.notifier.getPending().map(({ channel }) => channel);
    expect([channels.length, channels[0], channels.at(-1)]).toEqual([60, 'hold', 'done']);
  });

  it('runs on screen with a warning when notifications are refused', async () => {
    services.notifier.isPermitted = false;
    await startCustomSession();

    await advanceTime(11_000);

    expect(screen.getByText('Notifications are off, so a locked phone gives no cues.')).toBeOnTheScreen();
    expect([services.sounds.playedCues, services.haptics.playedPatterns]).toEqual([['hold'], ['hold']]);
  });
});

describe('pause', () => {
  it('stops the countdown and cancels every notification', async () => {
    await startCustomSession();
    await advanceTime(15_000);

    await pressButton('Pause');
    await advanceTime(20_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:25');
    expect(services.notifier.getPending()).toEqual([]);
  });

  it('resumes from the same second with the remaining notifications', async () => {
    await startCustomSession();
    await advanceTime(15_000);
    await pressButton('Pause');
    await lockScreenFor(services, 600_000);

    await pressButton('Resume');
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:23');
    expect(services.notifier.getPending()).toHaveLength(6);
  });
});

describe('abort', () => {
  it('cancels every notification and records the completed rounds', async () => {
    await startCustomSession();
    await advanceTime(45_000);

    await pressButton('End');
    await pressButton('End session');
    await pressButton('History');

    expect(services.notifier.getPending()).toEqual([]);
    expect(screen.getByText('Custom · 1 of 2 rounds')).toBeOnTheScreen();
    expect(screen.getByText('Ended early')).toBeOnTheScreen();
  });

  it('asks on the back button, and continues when declined', async () => {
    await startCustomSession();

    await pressBack();
    await pressButton('Keep going');

    expect(screen.getByText('Round 1 of 2')).toBeOnTheScreen();
    expect(services.notifier.getPending()).toHaveLength(7);
  });

  it('lets the back button leave after the session has ended', async () => {
    await startCustomSession();
    await pressBack();
    await pressButton('End session');

    await pressBack();
    await pressButton('Breath-hold timer');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('kill in mid-session', () => {
  it('reopens on the current phase', async () => {
    await startCustomSession();
    advanceClock(services, 75_000);

    await restartApp(services);

    expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Hold')).toBeOnTheScreen();
    expect(services.notifier.getPending()).toHaveLength(3);
  });

  it('saves the session as done when its time has passed', async () => {
    await startCustomSession();
    advanceClock(services, 3_600_000);

    await restartApp(services);
    await openTab('More');
    await pressButton('Breath-hold timer');
    await pressButton('History');

    expect(screen.getByLabelText('Tables done: 1')).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  it('reports the failure and saves on retry', async () => {
    await startCustomSession();
    services.storage.shouldFailWrite = () => true;
    await lockScreenFor(services, 140_000);
    expect(screen.getByText("This session isn't saved yet")).toBeOnTheScreen();
    services.storage.shouldFailWrite = () => false;

    await pressButton('Try again');
    await pressButton('History');

    expect(screen.getByLabelText('Tables done: 1')).toBeOnTheScreen();
  });
});
