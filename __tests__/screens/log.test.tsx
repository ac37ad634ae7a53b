import { screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { FIXTURE_TIME_MS } from '../support/buildCatchFixture';
import { createServicesWithCatches, openLog, readStoredCatches, renderLog } from '../support/catchLogActions';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

describe('Log', () => {
  it('is not read before it is opened', async () => {
    const services = await createServicesWithCatches([{}]);
    const getItem = jest.spyOn(services.storage, 'getItem');
    await renderApp(services);
    expect(getItem).not.toHaveBeenCalledWith('catches/2027-07/0');
  });

  it('starts empty', async () => {
    await renderLog();
    expect(screen.getByText('No catches yet – tap + to add your first')).toBeOnTheScreen();
  });

  it('renders only the visible rows of 10,000 catches', async () => {
    await renderLog(
      Array.from({ length: 10_000 }, (_, index) => ({
        caughtAtMs: FIXTURE_TIME_MS - index * millisecondsInHour,
      })),
    );
    expect(screen.getAllByText('White seabream').length).toBeLessThan(30);
  });

  it('starts a new day at Cyprus midnight, and still warns about the last 24 hours', async () => {
    const nowMs = Date.parse('2027-07-10T20:59:30Z');
    await openLog(await createServicesWithCatches([{ weightGrams: 7000 }, { weightGrams: 6000 }], { nowMs }));
    expect(screen.getByText('Limit exceeded')).toBeOnTheScreen();
    await advanceTime(millisecondsInMinute);
    expect(screen.getByLabelText('0 kg of 5 kg counted')).toBeOnTheScreen();
    expect(screen.getByText('Over the limit for 24 hours')).toBeOnTheScreen();
  });

  it('flags a second dusky grouper', async () => {
    await renderLog([{ speciesId: 'epinephelus-marginatus' }, { speciesId: 'epinephelus-marginatus' }]);
    expect(screen.getAllByText('Over species limit')).toHaveLength(1);
  });

  it('shows a catch whose species and spot no longer exist', async () => {
    await renderLog([
      { speciesId: 'boops-boops', spotId: 'deleted', spotName: { en: 'The ledge', el: 'The ledge' } },
    ]);
    expect(screen.getByText('Unknown species (boops-boops)')).toBeOnTheScreen();
    expect(screen.getByText('30 cm · 08:00 · The ledge')).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  it.each([
    ['{"version":1,"da', /Saved data for July 2027 is damaged/],
    ['{"version":2,"data":[]}', /A newer version of the app saved catches for July 2027/],
  ])('is explained, and the limit is unknown, for %s', async (storedText, expectedMessage) => {
    const services = await createServicesWithCatches([]);
    services.storage.entries.set('catches/2027-07/0', storedText);
    await openLog(services);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Limit unknown')).toBeOnTheScreen();
    expect(screen.queryByText(/Within limit|kg left|No catches yet|No fish yet/)).not.toBeOnTheScreen();
  });

  it('shows the catches after a failed read is retried', async () => {
    const services = await createServicesWithCatches([{}]);
    services.storage.shouldFailRead = (key) => key.startsWith('catches/');
    await openLog(services);
    services.storage.shouldFailRead = () => false;
    await pressButton('Try again');
    expect(screen.getByText('White seabream')).toBeOnTheScreen();
  });

  it('says so when the log cannot be opened at all', async () => {
    const services = await createServicesWithCatches([{}]);
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Injected failure'));
    await openLog(services);
    expect(screen.getByText("Couldn't open your log")).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteSeabream() {
    await pressButton(/White seabream/);
    await pressButton('Delete catch');
  }

  it('can be undone, also after a failed attempt', async () => {
    const services = await renderLog([{ note: 'First of the year' }]);
    const expectedCatches = await readStoredCatches(services);
    await deleteSeabream();
    services.storage.shouldFailWrite = () => true;
    await pressButton('Undo');
    services.storage.shouldFailWrite = () => false;
    await pressButton('Try again');
    expect(await readStoredCatches(services)).toEqual(expectedCatches);
  });

  it.each([
    [0, '2 catches deleted', ['catch-2', 'catch-1']],
    [10_000, 'Salema deleted', ['catch-2']],
  ])('undoes a second deletion after %d ms as "%s"', async (delayMs, expectedMessage, expectedIds) => {
    const services = await renderLog([{}, { speciesId: 'sarpa-salpa' }]);
    await deleteSeabream();
    await advanceTime(delayMs);
    await pressButton(/Salema/);
    await pressButton('Delete catch');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('Undo');
    expect((await readStoredCatches(services)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('reports a failed write', async () => {
    const services = await renderLog([{}]);
    services.storage.shouldFailWrite = () => true;
    await deleteSeabream();
    expect(screen.getByText("Couldn't delete the catch. Try again.")).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each([
    ['Export CSV', false],
    ['Export with coordinates', true],
  ])('"%s" includes coordinates: %s', async (buttonName, isExpected) => {
    const { shareSheet } = await renderLog([{ position: { lat: 34.98512, lon: 34.07843 } }]);
    await pressButton('Export catches');
    await pressButton(buttonName);
    expect(shareSheet.sharedFiles[0].content.includes('34.98512')).toBe(isExpected);
  });

  it('reports a failure of the share sheet', async () => {
    const { shareSheet } = await renderLog([{}]);
    shareSheet.shouldFail = true;
    await pressButton('Export catches');
    await pressButton('Export CSV');
    expect(screen.getByText("Couldn't share the file")).toBeOnTheScreen();
  });
});
