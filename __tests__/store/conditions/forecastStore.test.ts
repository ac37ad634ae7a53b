import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createFakeFetch } from '../../../dev/fakes/forecast/createFakeFetch';
import { SPOTS } from '../../../src/data/spots';
import type { RefreshMode } from '../../../src/lib/forecast/refreshPolicy';
import type { Spot } from '../../../src/lib/spots/spot';
import { createForecastStore } from '../../../src/store/conditions/forecastStore';
import type { RefreshOutcome } from '../../../src/store/conditions/refreshRun';
import { buildSpotFixture } from '../../support/forecastFixtures';

const START_MS = Date.parse('2027-07-10T06:00:00Z');
const TEST_SPOTS = ['a', 'b', 'c'].map((id, index) => buildSpotFixture({ id, lon: 32 + index, isOwn: true }));
const [spotA, spotB, spotC] = TEST_SPOTS;

function setUpStore(storage = createFakeStorage()) {
  const clock = { getNowMs: () => jest.now() };
  const network = { isConnected: true };
  const fetch = createFakeFetch({ clock, isConnected: () => network.isConnected });
  fetch.latencyMs = 50;
  const store = createForecastStore({ clock, fetch, storage });
  const outcomes: (RefreshOutcome | null)[] = [];
  store.subscribe(
    (state, previous) => state.lastOutcome !== previous.lastOutcome && outcomes.push(state.lastOutcome),
  );

  /** Starts a refresh and lets `durationMs` pass. One spot takes 100 ms. */
  async function startRefresh(mode: RefreshMode, spots: readonly Spot[], durationMs: number) {
    void store.getState().refresh(spots, [], mode);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async function runRefresh(
    mode: RefreshMode,
    spots: readonly Spot[] = TEST_SPOTS,
    favouriteIds: string[] = [],
  ) {
    await Promise.all([store.getState().refresh(spots, favouriteIds, mode), jest.runAllTimersAsync()]);
  }

  /** The spots requested since the previous call. */
  function takeRequestedIds() {
    const marineUrls = fetch.requestedUrls.splice(0).filter((url) => url.includes('marine'));
    return marineUrls.map((url) => TEST_SPOTS.find(({ lon }) => url.includes(`longitude=${lon}&`))?.id);
  }

  return {
    getState: store.getState,
    fetch,
    network,
    storage,
    outcomes,
    startRefresh,
    runRefresh,
    takeRequestedIds,
  };
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

describe('refresh order and progress', () => {
  it('requests favourites first, then the oldest data', async () => {
    const { runRefresh, takeRequestedIds } = setUpStore();
    await runRefresh('automatic', [spotB, spotA, spotC]);
    takeRequestedIds();
    await runRefresh('manual', TEST_SPOTS, ['c']);
    expect(takeRequestedIds()).toEqual(['c', 'b', 'a']);
  });

  it('sends one request at a time and publishes each spot on arrival', async () => {
    const { getState, fetch, startRefresh } = setUpStore();
    await startRefresh('automatic', TEST_SPOTS, 120);
    expect(fetch.requestedUrls).toHaveLength(3);
    expect(Object.keys(getState().forecasts)).toEqual(['a']);
    expect(getState().progress).toEqual({ mode: 'automatic', completedCount: 1, totalCount: 3 });
  });

  it('ends with one outcome and no progress', async () => {
    const { getState, outcomes, runRefresh } = setUpStore();
    await runRefresh('manual');
    expect(getState().progress).toBeNull();
    expect(outcomes).toEqual([
      { mode: 'manual', updatedCount: 3, failedCount: 0, failure: null, hasCacheWriteFailed: false },
    ]);
  });

  it('lets a manual refresh join an automatic run and adds the spots that were not due', async () => {
    const { outcomes, startRefresh, runRefresh, takeRequestedIds } = setUpStore();
    await runRefresh('automatic', [spotA]);
    await startRefresh('automatic', TEST_SPOTS, 120);
    await runRefresh('manual');
    expect(takeRequestedIds()).toEqual(['a', 'b', 'c', 'a']);
    expect(outcomes.slice(1)).toMatchObject([{ mode: 'manual', updatedCount: 3 }]);
  });

  it('includes a spot that is added during a run', async () => {
    const { outcomes, startRefresh, runRefresh, takeRequestedIds } = setUpStore();
    await startRefresh('manual', [spotA, spotB], 20);
    await runRefresh('automatic');
    expect(takeRequestedIds()).toEqual(['a', 'b', 'c']);
    expect(outcomes).toMatchObject([{ mode: 'manual', updatedCount: 3 }]);
  });
});

describe('refresh throttling', () => {
  it('refreshes automatically only the spots older than 3 hours', async () => {
    const { runRefresh, takeRequestedIds } = setUpStore();
    await runRefresh('automatic', [spotA]);
    jest.advanceTimersByTime(3 * millisecondsInHour);
    await runRefresh('automatic');
    expect(takeRequestedIds()).toEqual(['a', 'b', 'c']);
    await runRefresh('automatic');
    expect(takeRequestedIds()).toEqual(['a']);
  });

  it('refreshes automatically after the clock is set back', async () => {
    const { runRefresh, takeRequestedIds } = setUpStore();
    await runRefresh('automatic', [spotA]);
    jest.setSystemTime(START_MS - millisecondsInHour);
    await runRefresh('automatic', [spotA]);
    expect(takeRequestedIds()).toEqual(['a', 'a']);
  });

  it('skips a repeated manual refresh until the next clock minute', async () => {
    const { outcomes, runRefresh } = setUpStore();
    await runRefresh('manual');
    await runRefresh('manual');
    jest.setSystemTime(START_MS + millisecondsInMinute);
    await runRefresh('manual');
    expect(outcomes).toMatchObject([
      { updatedCount: 3 },
      { updatedCount: 0, failure: null },
      { updatedCount: 3 },
    ]);
  });

  it('retries a failed manual refresh within the same minute', async () => {
    const { fetch, outcomes, runRefresh } = setUpStore();
    await runRefresh('automatic');
    fetch.scenario = 'server_error';
    await runRefresh('manual');
    fetch.scenario = 'sample';
    await runRefresh('manual');
    expect(outcomes.at(-1)).toMatchObject({ updatedCount: 3 });
  });

  it('stops at a 429 and sends nothing until Retry-After has passed', async () => {
    const { fetch, outcomes, runRefresh, takeRequestedIds } = setUpStore();
    fetch.scenario = 'rate_limit';
    await runRefresh('automatic');
    fetch.scenario = 'sample';
    jest.advanceTimersByTime(59_000);
    await runRefresh('automatic');
    await runRefresh('manual');
    expect(takeRequestedIds()).toEqual(['a']);
    jest.advanceTimersByTime(1000);
    await runRefresh('automatic');
    expect(outcomes).toMatchObject([
      { mode: 'automatic', failure: 'rate_limited', failedCount: 3 },
      { mode: 'manual', failure: 'rate_limited', failedCount: 3 },
      { mode: 'automatic', failure: null, updatedCount: 3 },
    ]);
  });
});

describe('refresh failures', () => {
  it.each([
    ['timeout', 'timeout', ['a', 'b']],
    ['rate_limit', 'rate_limited', ['a']],
    ['server_error', 'http_error', ['a', 'b', 'c']],
    ['truncated_body', 'invalid_response', ['a', 'b', 'c']],
    ['captive_portal', 'invalid_response', ['a', 'b', 'c']],
    ['all_null', 'no_data', ['a', 'b', 'c']],
  ] as const)(
    'on %s keeps the cache and reports %s once, after trying %j',
    async (scenario, failure, expectedIds) => {
      const { getState, fetch, storage, outcomes, runRefresh, takeRequestedIds } = setUpStore();
      await runRefresh('automatic');
      takeRequestedIds();
      const { forecasts } = getState();
      const storedEntries = new Map(storage.entries);
      fetch.scenario = scenario;
      await runRefresh('manual');
      expect(takeRequestedIds()).toEqual(expectedIds);
      expect(getState().forecasts).toBe(forecasts);
      expect(storage.entries).toEqual(storedEntries);
      expect(outcomes.slice(1)).toMatchObject([{ failure, updatedCount: 0, failedCount: 3 }]);
    },
  );

  it('stops after two consecutive network errors', async () => {
    const { network, outcomes, runRefresh, takeRequestedIds } = setUpStore();
    network.isConnected = false;
    await runRefresh('manual');
    expect(takeRequestedIds()).toEqual(['a', 'b']);
    expect(outcomes).toMatchObject([{ failure: 'network_error' }]);
  });

  it('continues after a single timeout', async () => {
    const { getState, fetch, startRefresh } = setUpStore();
    fetch.scenario = 'timeout';
    await startRefresh('manual', TEST_SPOTS, 20);
    fetch.scenario = 'sample';
    await jest.runAllTimersAsync();
    expect(Object.keys(getState().forecasts)).toEqual(['b', 'c']);
    expect(getState().failures).toEqual({ a: 'timeout' });
  });

  it('skips failed spots and clears their failure on a later success', async () => {
    const { getState, fetch, outcomes, runRefresh } = setUpStore();
    fetch.scenario = 'partial';
    await runRefresh('automatic', SPOTS);
    expect(getState().failures['lar-01']).toBe('http_error');
    fetch.scenario = 'sample';
    await runRefresh('automatic', SPOTS);
    expect(getState().failures).toEqual({});
    expect(outcomes).toMatchObject([{ updatedCount: 37, failedCount: 8 }, { updatedCount: 8 }]);
  });
});

describe('cache', () => {
  it('is used after a restart without a request or an outcome', async () => {
    const { getState, storage, runRefresh } = setUpStore();
    await runRefresh('automatic');
    const restarted = setUpStore(storage);
    await restarted.runRefresh('automatic');
    expect(restarted.getState()).toMatchObject({
      isLoaded: true,
      forecasts: getState().forecasts,
      lastOutcome: null,
    });
    expect(restarted.fetch.requestedUrls).toEqual([]);
  });

  it('keeps new data in memory when the write fails', async () => {
    const { getState, storage, outcomes, runRefresh } = setUpStore();
    storage.shouldFailWrite = () => true;
    await runRefresh('manual');
    expect(Object.keys(getState().forecasts)).toEqual(['a', 'b', 'c']);
    expect(outcomes).toMatchObject([{ failure: null, hasCacheWriteFailed: true }]);
  });

  it('drops deleted and moved spots', async () => {
    const { getState, storage, runRefresh } = setUpStore();
    await runRefresh('automatic');
    await getState().pruneForecasts([spotA, { ...spotB, lat: 34.8 }]);
    expect(Object.keys(getState().forecasts)).toEqual(['a']);
    expect([...storage.entries.keys()]).toEqual(['forecast/a']);
  });

  it('stores nothing for spots deleted while in flight or queued', async () => {
    const { getState, storage, outcomes, startRefresh, takeRequestedIds } = setUpStore();
    await startRefresh('automatic', TEST_SPOTS, 20);
    await getState().pruneForecasts([spotC]);
    await jest.runAllTimersAsync();
    expect(takeRequestedIds()).toEqual(['a', 'c']);
    expect([...storage.entries.keys()]).toEqual(['forecast/c']);
    expect(outcomes).toMatchObject([{ failedCount: 0 }]);
  });

  it('holds the new position of a spot that moved while in flight', async () => {
    const { getState, startRefresh, runRefresh } = setUpStore();
    const movedSpots = [{ ...spotA, lat: 34.8 }];
    await startRefresh('automatic', [spotA], 20);
    await getState().pruneForecasts(movedSpots);
    await runRefresh('automatic', movedSpots);
    expect(getState().forecasts.a?.requestPosition).toEqual({ lat: 34.8, lon: 32 });
  });
});
