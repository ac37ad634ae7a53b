import { fireEvent, screen } from '@testing-library/react-native';

import { renderLog } from '../support/catchLogActions';
import { applyChange, openTab, pressButton, pressControl, restartApp, typeText } from '../support/renderApp';

async function saveLicence(expiresOn: string) {
  await pressButton('Inspection');
  await pressButton('Add licence details');
  await typeText('Licence number', ' 00427 ');
  await pressButton(/^Expiry date:/);
  await applyChange(() =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', Date.parse(expiresOn)),
  );
  await pressButton('Save');
}

describe('Inspection card', () => {
  it("lists only today's fish against their minimums, in metric units", async () => {
    await renderLog([{}, { speciesId: 'pterois-miles', caughtAtMs: Date.parse('2027-07-09T05:00:00Z') }], {
      units: 'imperial',
    });
    await pressButton('Inspection');
    expect(screen.getByText('30 cm · min 23 cm · 08:00')).toBeOnTheScreen();
    expect(screen.queryByText('Lionfish')).not.toBeOnTheScreen();
    expect(screen.getByText(/2026 licence terms, compiled on 9 January 2027/)).toBeOnTheScreen();
  });

  it('switches to Greek without changing the app language', async () => {
    await renderLog([{}]);
    await pressButton('Inspection');
    await pressControl('radio', 'Ελληνικά');
    expect(screen.getByText('Σαργός')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('White seabream')).toBeOnTheScreen();
  });

  it('keeps the licence through a restart, valid on its last day', async () => {
    const services = await renderLog();
    await saveLicence('2027-07-10');
    await restartApp(services);
    await openTab('Log');
    await pressButton('Inspection');
    expect(screen.getByText('00427')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 10 July 2027')).toBeOnTheScreen();
  });

  it('marks an expired licence', async () => {
    await renderLog();
    await saveLicence('2027-07-09');
    expect(screen.getByText('Expired on 9 July 2027')).toBeOnTheScreen();
  });

  it('keeps the input when the write fails', async () => {
    const { storage } = await renderLog();
    storage.shouldFailWrite = () => true;
    await saveLicence('2027-12-31');
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('00427')).toBeOnTheScreen();
  });
});
