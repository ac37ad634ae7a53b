import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { POSITIONS } from '../support/positions';
import { advanceTime, launchApp, pressButton, restartApp } from '../support/renderApp';

describe('first launch', () => {
  it('shows the safety notice before any tab', async () => {
    await launchApp(createFakeServices());

    expect(screen.getByText('Never dive alone')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('opens Today after "Understood"', async () => {
    await launchApp(createFakeServices());

    await pressButton('Understood');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('skips the notice after a restart', async () => {
    const services = createFakeServices();
    await launchApp(services);
    await pressButton('Understood');

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('opens Today when the acknowledgement cannot be stored', async () => {
    const services = createFakeServices();
    services.storage.shouldFailWrite = () => true;
    await launchApp(services);

    await pressButton('Understood');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('offers SOS when storage never answers', async () => {
    const services = createFakeServices();
    services.storage.getItem = () => new Promise(() => {});
    await launchApp(services);

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('offers zone warnings on Today, which start once location is allowed', async () => {
    await launchApp(createFakeServices({ locationAccess: 'undetermined', position: POSITIONS.zenobiaWreck }));
    await pressButton('Understood');

    await pressButton('Allow location');

    expect(screen.getByText('Inside wreck reserve')).toBeOnTheScreen();
  });

  it('follows a Greek phone', async () => {
    await launchApp(createFakeServices({ deviceLanguage: 'el' }));

    expect(screen.getByText('Το κατάλαβα')).toBeOnTheScreen();
  });
});
