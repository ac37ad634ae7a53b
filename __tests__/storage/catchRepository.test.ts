import { createFakeStorage, type FakeStorage } from '../../dev/fakes/createFakeStorage';
import { createCatchRepository, type CatchLog } from '../../src/storage/catchRepository';
import { buildCatchFixture, buildCatchListFixture, FIXTURE_TIME_MS } from '../support/buildCatchFixture';
import catchesVersion1 from './fixtures/catchesVersion1.json';

const NOW_MS = FIXTURE_TIME_MS + 60_000;
const JUNE_MS = Date.parse('2027-06-15T05:00:00Z');
const JULY_KEY = 'catches/2027-07/0';
const JUNE_KEY = 'catches/2027-06/0';

function createRepository(storage = createFakeStorage()) {
  return { storage, repository: createCatchRepository(storage) };
}

async function readAfterRestart(storage: FakeStorage): Promise<CatchLog> {
  const repository = createCatchRepository(storage);
  await repository.load();
  return repository.getLog()!;
}

async function readIdsAfterRestart(storage: FakeStorage): Promise<string[]> {
  return (await readAfterRestart(storage)).catches.map((record) => record.id).sort();
}

describe('saving', () => {
  it('stores a catch under its Cyprus month', async () => {
    const { storage, repository } = createRepository();
    await repository.save(buildCatchFixture({ caughtAtMs: Date.parse('2027-06-30T21:30:00Z') }), NOW_MS);
    expect([...storage.entries.keys()]).toEqual([JULY_KEY]);
  });

  it('keeps stored catches when a save precedes the first load', async () => {
    const { storage, repository } = createRepository();
    await repository.save(buildCatchFixture({ id: 'a' }), NOW_MS);
    await createCatchRepository(storage).save(buildCatchFixture({ id: 'b' }), NOW_MS);
    expect(await readIdsAfterRestart(storage)).toEqual(['a', 'b']);
  });

  it('keeps both of two overlapping saves', async () => {
    const { storage, repository } = createRepository();
    await Promise.all(['a', 'b'].map((id) => repository.save(buildCatchFixture({ id }), NOW_MS)));
    expect(await readIdsAfterRestart(storage)).toEqual(['a', 'b']);
  });

  it('stores a catch once when it is saved twice', async () => {
    const { storage, repository } = createRepository();
    await Promise.all([1, 2].map(() => repository.save(buildCatchFixture(), NOW_MS)));
    expect(await readIdsAfterRestart(storage)).toEqual(['catch-1']);
  });

  it('changes nothing when the write fails', async () => {
    const { storage, repository } = createRepository();
    await repository.save(buildCatchFixture({ id: 'a' }), NOW_MS);
    storage.shouldFailWrite = () => true;
    await expect(repository.save(buildCatchFixture({ id: 'b' }), NOW_MS)).rejects.toThrow('write failure');
    storage.shouldFailWrite = () => false;
    await repository.save(buildCatchFixture({ id: 'c' }), NOW_MS);
    expect(await readIdsAfterRestart(storage)).toEqual(['a', 'c']);
  });

  it('rejects an invalid catch before it can corrupt its page', async () => {
    const { storage, repository } = createRepository();
    await repository.save(buildCatchFixture({ id: 'a' }), NOW_MS);
    await expect(repository.save(buildCatchFixture({ weightGrams: NaN }), NOW_MS)).rejects.toThrow();
    expect(await readIdsAfterRestart(storage)).toEqual(['a']);
  });

  it('stamps an edit as newer after the clock was set back', async () => {
    const { repository } = createRepository();
    await repository.save(buildCatchFixture(), NOW_MS);
    const edited = await repository.save(buildCatchFixture({ note: 'edited' }), NOW_MS - 5000);
    expect(edited).toMatchObject({ createdAtMs: NOW_MS, updatedAtMs: NOW_MS + 1 });
  });
});

describe('moving a catch to another month', () => {
  async function moveWithFailure(failingKey: string | null) {
    const { storage, repository } = createRepository();
    await repository.save(buildCatchFixture(), NOW_MS);
    storage.shouldFailWrite = (key) => key === failingKey;
    const [outcome] = await Promise.allSettled([
      repository.save(buildCatchFixture({ caughtAtMs: JUNE_MS }), NOW_MS),
    ]);
    storage.shouldFailWrite = () => false;
    return { storage, outcome };
  }

  it('removes the emptied page', async () => {
    const { storage } = await moveWithFailure(null);
    expect([...storage.entries.keys()]).toEqual([JUNE_KEY]);
  });

  it('keeps the original when the new month cannot be written', async () => {
    const { storage, outcome } = await moveWithFailure(JUNE_KEY);
    expect(outcome.status).toBe('rejected');
    expect((await readAfterRestart(storage)).catches).toMatchObject([{ caughtAtMs: FIXTURE_TIME_MS }]);
  });

  it('shows only the edit when the old month cannot be written', async () => {
    const { storage, outcome } = await moveWithFailure(JULY_KEY);
    expect(outcome.status).toBe('fulfilled');
    expect((await readAfterRestart(storage)).catches).toMatchObject([{ caughtAtMs: JUNE_MS }]);
  });

  it('deletes both copies that an interrupted move left', async () => {
    const { storage } = await moveWithFailure(JULY_KEY);
    await createCatchRepository(storage).remove('catch-1');
    expect(storage.entries.size).toBe(0);
  });
});

