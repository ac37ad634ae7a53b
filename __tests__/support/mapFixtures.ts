import { RULE_PARAMS } from '../../src/data/ruleParams';
import { SPOTS } from '../../src/data/spots';
import { getForecastHour, type ForecastHour } from '../../src/lib/conditions/forecastHour';
import type { SpotPin } from '../../src/lib/map/spotPin';
import { computeLegalHours } from '../../src/lib/rules/legalHours';

export const JULY_MORNING_MS = Date.parse('2027-07-10T06:00:00Z');

/** By default a legal, hazard-free hour that scores 85. */
export function buildPinFixture(hour: Partial<ForecastHour> = {}, pin: Partial<SpotPin> = {}): SpotPin {
  const [spot] = SPOTS;
  return {
    spot,
    hour: {
      ...getForecastHour(spot, undefined, JULY_MORNING_MS),
      score: 85,
      waveHeightM: 0.2,
      windSpeedKmh: 8,
      windDirDeg: 270,
      windGustKmh: 12,
      weatherCode: 0,
      ...hour,
    },
    fetchedAtMs: JULY_MORNING_MS,
    legalHours: computeLegalHours(spot, JULY_MORNING_MS, RULE_PARAMS),
    isLegalHour: true,
    zone: undefined,
    restriction: 'none',
    ...pin,
  };
}
