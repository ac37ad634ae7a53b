import { screen } from '@testing-library/react-native';

import { fillCatchForm, readStoredCatches, renderLog, saveCatchForm } from '../support/catchLogActions';
import { openTab, pressButton, restartApp } from '../support/renderApp';

async function logAmberjack(weightText: string) {
  await pressButton('Add a catch');
  await fillCatchForm('Greater amberjack', '60', weightText);
  await saveCatchForm();
  await pressButton('Done');
}

describe('acceptance 6: an undersize catch', () => {
  it('is shown and saved as undersize at 15 cm against a 20 cm minimum', async () => {
    const services = await renderLog();
    await pressButton('Add a catch');
    await fillCatchForm('Gilthead seabream', '15', '0.1');
    expect(screen.getByText('Undersize')).toBeOnTheScreen();

    await saveCatchForm();
    expect(screen.getByText('Catch saved')).toBeOnTheScreen();
    expect(screen.getByText('Undersize')).toBeOnTheScreen();

    await pressButton('Done');
    expect(screen.getByText('Undersize · min 20 cm')).toBeOnTheScreen();
    expect(await readStoredCatches(services)).toMatchObject([
      { speciesId: 'sparus-aurata', lengthMm: 150, sizeVerdict: 'undersize' },
    ]);
  });
});

describe('acceptance 7: the daily limit', () => {
  it('counts 3.5 kg of 3, 2 and 1.5 kg, and is exceeded by 2 kg more', async () => {
    await renderLog();
    for (const weightText of ['3', '2', '1.5']) await logAmberjack(weightText);
    expect(screen.getByLabelText('3.5 kg of 5 kg counted')).toBeOnTheScreen();
    expect(screen.getByText('Heaviest not counted: Greater amberjack, 3 kg')).toBeOnTheScreen();
    expect(screen.getByText('Within limit')).toBeOnTheScreen();
    expect(screen.getByText('1.5 kg left')).toBeOnTheScreen();

    await logAmberjack('2');
    expect(screen.getByText('Limit exceeded')).toBeOnTheScreen();
    expect(screen.getByText('0.5 kg over')).toBeOnTheScreen();
  });
});

describe('acceptance 8: deleting a catch', () => {
  it('updates the list and the tracker, and lasts through a restart', async () => {
    const services = await renderLog([
      { weightGrams: 900 },
      { speciesId: 'pterois-miles', weightGrams: 600 },
    ]);
    expect(screen.getByLabelText('0.6 kg of 5 kg counted')).toBeOnTheScreen();

    await pressButton(/Lionfish/);
    await pressButton('Delete catch');
    expect(screen.queryByText('Lionfish')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('0 kg of 5 kg counted')).toBeOnTheScreen();

    await restartApp(services);
    await openTab('Log');
    expect(screen.getByText('White seabream')).toBeOnTheScreen();
    expect(screen.queryByText('Lionfish')).not.toBeOnTheScreen();
  });
});

describe('acceptance 9: CSV export', () => {
  it('shares a header and two rows for two catches', async () => {
    const { shareSheet } = await renderLog([{}, { speciesId: 'pterois-miles' }]);
    await pressButton('Export catches');
    await pressButton('Export CSV');

    expect(shareSheet.sharedFiles).toMatchObject([
      { name: 'bounatsa-catches-2027-07-10.csv', mimeType: 'text/csv' },
    ]);
    expect(shareSheet.sharedFiles[0].content.split('\r\n')).toEqual([
      expect.stringContaining('date,time,species'),
      expect.stringContaining('White seabream'),
      expect.stringContaining('Lionfish'),
    ]);
  });
});
