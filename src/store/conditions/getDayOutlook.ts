import { RULE_PARAMS } from '../../data/ruleParams';
import { computeDayOutlook, type DayOutlook } from '../../lib/conditions/dayOutlook';
import { getUsableForecast } from '../../lib/forecast/freshness';
import type { SpotForecast } from '../../lib/forecast/spotForecast';
import type { Spot } from '../../lib/spots/spot';
import { getDayStartMs } from '../../lib/time/cyprusTime';

/** Keyed by the forecast, or by the spot while it has none, so a replaced forecast releases its outlooks. */
const outlookCache = new WeakMap<SpotForecast | Spot, Map<number, DayOutlook>>();

/**
 * The outlook `dayOffset` days after the day of `nowMs`. An expired forecast gives hours without values.
 * The result keeps its identity until `spot` or `storedForecast` changes.
 */
export function getDayOutlook(
  spot: Spot,
  storedForecast: SpotForecast | undefined,
  nowMs: number,
  dayOffset = 0,
): DayOutlook {
  const forecast = getUsableForecast(spot, storedForecast, nowMs);
  const dayStartMs = getDayStartMs(nowMs, dayOffset);
  const cacheKey = forecast ?? spot;
  const outlooksByDay = outlookCache.get(cacheKey) ?? new Map<number, DayOutlook>();
  const cachedOutlook = outlooksByDay.get(dayStartMs);
  if (cachedOutlook?.spot === spot) return cachedOutlook;

  const outlook = computeDayOutlook(spot, forecast, dayStartMs, RULE_PARAMS);
  outlookCache.set(cacheKey, outlooksByDay.set(dayStartMs, outlook));
  return outlook;
}
