import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createForecastRepository } from '../../src/storage/forecastRepository';
import { buildForecastFixture } from '../support/forecastFixtures';

const KEY = 'forecast/spot-1';
const forecast = buildForecastFixture((hour) => ({ waveHeightM: hour === 3 ? null : 0.42 }));

function setUpRepository(storedText?: string) {
  const storage = createFakeStorage();
  if (storedText !== undefined) storage.entries.set(KEY, storedText);
  return { storage, repository: createForecastRepository(storage) };
}

function serializeWithColumns(columns: object): string {
  return JSON.stringify({ version: 1, data: { ...forecast, columns: { ...forecast.columns, ...columns } } });
}

describe('forecast repository', () => {
  it('loads what it saved, from one key per spot', async () => {
    const { storage, repository } = setUpRepository();
    const otherForecast = { ...forecast, spotId: 'spot-2' };
    await repository.save(forecast);
    await repository.save(otherForecast);
    expect([...storage.entries.keys()]).toEqual([KEY, 'forecast/spot-2']);
    expect(await repository.loadAll()).toEqual([forecast, otherForecast]);
  });

  it.each([
    ['truncated JSON', '{"version":1,"data":{'],
    ['a text value', serializeWithColumns({ waveHeightM: ['0.4'] })],
    ['a missing column', serializeWithColumns({ windGustKmh: undefined })],
  ])('skips an entry with %s and replaces it on save', async (_, storedText) => {
    const { repository } = setUpRepository(storedText);
    expect(await repository.loadAll()).toEqual([]);
    await repository.save(forecast);
    expect(await repository.loadAll()).toEqual([forecast]);
  });

  it('does not overwrite a newer format version', async () => {
    const { storage, repository } = setUpRepository('{"version":2,"data":[]}');
    await expect(repository.save(forecast)).rejects.toThrow('status=newer_version');
    expect(storage.entries.get(KEY)).toBe('{"version":2,"data":[]}');
  });

  it('does not overwrite an entry whose read fails', async () => {
    const { storage, repository } = setUpRepository();
    storage.shouldFailRead = () => true;
    await expect(repository.save(forecast)).rejects.toThrow('status=read_failed');
  });

  it('loads the other spots when one read fails', async () => {
    const { storage, repository } = setUpRepository();
    await repository.save(forecast);
    await repository.save({ ...forecast, spotId: 'spot-2' });
    storage.shouldFailRead = (key) => key === 'forecast/spot-2';
    expect(await repository.loadAll()).toEqual([forecast]);
  });

  it('applies a removal after a save that is still pending', async () => {
    const { storage, repository } = setUpRepository();
    await Promise.all([repository.save(forecast), repository.remove('spot-1')]);
    expect(storage.entries.size).toBe(0);
  });
});
