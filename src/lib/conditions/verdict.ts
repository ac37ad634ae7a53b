import { getScoreBand, type ScoreBand } from './diveScore';
import type { ForecastHour } from './forecastHour';
import { findDiveHazards } from './hazards';

export type Verdict = ScoreBand | 'hazardous' | 'outside_legal_hours' | 'incomplete_data' | 'no_data';

/**
 * Gusts and thunder must be known. The current may be missing: its model can lack a coastal cell
 * permanently, which would bar that spot on every day. `findUncheckedHazards` still reports it.
 */
export function isHazardFree(hour: ForecastHour): boolean {
  return (
    hour.score !== null &&
    hour.windGustKmh !== null &&
    hour.weatherCode !== null &&
    findDiveHazards(hour).length === 0
  );
}

/** Only a legal, hazard-free hour is `good` or `fair`, whatever its score. */
export function getVerdict(hour: ForecastHour, isLegal: boolean): Verdict {
  if (findDiveHazards(hour).length > 0) return 'hazardous';
  if (!isLegal) return 'outside_legal_hours';
  if (hour.score === null) return 'no_data';
  const band = getScoreBand(hour.score);
  return band === 'poor' || isHazardFree(hour) ? band : 'incomplete_data';
}
