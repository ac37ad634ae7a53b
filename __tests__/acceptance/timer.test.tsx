import { screen } from '@testing-library/react-native';

import { openTab, pressButton, restartApp } from '../support/renderApp';
import { lockScreenFor, openTimer, startCustomSession } from '../support/timerActions';

describe('acceptance 10: 2 rounds of 30 s hold and 30 s recovery with the screen locked', () => {
  it('fires an alert at each phase change and 10 s before each hold ends', async () => {
    const services = await openTimer();
    await startCustomSession();

    await lockScreenFor(services, 140_000);

    const alerts = services.notifier.getDelivered();
    expect(
      alerts.map(({ atMs, channel, title }) => [(atMs - alerts[0].atMs) / 1000, channel, title]),
    ).toEqual([
      [0, 'hold', 'Hold for 0:30'],
      [20, 'warning', '10 seconds left'],
      [30, 'recovery', 'Breathe. Recovery for 0:30'],
      [60, 'hold', 'Hold for 0:30'],
      [80, 'warning', '10 seconds left'],
      [90, 'recovery', 'Breathe. Recovery for 0:30'],
      [120, 'done', 'Session complete'],
    ]);
  });

  it('saves the session as done', async () => {
    const services = await openTimer();
    await startCustomSession();

    await lockScreenFor(services, 140_000);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    await restartApp(services);
    await openTab('More');
    await pressButton('Breath-hold timer');
    await pressButton('History');
    expect(screen.getByText('Custom · 2 of 2 rounds')).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});
