import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { openTab, pressButton, renderApp } from '../support/renderApp';

describe('acceptance 11: Emergency page', () => {
  it('opens the dialer with 112 filled in', async () => {
    const { links } = await renderApp(createFakeServices({ isConnected: false }));
    await openTab('More');
    await pressButton(/^Emergency/);

    await pressButton('Call 112');

    expect(links.dialedNumbers).toEqual(['112']);
  });
});