describe.each([
  ['corrupt', '{"version":1,"data":[{"id":"trunc'],
  ['corrupt', '{"version":1,"data":[{"id":7}]}'],
  ['newer_version', '{"version":2,"data":{"rows":[]}}'],
])('a %s page: %s', (readFailure, storedText) => {
  it('is reported with its month', async () => {
    const { storage } = createRepository();
    storage.entries.set(JULY_KEY, storedText);
    expect((await readAfterRestart(storage)).unreadablePages).toEqual([{ monthKey: '2027-07', readFailure }]);
  });

  it('stays unchanged while catches of its month are saved, restored and deleted', async () => {
    const { storage, repository } = createRepository();
    storage.entries.set(JULY_KEY, storedText);
    await repository.save(buildCatchFixture({ id: 'a' }), NOW_MS);
    await repository.merge([buildCatchFixture({ id: 'b' }), buildCatchFixture({ id: 'c' })]);
    await repository.remove('c');
    expect(storage.entries.get(JULY_KEY)).toBe(storedText);
    expect(await readIdsAfterRestart(storage)).toEqual(['a', 'b']);
  });
});

describe('a page whose read failed', () => {
  it('returns on the next load, beside the catches saved meanwhile', async () => {
    const { storage, repository } = createRepository();
    await createCatchRepository(storage).save(buildCatchFixture({ id: 'a' }), NOW_MS);
    storage.shouldFailRead = () => true;
    await repository.save(buildCatchFixture({ id: 'b' }), NOW_MS + 1);
    storage.shouldFailRead = () => false;
    await repository.load();
    expect(repository.getLog()).toMatchObject({ catches: [{ id: 'b' }, { id: 'a' }], unreadablePages: [] });
  });
});

describe('merging', () => {
  it('keeps the newer edit of each catch', async () => {
    const { repository } = createRepository();
    await repository.merge(buildCatchListFixture([{ note: 'local' }, { note: 'local' }]));
    await repository.merge(
      buildCatchListFixture([
        { note: 'older', updatedAtMs: FIXTURE_TIME_MS - 1 },
        { note: 'newer', updatedAtMs: FIXTURE_TIME_MS + 1 },
      ]),
    );
    expect(repository.getLog()?.catches.map((record) => record.note)).toEqual(['newer', 'local']);
  });

  it('writes nothing when repeated', async () => {
    const { storage, repository } = createRepository();
    await repository.merge([buildCatchFixture()]);
    storage.shouldFailWrite = () => true;
    await expect(repository.merge([buildCatchFixture()])).resolves.toBeUndefined();
  });

  it('lists the pages written before a failure', async () => {
    const { storage, repository } = createRepository();
    storage.shouldFailWrite = (key) => key === JUNE_KEY;
    await expect(repository.merge(buildCatchListFixture([{}, { caughtAtMs: JUNE_MS }]))).rejects.toThrow();
    expect(repository.getLog()?.catches).toMatchObject([{ id: 'catch-1' }]);
  });
});

describe("Android's limits", () => {
  it('reads back 10,000 catches of one month with the longest Greek notes', async () => {
    const { storage, repository } = createRepository();
    await repository.merge(buildCatchListFixture(Array(10_000).fill({ note: 'ψ'.repeat(1000) })));
    await repository.save(buildCatchFixture({ id: 'last' }), NOW_MS);
    const log = await readAfterRestart(storage);
    expect([log.catches.length, log.unreadablePages]).toEqual([10_001, []]);
  });

  it('reads back full pages in which every character needs a JSON escape', async () => {
    const { storage, repository } = createRepository();
    const buildText = (length: number) => '\u0001'.repeat(length);
    const records = Array.from({ length: 300 }, (_, index) =>
      buildCatchFixture({
        id: buildText(97) + index,
        speciesId: buildText(100),
        spotId: buildText(100),
        spotName: { en: buildText(200), el: buildText(200) },
        note: buildText(1000),
      }),
    );
    await repository.merge(records);
    expect((await readAfterRestart(storage)).catches).toHaveLength(300);
  });
});

describe('format version 1', () => {
  it('opens the committed fixture with every field intact', async () => {
    const storage = createFakeStorage();
    Object.entries(catchesVersion1).forEach(([key, value]) =>
      storage.entries.set(key, JSON.stringify(value)),
    );
    const expectedCatches = Object.values(catchesVersion1).flatMap((page): unknown[] => page.data);
    expect(await readAfterRestart(storage)).toEqual({
      catches: expectedCatches.reverse(),
      unreadablePages: [],
    });
  });
});
