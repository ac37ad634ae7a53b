import { millisecondsInHour } from 'date-fns/constants';

import { RULE_PARAMS } from '../../src/data/ruleParams';
import { computeDayOutlook, type DayOutlook } from '../../src/lib/conditions/dayOutlook';
import { getForecastHour, type ForecastHour } from '../../src/lib/conditions/forecastHour';
import { getRequestPosition } from '../../src/lib/forecast/requestPosition';
import { FORECAST_FIELDS, type Measurements, type SpotForecast } from '../../src/lib/forecast/spotForecast';
import type { Spot } from '../../src/lib/spots/spot';

/** Cyprus midnight on 10 July 2027. Legal hours at the fixture spot are 05:43 to 20:03. */
const FIXTURE_DAY_START_MS = Date.parse('2027-07-10T00:00:00+03:00');

/** Scores 96. The wind is onshore at the fixture spot, where each km/h costs 1.12 points. */
const CALM_MEASUREMENTS: Measurements = {
  waveHeightM: 0,
  waveDirDeg: 200,
  wavePeriodS: 3,
  swellHeightM: 0,
  swellPeriodS: 4,
  seaTempC: 26,
  currentSpeedKmh: 0.4,
  currentDirDeg: 90,
  windSpeedKmh: 0,
  windDirDeg: 180,
  windGustKmh: 5,
  airTempC: 28,
  uvIndex: 3,
  weatherCode: 0,
  precipitationMm: 0,
};

type MeasurementsByHour = (hourIndex: number) => Partial<Measurements> | undefined;

/** The instant `hourCount` hours after the start of the fixture day. */
export function getFixtureTimeMs(hourCount: number): number {
  return FIXTURE_DAY_START_MS + hourCount * millisecondsInHour;
}

export function buildSpotFixture(overrides: Partial<Spot> = {}): Spot {
  return {
    id: 'spot-1',
    name: { en: 'Reef', el: 'Ύφαλος' },
    region: 'limassol',
    lat: 34.67,
    lon: 33.04,
    coastBearingDeg: 180,
    exposure: 'south',
    depthMaxM: 12,
    ...overrides,
  };
}

export function buildForecastFixture(
  getMeasurements: MeasurementsByHour = () => undefined,
  spot = buildSpotFixture(),
  startMs = FIXTURE_DAY_START_MS,
): SpotForecast {
  const rows = Array.from({ length: 216 }, (_, hourIndex) => ({
    ...CALM_MEASUREMENTS,
    ...getMeasurements(hourIndex),
  }));
  const columnEntries = FORECAST_FIELDS.map((field) => [field, rows.map((row) => row[field])]);
  return {
    spotId: spot.id,
    requestPosition: getRequestPosition(spot),
    fetchedAtMs: startMs,
    startMs,
    columns: Object.fromEntries(columnEntries),
  };
}

export function buildHourFixture(measurements: Partial<Measurements> = {}): ForecastHour {
  return getForecastHour(
    buildSpotFixture(),
    buildForecastFixture(() => measurements),
    FIXTURE_DAY_START_MS,
  );
}

export function buildOutlookFixture(
  getMeasurements?: MeasurementsByHour,
  spot = buildSpotFixture(),
  dayStartMs = FIXTURE_DAY_START_MS,
): DayOutlook {
  return computeDayOutlook(
    spot,
    buildForecastFixture(getMeasurements, spot, dayStartMs),
    dayStartMs,
    RULE_PARAMS,
  );
}
