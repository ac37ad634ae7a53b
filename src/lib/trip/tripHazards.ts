import { millisecondsInHour } from 'date-fns/constants';

import { getForecastHour } from '../conditions/forecastHour';
import { findHazardPeriods, type HazardPeriods } from '../conditions/hazardPeriods';
import { isHazardFree } from '../conditions/verdict';
import type { ForecastSeries } from '../forecast/spotForecast';
import type { Spot } from '../spots/spot';
import { getDayStartMs } from '../time/cyprusTime';

interface TripHazards {
  /** Without UV, which does not prevent a dive. A period keeps its end even if that is after `dueBackAtMs`. */
  hazardPeriods: HazardPeriods[];
  /** Also false when the forecast cannot rule hazards out. */
  isHazardFree: boolean;
}

/** The hour of `startMs` always counts, so an overdue trip keeps its warnings. */
export function findTripHazards(
  spot: Spot,
  forecast: ForecastSeries,
  startMs: number,
  dueBackAtMs: number,
): TripHazards {
  const hourCount = Math.ceil((getDayStartMs(startMs, 1) - startMs) / millisecondsInHour);
  const remainingHours = Array.from({ length: hourCount }, (_, hourIndex) =>
    getForecastHour(spot, forecast, startMs + hourIndex * millisecondsInHour),
  );
  const isDuringTrip = (hourStartMs: number): boolean => hourStartMs <= startMs || hourStartMs < dueBackAtMs;

  return {
    hazardPeriods: findHazardPeriods(remainingHours)
      .map(({ hazard, periods }) => ({
        hazard,
        periods: periods.filter((period) => isDuringTrip(period.startMs)),
      }))
      .filter(({ hazard, periods }) => hazard !== 'uv' && periods.length > 0),
    isHazardFree: remainingHours.filter(({ timeMs }) => isDuringTrip(timeMs)).every(isHazardFree),
  };
}
