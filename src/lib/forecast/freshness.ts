import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Spot } from '../spots/spot';
import { matchesRequestPosition } from './requestPosition';
import type { ForecastsBySpotId, SpotForecast } from './spotForecast';

export type Freshness = 'fresh' | 'stale' | 'expired';

const STALE_AGE_MS = 6 * millisecondsInHour;
const EXPIRED_AGE_MS = 7 * millisecondsInDay;
/** A screen samples the clock at intervals, so a new forecast can be slightly ahead of its `nowMs`. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * millisecondsInMinute;

/** Also true for a `fetchedAtMs` in the future: the clock has changed, so the age is unknown. */
export function exceedsAge(fetchedAtMs: number, nowMs: number, maxAgeMs: number): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs > maxAgeMs || ageMs < -CLOCK_SKEW_TOLERANCE_MS;
}

export function getFreshness(fetchedAtMs: number, nowMs: number): Freshness {
  if (nowMs - fetchedAtMs > EXPIRED_AGE_MS) return 'expired';
  return exceedsAge(fetchedAtMs, nowMs, STALE_AGE_MS) ? 'stale' : 'fresh';
}

/** Returns `forecast` unless it has expired or was requested for an earlier position of `spot`. */
export function getUsableForecast(
  spot: Spot,
  forecast: SpotForecast | undefined,
  nowMs: number,
): SpotForecast | undefined {
  if (!forecast || !matchesRequestPosition(forecast, spot)) return undefined;
  return getFreshness(forecast.fetchedAtMs, nowMs) === 'expired' ? undefined : forecast;
}

export function getLatestFetchMs(forecasts: ForecastsBySpotId): number | null {
  const fetchTimesMs = Object.values(forecasts).flatMap((forecast) => forecast?.fetchedAtMs ?? []);
  return fetchTimesMs.length > 0 ? Math.max(...fetchTimesMs) : null;
}
