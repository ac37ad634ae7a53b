import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { createTranslate } from '../../../src/i18n/translate';
import { createTimerStore, type TimerStore } from '../../../src/store/timer/timerStore';
import { buildTableConfigFixture } from '../../support/timerFixtures';

const START_MS = Date.parse('2027-07-10T06:00:00Z');
const CONFIG = buildTableConfigFixture();

let services: FakeServices;
let store: TimerStore;

async function launchStore() {
  store = createTimerStore(services, () => createTranslate('en'));
  await store.getState().load();
}

function listPendingSeconds() {
  return services.notifier.getPending().map(({ atMs }) => (atMs - START_MS) / 1000);
}

async function loadSessions() {
  return (await store.getState().loadHistory()).sessions;
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices({ nowMs: START_MS });
  await launchStore();
});

afterEach(() => jest.useRealTimers());

describe('timer notifications', () => {
  it('moves the remaining cues by the length of a pause', async () => {
    await store.getState().startSession(CONFIG);
    jest.advanceTimersByTime(50_000);
    await store.getState().pauseSession();
    jest.advanceTimersByTime(100_000);

    await store.getState().resumeSession();

    expect(listPendingSeconds()).toEqual([170, 190, 200, 230]);
  });

  it('leaves none pending when a pause arrives while cues are being scheduled', async () => {
    const { schedule } = services.notifier;
    services.notifier.schedule = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return schedule(...parameters);
    };
    void store.getState().startSession(CONFIG);
    await jest.advanceTimersByTimeAsync(50);

    void store.getState().pauseSession();
    await jest.advanceTimersByTimeAsync(500);

    expect(listPendingSeconds()).toEqual([]);
  });

  it('schedules each cue once after rapid pauses and resumes', async () => {
    const { startSession, pauseSession, resumeSession } = store.getState();
    await startSession(CONFIG);

    await Promise.all([pauseSession(), resumeSession(), pauseSession(), resumeSession()]);

    expect(listPendingSeconds()).toEqual([10, 30, 40, 70, 90, 100, 130]);
  });

  it('starts one session on a double tap', async () => {
    const { startSession } = store.getState();

    await Promise.all([startSession(CONFIG), startSession({ ...CONFIG, roundCount: 5 })]);

    expect(listPendingSeconds()).toHaveLength(7);
  });

  it('neither evicts nor cancels the notifications of a trip', async () => {
    const tripTitles = ['first', 'second', 'third', 'fourth'];
    await Promise.all(tripTitles.map((title) => services.notifier.schedule(START_MS + 9_000_000, title)));

    await store.getState().startSession({ ...CONFIG, roundCount: 20 });
    await store.getState().endSession();

    expect(services.notifier.getPending().map(({ title }) => title)).toEqual(tripTitles);
  });

  it('keeps running and reports the failure when scheduling is rejected', async () => {
    services.notifier.shouldFail = true;

    await store.getState().startSession(CONFIG);

    expect(store.getState()).toMatchObject({
      activeSession: { pausedAtMs: null },
      hasSchedulingFailed: true,
    });
  });
});

describe('timer after a kill', () => {
  it('continues a running session without duplicate cues', async () => {
    await store.getState().startSession(CONFIG);
    jest.advanceTimersByTime(75_000);

    await launchStore();

    expect(store.getState().elapsedS).toBe(75);
    expect(listPendingSeconds()).toEqual([90, 100, 130]);
  });

  it('keeps a paused session paused', async () => {
    await store.getState().startSession(CONFIG);
    jest.advanceTimersByTime(20_000);
    await store.getState().pauseSession();
    jest.advanceTimersByTime(3_600_000);

    await launchStore();

    expect(store.getState().elapsedS).toBe(20);
    expect(listPendingSeconds()).toEqual([]);
  });

  it('saves a session whose time has passed as done, once', async () => {
    await store.getState().startSession(CONFIG);
    jest.advanceTimersByTime(3_600_000);

    await launchStore();
    await launchStore();

    expect(await loadSessions()).toMatchObject([{ state: 'done', completedRounds: 2 }]);
  });

  it('cancels the cues of a session that could not be stored', async () => {
    services.storage.shouldFailWrite = () => true;
    await store.getState().startSession(CONFIG);

    await launchStore();

    expect(listPendingSeconds()).toEqual([]);
  });

  it('retries the failed history write of an aborted session', async () => {
    await store.getState().startSession(CONFIG);
    jest.advanceTimersByTime(50_000);
    services.storage.shouldFailWrite = (key) => key.startsWith('timer/history/');
    await store.getState().endSession();
    services.storage.shouldFailWrite = () => false;
    jest.advanceTimersByTime(3_600_000);

    await launchStore();

    expect(await loadSessions()).toMatchObject([{ state: 'aborted', completedRounds: 1 }]);
  });
});
