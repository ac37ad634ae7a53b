import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { POSITIONS } from '../support/positions';
import {
  advanceTime,
  applyChange,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openSettings(services = createFakeServices({ isConnected: false })) {
  await renderApp(services);
  await openTab('More');
  await pressButton(/^Settings/);
  return services;
}

async function toggleAlerts() {
  fireEvent.press(screen.getByRole('switch', { name: 'GPS alerts' }));
  await advanceTime();
}

describe('settings', () => {
  it.each([
    ['units', 'Imperial', /^±26 ft/],
    ['app language', 'Ελληνικά', /^Κλήση 112$/],
    ['language of names', 'Greek', /^[\d.]+ km [a-z-]+ of \p{Script=Greek}/u],
  ])('applies the %s to another screen at once and after a restart', async (_, option, expectedText) => {
    const services = await openSettings();

    await pressControl('radio', option);

    await pressButton('SOS');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await restartApp(services);
    await pressButton('SOS');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Knots', 'For example: 11 kn'],
    ['Beaufort', 'For example: 4 Bft'],
  ])('applies the wind unit %s at once and after a restart', async (option, expectedText) => {
    const services = await openSettings();

    await pressControl('radio', option);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    screen.unmount();
    await openSettings(services);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Dark', '#f0f4f8'],
    ['Sunlight', '#000000'],
  ])('applies the %s theme at once and after a restart', async (option, expectedColor) => {
    const services = await openSettings();

    await pressControl('radio', option);

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({ color: expectedColor });
    await restartApp(services);
    await openTab('More');
    expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({ color: expectedColor });
  });

  it('gives no zone alert with alerts off, at once and after a restart', async () => {
    const services = await openSettings();

    await toggleAlerts();
    await applyChange(() => services.location.setPosition(POSITIONS.capeGrecoReserve));
    await restartApp(services);

    expect(services.haptics.playedPatterns).not.toContain('alarm');
  });

  it('gives the zone alert as soon as alerts are switched on again', async () => {
    const { location } = await openSettings();
    await toggleAlerts();
    await applyChange(() => location.setPosition(POSITIONS.capeGrecoReserve));

    await toggleAlerts();

    expect(screen.getByText('Inside marine protected area')).toBeOnTheScreen();
  });

  it.each(['undetermined', 'denied', 'services_off', 'approximate'] as const)(
    'says that alerts do not work while they are on and location access is %s',
    async (locationAccess) => {
      await openSettings(createFakeServices({ isConnected: false, locationAccess }));
      expect(screen.getByText('No alerts without precise location')).toBeOnTheScreen();

      await toggleAlerts();

      expect(screen.queryByText('No alerts without precise location')).toBeNull();
    },
  );

  it('prompts for location when alerts are switched on, and not when they are switched off', async () => {
    const { location } = await openSettings(
      createFakeServices({ isConnected: false, locationAccess: 'undetermined' }),
    );
    await toggleAlerts();
    expect(location.promptCount).toBe(0);

    await toggleAlerts();

    expect(location.promptCount).toBe(1);
    expect(screen.queryByText('No alerts without precise location')).toBeNull();
  });

  it('applies a change that cannot be stored and reports the failure', async () => {
    const { storage } = await openSettings();
    storage.shouldFailWrite = () => true;

    await pressControl('radio', 'Imperial');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  });
});
