import { millisecondsInHour } from 'date-fns/constants';
import { isSameMinute } from 'date-fns/isSameMinute';

import type { Spot } from '../spots/spot';
import { exceedsAge, getUsableForecast } from './freshness';
import type { ForecastsBySpotId } from './spotForecast';

export type RefreshMode = 'automatic' | 'manual';

export type ForecastFailure =
  'timeout' | 'network_error' | 'rate_limited' | 'http_error' | 'invalid_response' | 'no_data';

export interface RefreshContext {
  forecasts: ForecastsBySpotId;
  favouriteIds: readonly string[];
  mode: RefreshMode;
  nowMs: number;
  lastManualRefreshMs: number | null;
}

const AUTOMATIC_REFRESH_AGE_MS = 3 * millisecondsInHour;

/**
 * A repeated manual refresh within one clock minute skips the spots fetched in that minute. That spares
 * the quota, and the displayed update time is still the current one.
 */
export function isRefreshDue(spot: Spot, context: RefreshContext): boolean {
  const { forecasts, mode, nowMs, lastManualRefreshMs } = context;
  const forecast = getUsableForecast(spot, forecasts[spot.id], nowMs);
  if (!forecast) return true;
  if (mode === 'automatic') return exceedsAge(forecast.fetchedAtMs, nowMs, AUTOMATIC_REFRESH_AGE_MS);
  const isRepeated = lastManualRefreshMs !== null && isSameMinute(lastManualRefreshMs, nowMs);
  return !(isRepeated && isSameMinute(forecast.fetchedAtMs, nowMs));
}

/** Favourites first, then the oldest data, so that a run that stops early has fetched what matters most. */
export function sortByRefreshPriority(spots: readonly Spot[], context: RefreshContext): Spot[] {
  const { forecasts, favouriteIds, nowMs } = context;
  const getFavouriteRank = (spot: Spot): number => (favouriteIds.includes(spot.id) ? 0 : 1);
  const getFetchedAtMs = (spot: Spot): number =>
    getUsableForecast(spot, forecasts[spot.id], nowMs)?.fetchedAtMs ?? 0;
  return [...spots].sort(
    (first, second) =>
      getFavouriteRank(first) - getFavouriteRank(second) || getFetchedAtMs(first) - getFetchedAtMs(second),
  );
}

/** `attemptFailures` has one entry per attempted spot, in order; null is a success. */
export function shouldStopRefresh(attemptFailures: readonly (ForecastFailure | null)[]): boolean {
  const connectionFailures = attemptFailures
    .slice(-2)
    .filter((failure) => failure === 'timeout' || failure === 'network_error');
  return attemptFailures.at(-1) === 'rate_limited' || connectionFailures.length === 2;
}
