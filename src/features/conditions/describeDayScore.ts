import type { Localizer } from '../../i18n/localizer';
import type { ScoredHour } from '../../lib/conditions/forecastHour';
import { findDiveHazards } from '../../lib/conditions/hazards';

/** The spoken label of a day's best score, for example "Monday 12 July, Score 34, High waves". */
export function describeDayScore(
  { t, formatLongDate }: Localizer,
  dayStartMs: number,
  bestHour: ScoredHour | null,
): string {
  const score = bestHour ? t('conditions.score', { score: bestHour.score }) : t('conditions.noScore');
  const hazards = bestHour ? findDiveHazards(bestHour) : [];
  return [
    formatLongDate(dayStartMs),
    score,
    ...hazards.map((hazard) => t(`conditions.hazard.${hazard}`)),
  ].join(', ');
}
