import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp(createFakeServices({ isConnected: false }));
  await openTab('More');
});

describe('More', () => {
  it.each([
    'Breath-hold timer',
    'Emergency',
    'Rules',
    'Inspection card',
    'My spots',
    'Backup',
    'Settings',
    'Safety notice',
    'About',
  ])('opens %s', async (entry) => {
    const name = new RegExp(`^${entry}`);

    await pressButton(name);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name);
  });
});

describe('About', () => {
  beforeEach(() => pressButton(/^About/));

  it('states the version, its independence and what leaves the phone', () => {
    expect(screen.getByText(`Version ${services.appInfo.version}`)).toBeOnTheScreen();
    expect(screen.getByText('Independent, not official')).toBeOnTheScreen();
    expect(screen.getByText(/Your GPS position is never sent/)).toBeOnTheScreen();
  });

  it('links to a data source and to its licence', async () => {
    await pressControl('link', 'Open-Meteo');
    await pressControl('link', 'Licence of Open-Meteo: CC BY 4.0');

    expect(services.links.openedUrls).toEqual([
      'https://open-meteo.com/',
      'https://creativecommons.org/licenses/by/4.0/',
    ]);
  });
});
