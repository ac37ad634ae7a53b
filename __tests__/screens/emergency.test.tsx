import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { advanceTime, applyChange, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

const OFF_PROTARAS = { lat: 34.99183, lon: 34.07715, accuracyM: 6 };
const BEIRUT = { lat: 33.82, lon: 35.49 };

async function openEmergency(options: FakeServicesOptions = {}) {
  const services = createFakeServices({ isConnected: false, position: OFF_PROTARAS, ...options });
  await renderApp(services, { alertsEnabled: false });
  await pressButton('SOS');
  return services;
}

describe('emergency calls', () => {
  it('does not dial when SOS opens the screen', async () => {
    const { links } = await openEmergency();

    expect(links.dialedNumbers).toEqual([]);
  });

  it('lists 112, the rescue centre, the chamber and then hospitals', async () => {
    await openEmergency();

    const buttons = screen.getAllByRole('button', { name: /^Call / });

    expect(buttons[0]).toHaveAccessibleName('Call 112');
    expect(buttons[1]).toHaveAccessibleName('Call Rescue coordination centre, 1441');
    expect(buttons[2]).toHaveAccessibleName(/Famagusta General Hospital/);
    expect(buttons[3]).toHaveAccessibleName(/Larnaca General Hospital/);
  });

  it('dials a number without its display spaces', async () => {
    const { links } = await openEmergency();

    await pressButton(/Famagusta General Hospital/);

    expect(links.dialedNumbers).toEqual(['+35723200000']);
  });

  it('shows the number in large type when the dialer cannot open', async () => {
    const { links } = await openEmergency();
    links.shouldFail = true;

    await pressButton('Call 112');

    expect(screen.getByText('112')).toHaveStyle({ fontSize: 76 });
  });

  it('calls and shows the position when every storage call fails', async () => {
    const services = createFakeServices({ isConnected: false, position: OFF_PROTARAS });
    for (const method of ['getAllKeys', 'getItem', 'setItem', 'removeItem'] as const) {
      services.storage[method] = () =>
        Promise.reject<never>(new Error(`Injected storage failure: method=${method}`));
    }
    await launchApp(services);

    await pressButton('SOS');
    await pressButton('Call 112');

    expect(services.links.dialedNumbers).toEqual(['112']);
    expect(screen.getByText('34° 59.510′ N')).toBeOnTheScreen();
  });

  it('calls and opens first aid after another screen has crashed', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = await renderApp(createFakeServices({ isConnected: false }));
    Object.defineProperty(services.appInfo, 'version', {
      get() {
        throw new Error('Injected render failure: screen=About');
      },
    });
    await openTab('More');
    await pressButton(/^About/);
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('SOS');
    await pressButton('Blackout and CPR');
    await pressButton('Call 112');

    expect(services.links.dialedNumbers).toEqual(['112']);
  });
});

describe('emergency position', () => {
  it('shows both coordinate formats, the nearest place, accuracy and age', async () => {
    await openEmergency();

    await advanceTime(4000);

    expect(screen.getByText('034° 04.629′ E')).toBeOnTheScreen();
    expect(screen.getByText('34.99183, 34.07715')).toBeOnTheScreen();
    expect(screen.getByText('2.9 km south-east of Protaras')).toBeOnTheScreen();
    expect(screen.getByText('±6 m · 4 seconds ago')).toBeOnTheScreen();
  });

  it('shares the position with the time of the fix', async () => {
    const { shareSheet } = await openEmergency();

    await pressButton('Share position');

    expect(shareSheet.sharedTexts[0].split('\n')).toEqual([
      'My position at 09:00 Cyprus time, 10 Jul:',
      '34° 59.510′ N, 034° 04.629′ E',
      '34.99183, 34.07715 (±6\u00a0m)',
      '2.9\u00a0km south-east of Protaras',
    ]);
  });

  it('shows the position once the user allows location', async () => {
    await openEmergency({ locationAccess: 'undetermined' });

    await pressButton('Allow location');

    expect(screen.getByText('34° 59.510′ N')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location is not allowed for this app', 'app'],
    ['services_off', "Your phone's location is off", 'location_services'],
    ['approximate', 'Approximate position', 'app'],
  ] as const)(
    'explains %s access and opens its settings page',
    async (locationAccess, expectedText, expectedPage) => {
      const { links } = await openEmergency({ locationAccess });

      await pressButton('Open settings');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(links.openedSettingsPages).toEqual([expectedPage]);
    },
  );

  it('says what to tell the rescuers until a fix arrives', async () => {
    const { location } = await openEmergency({ position: null });
    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
    expect(screen.getByText(/where you went in/)).toBeOnTheScreen();

    await applyChange(() => location.setPosition(OFF_PROTARAS));

    expect(screen.getByText('34° 59.510′ N')).toBeOnTheScreen();
  });

  it('keeps an old fix on screen with its age and a warning', async () => {
    await openEmergency();

    await advanceTime(180_000);

    expect(screen.getByText('Old position')).toBeOnTheScreen();
    expect(screen.getByText('±6 m · 3 minutes ago')).toBeOnTheScreen();
  });

  it('marks a fix of unknown accuracy as uncertain', async () => {
    await openEmergency({ position: { ...OFF_PROTARAS, accuracyM: null } });

    expect(screen.getByText('Position uncertain')).toBeOnTheScreen();
    expect(screen.getByText(/^Accuracy unknown/)).toBeOnTheScreen();
  });

  it('warns about a fix outside Cyprus, on screen and in the shared text', async () => {
    const { shareSheet } = await openEmergency({ position: BEIRUT });

    await pressButton('Share position');

    expect(screen.getByText('This position is outside Cyprus')).toBeOnTheScreen();
    expect(shareSheet.sharedTexts[0]).toContain('This position is outside Cyprus');
  });

  it('stops the GPS when the screen closes', async () => {
    const { location } = await openEmergency();
    expect(location.getWatchCount()).toBe(1);

    await pressButton('Back');

    expect(location.getWatchCount()).toBe(0);
  });
});

describe('first aid', () => {
  it.each([
    ['Blackout and CPR', 'Bring them to the surface'],
    ['Barotrauma', 'Get them out of the water'],
    ['Stings', 'Call 112'],
    ['Hypothermia', 'Call 112'],
    ['Pufferfish', 'Call 112 at once'],
  ])('opens %s on its most urgent step, with a call button', async (topic, expectedStep) => {
    const { links } = await openEmergency();

    await pressButton(topic);
    await pressButton('Call 112');

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(`1${expectedStep}`, { exact: false });
    expect(links.dialedNumbers).toEqual(['112']);
  });
});
