import { getScoreBand, type ScoreBand } from '../conditions/diveScore';
import { getForecastHour, type ForecastHour } from '../conditions/forecastHour';
import { getVerdict } from '../conditions/verdict';
import type { SpotForecast } from '../forecast/spotForecast';
import { computeLegalHours, isWithinLegalHours, type LegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import type { Spot } from '../spots/spot';
import { isRecommendable, type SpotRestriction } from '../spots/spotRestriction';
import type { Zone } from '../zones/zone';

/** A spot at the time that the map shows. */
export interface SpotPin {
  spot: Spot;
  hour: ForecastHour;
  fetchedAtMs: number | undefined;
  legalHours: LegalHours;
  isLegalHour: boolean;
  /** The zone in force at the spot. */
  zone: Zone | undefined;
  restriction: SpotRestriction;
}

interface SpotPinInput extends Pick<SpotPin, 'spot' | 'zone' | 'restriction'> {
  forecast: SpotForecast | undefined;
}

export function buildSpotPin(
  { spot, forecast, zone, restriction }: SpotPinInput,
  timeMs: number,
  rules: RuleParams,
): SpotPin {
  const legalHours = computeLegalHours(spot, timeMs, rules);
  return {
    spot,
    hour: getForecastHour(spot, forecast, timeMs),
    fetchedAtMs: forecast?.fetchedAtMs,
    legalHours,
    isLegalHour: isWithinLegalHours(legalHours, timeMs),
    zone,
    restriction,
  };
}

/** `night`: outside legal hours. `closed`: inside a closed zone. */
export type PinTone = ScoreBand | 'night' | 'closed' | 'unknown';

/** A pin takes its score's colour only where and when diving is legal and the forecast is complete. */
export function getPinTone({ hour, isLegalHour, restriction }: SpotPin): PinTone {
  if (restriction === 'closed') return 'closed';
  if (hour.score === null || !isRecommendable(restriction)) return 'unknown';
  if (!isLegalHour) return 'night';
  return getVerdict(hour, isLegalHour) === 'incomplete_data' ? 'unknown' : getScoreBand(hour.score);
}
