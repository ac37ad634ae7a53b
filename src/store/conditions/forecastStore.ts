import { createStore, type StoreApi } from 'zustand/vanilla';

import { shouldStopRefresh, type ForecastFailure, type RefreshMode } from '../../lib/forecast/refreshPolicy';
import { matchesRequestPosition } from '../../lib/forecast/requestPosition';
import type { ForecastsBySpotId, SpotForecast } from '../../lib/forecast/spotForecast';
import type { Spot } from '../../lib/spots/spot';
import { createForecastClient } from '../../services/forecastClient';
import type { Services } from '../../services/Services';
import { createForecastRepository } from '../../storage/forecastRepository';
import {
  createRefreshRun,
  dequeueSpot,
  enqueueDueSpots,
  getOutcome,
  getProgress,
  isSpotRetained,
  retainSpots,
  type RefreshOutcome,
  type RefreshProgress,
  type RefreshRun,
} from './refreshRun';

export interface ForecastState {
  isLoaded: boolean;
  /** Includes expired forecasts. Read them through `getDayOutlook` or `getUsableForecast`. */
  forecasts: ForecastsBySpotId;
  /** Set for each spot whose latest request failed. */
  failures: Readonly<Record<string, ForecastFailure | undefined>>;
  /** Null unless a run is in progress. */
  progress: RefreshProgress | null;
  /** Replaced once per run. An automatic refresh that sends no request leaves it unchanged. */
  lastOutcome: RefreshOutcome | null;
  /** No request is sent before this instant, which the latest 429 response set. */
  retryAtMs: number;
  /** Reads the cache once. The other actions wait for it. None of them rejects. */
  load(): Promise<void>;
  /** Fetches those of `spots` that are due, joining a run in progress. Resolves when the run ends. */
  refresh(spots: readonly Spot[], favouriteIds: readonly string[], mode: RefreshMode): Promise<void>;
  /** Deletes the forecast of every spot that is missing from `allSpots` or has moved. */
  pruneForecasts(allSpots: readonly Spot[]): Promise<void>;
}

export type ForecastStore = StoreApi<ForecastState>;

function indexBySpotId(forecasts: readonly SpotForecast[]): ForecastsBySpotId {
  return Object.fromEntries(forecasts.map((forecast) => [forecast.spotId, forecast]));
}

export function createForecastStore(services: Pick<Services, 'clock' | 'fetch' | 'storage'>): ForecastStore {
  const client = createForecastClient(services.fetch, services.clock);
  const repository = createForecastRepository(services.storage);
  let loadPromise: Promise<void> | null = null;
  let activeRun: RefreshRun | null = null;
  let runPromise = Promise.resolve();
  let lastManualRefreshMs: number | null = null;

  return createStore<ForecastState>((set, get) => {
    async function refreshSpot(run: RefreshRun, spot: Spot): Promise<void> {
      const result = await client.fetchForecast(spot);
      run.attemptFailures.push(result.failure);
      const forecast = result.failure === null && isSpotRetained(run, spot) ? result.value : null;
      set(({ forecasts, failures, retryAtMs }) => ({
        forecasts: forecast ? { ...forecasts, [spot.id]: forecast } : forecasts,
        failures: { ...failures, [spot.id]: result.failure ?? undefined },
        retryAtMs: result.failure === 'rate_limited' ? result.retryAtMs : retryAtMs,
        progress: getProgress(run),
      }));
      if (!forecast) return;
      try {
        await repository.save(forecast);
      } catch {
        run.hasCacheWriteFailed = true;
      }
    }

    async function executeRun(run: RefreshRun): Promise<void> {
      activeRun = run;
      for (let spot = dequeueSpot(run); spot; spot = dequeueSpot(run)) {
        await refreshSpot(run, spot);
        if (shouldStopRefresh(run.attemptFailures)) break;
      }
      activeRun = null;
      const outcome = getOutcome(run);
      // A retry after a failure is never throttled.
      if (outcome.failure !== null) lastManualRefreshMs = null;
      set({ progress: null, lastOutcome: outcome });
    }

    return {
      isLoaded: false,
      forecasts: {},
      failures: {},
      progress: null,
      lastOutcome: null,
      retryAtMs: 0,

      load() {
        loadPromise ??= repository
          .loadAll()
          .then((forecasts) => set({ isLoaded: true, forecasts: indexBySpotId(forecasts) }));
        return loadPromise;
      },

      async refresh(spots, favouriteIds, mode) {
        await get().load();
        const { forecasts, retryAtMs } = get();
        const nowMs = services.clock.getNowMs();
        const run = activeRun ?? createRefreshRun();
        enqueueDueSpots(run, spots, { forecasts, favouriteIds, mode, nowMs, lastManualRefreshMs });
        if (mode === 'manual') lastManualRefreshMs = nowMs;

        if (!activeRun && (run.totalCount === 0 || nowMs < retryAtMs)) {
          const failure = run.totalCount === 0 ? null : 'rate_limited';
          if (mode === 'manual') set({ lastOutcome: { ...getOutcome(run), failure } });
          return;
        }
        if (!activeRun) runPromise = executeRun(run);
        set({ progress: getProgress(run) });
        await runPromise;
      },

      async pruneForecasts(allSpots) {
        await get().load();
        if (activeRun) retainSpots(activeRun, allSpots);
        const isCurrent = (forecast: SpotForecast): boolean =>
          allSpots.some((spot) => spot.id === forecast.spotId && matchesRequestPosition(forecast, spot));
        const forecasts = Object.values(get().forecasts).filter((forecast) => forecast !== undefined);
        const obsoleteForecasts = forecasts.filter((forecast) => !isCurrent(forecast));
        if (obsoleteForecasts.length === 0) return;
        set({ forecasts: indexBySpotId(forecasts.filter(isCurrent)) });
        // An entry whose removal fails is loaded and pruned again at the next launch.
        await Promise.allSettled(obsoleteForecasts.map(({ spotId }) => repository.remove(spotId)));
      },
    };
  });
}
