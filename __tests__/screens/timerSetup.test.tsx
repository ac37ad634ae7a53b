import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pressButton, pressControl, typeText } from '../support/renderApp';
import { lockScreenFor, openTimer, startCustomSession } from '../support/timerActions';

describe('timer setup', () => {
  it('previews the rounds and total time of an O2 table from the best hold', async () => {
    await openTimer();

    await pressControl('radio', 'O₂ table');
    await typeText('Best hold in seconds', '200');

    expect(screen.getByLabelText('Total time: 32:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Round 8: hold 2:40, recovery 2:00')).toBeOnTheScreen();
  });

  it('changes a value with the stepper', async () => {
    await openTimer();

    await pressButton('Increase: Hold');

    expect(screen.getByLabelText('Longest hold: 0:50')).toBeOnTheScreen();
  });

  it('warns about an extreme table', async () => {
    await openTimer();

    await typeText('Best hold in seconds', '100');
    await typeText('Hold in seconds', '90');

    expect(screen.getByText('The hold is over 80% of your best. You could black out.')).toBeOnTheScreen();
  });

  it('shows the range at an invalid field and does not start', async () => {
    await openTimer();
    await typeText('Rounds', '21');

    await pressButton('Start');

    expect(screen.getByText('Enter a whole number from 1 to 20.')).toBeOnTheScreen();
    expect(screen.queryByText('Dry training only')).toBeNull();
  });

  it('asks for seconds when a hold is typed as minutes and seconds', async () => {
    await openTimer();
    await typeText('Best hold in seconds', '2:30');

    await pressButton('Start');

    expect(screen.getByText('Enter whole seconds from 30 to 600, such as 150 for 2:30.')).toBeOnTheScreen();
  });

  it('keeps the dry-training notice open after a double tap on Start', async () => {
    await openTimer();

    await pressButton('Start');
    await pressButton("I'm on dry land, start");

    expect(screen.getByRole('button', { name: "I'm on dry land, start" })).toBeOnTheScreen();
  });

  it('keeps the table and best hold after a restart', async () => {
    const services = await openTimer();
    await typeText('Best hold in seconds', '180');
    await pressControl('radio', 'CO₂ table');

    screen.unmount();
    await openTimer(services);

    expect(screen.getByLabelText('Round 8: hold 1:30, recovery 0:30')).toBeOnTheScreen();
  });

  it('shows the dry-training notice again before a second session', async () => {
    const services = await openTimer();
    await startCustomSession();
    await lockScreenFor(services, 140_000);
    await pressButton('Done');

    await pressButton('Start');

    expect(screen.getByText('Dry training only')).toBeOnTheScreen();
    expect(services.notifier.getPending()).toEqual([]);
  });

  it('opens the exact alarm setting on a phone that has one', async () => {
    const services = createFakeServices({ isConnected: false });
    services.links.hasExactAlarmSetting = true;
    await openTimer(services);

    await pressButton('Allow exact alarms');

    expect(services.links.openedSettingsPages).toEqual(['exact_alarms']);
  });
});
