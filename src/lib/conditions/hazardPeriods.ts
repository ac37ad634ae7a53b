import { millisecondsInHour } from 'date-fns/constants';

import type { ForecastHour } from './forecastHour';
import { findHazards, type Hazard } from './hazards';

export interface HazardPeriods {
  hazard: Hazard;
  periods: { startMs: number; endMs: number }[];
}

/** Groups consecutive hours by hazard, in order of first occurrence. UV comes last, as the least serious. */
export function findHazardPeriods(hours: readonly ForecastHour[]): HazardPeriods[] {
  const periodsByHazard = new Map<Hazard, HazardPeriods['periods']>();
  for (const hour of hours) {
    const endMs = hour.timeMs + millisecondsInHour;
    for (const hazard of findHazards(hour)) {
      const periods = periodsByHazard.get(hazard) ?? [];
      const lastPeriod = periods.at(-1);
      if (lastPeriod?.endMs === hour.timeMs) lastPeriod.endMs = endMs;
      else periods.push({ startMs: hour.timeMs, endMs });
      periodsByHazard.set(hazard, periods);
    }
  }
  return [...periodsByHazard]
    .map(([hazard, periods]) => ({ hazard, periods }))
    .sort((first, second) => Number(first.hazard === 'uv') - Number(second.hazard === 'uv'));
}
