import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createBreathSessionRepository } from '../../src/storage/breathSessionRepository';
import { buildBreathSessionFixture } from '../support/timerFixtures';

const JUNE_SESSION = buildBreathSessionFixture({ id: 'june', startedAt: '2027-06-30T10:00:00.000Z' });
const JULY_SESSION = buildBreathSessionFixture({ id: 'july' });

function createRepository() {
  const storage = createFakeStorage();
  return { storage, repository: createBreathSessionRepository(storage) };
}

describe('breath session repository', () => {
  it('stores one key per month and loads the newest session first', async () => {
    const { storage, repository } = createRepository();

    await repository.addSessions([JUNE_SESSION, JULY_SESSION]);

    expect(await storage.getAllKeys()).toEqual(['timer/history/2027-06', 'timer/history/2027-07']);
    expect(await repository.loadHistory()).toEqual({
      sessions: [JULY_SESSION, JUNE_SESSION],
      isComplete: true,
    });
  });

  it('keeps the stored session when the same id is added again', async () => {
    const { repository } = createRepository();
    await repository.addSessions([JULY_SESSION]);

    const addedCount = await repository.addSessions([{ ...JULY_SESSION, state: 'aborted' }, JUNE_SESSION]);

    expect(addedCount).toBe(1);
    expect((await repository.loadHistory()).sessions).toEqual([JULY_SESSION, JUNE_SESSION]);
  });

  it('keeps both of two concurrent additions to one month', async () => {
    const { repository } = createRepository();

    await Promise.all(['first', 'second'].map((id) => repository.addSessions([{ ...JULY_SESSION, id }])));

    expect((await repository.loadHistory()).sessions).toHaveLength(2);
  });

  it('deletes only the given session', async () => {
    const { repository } = createRepository();
    await repository.addSessions([JULY_SESSION, { ...JULY_SESSION, id: 'other' }]);

    await repository.deleteSession(JULY_SESSION);

    expect((await repository.loadHistory()).sessions.map(({ id }) => id)).toEqual(['other']);
  });

  it('preserves and reports a corrupt month, and still saves new sessions', async () => {
    const { storage, repository } = createRepository();
    storage.entries.set('timer/history/2027-07', '{corrupt');

    await repository.addSessions([JULY_SESSION]);

    expect(storage.entries.get('timer/history/2027-07')).toBe('{corrupt');
    expect(await repository.loadHistory()).toEqual({ sessions: [JULY_SESSION], isComplete: false });
  });

  it('reads back a full month of the largest sessions and rejects one more', async () => {
    const { repository } = createRepository();
    const sessions = Array.from({ length: 5000 }, (_, index) =>
      buildBreathSessionFixture({
        id: String(index).padStart(64, '0'),
        rounds: 20,
        holdS: 600,
        recoveryS: 600,
        completedRounds: 20,
        longestHoldS: 600,
        totalHoldS: 12_000,
        state: 'aborted',
      }),
    );
    await repository.addSessions(sessions);

    await expect(repository.addSessions([JULY_SESSION])).rejects.toThrow('5000');
    expect((await repository.loadHistory()).sessions).toHaveLength(5000);
  });
});
