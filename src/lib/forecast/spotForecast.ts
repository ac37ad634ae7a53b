import { millisecondsInHour } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';

/** Wave and wind directions are where they come from; the current direction is where it flows to. */
export const FORECAST_FIELDS = [
  'waveHeightM',
  'waveDirDeg',
  'wavePeriodS',
  'swellHeightM',
  'swellPeriodS',
  'seaTempC',
  'currentSpeedKmh',
  'currentDirDeg',
  'windSpeedKmh',
  'windDirDeg',
  'windGustKmh',
  'airTempC',
  'uvIndex',
  'weatherCode',
  'precipitationMm',
] as const;

export type ForecastField = (typeof FORECAST_FIELDS)[number];

/** The provider's values for one hour. Null is missing, never zero. */
export type Measurements = Record<ForecastField, number | null>;

export type ForecastColumn = readonly (number | null)[];

/** One array per field, all of one length. Index 0 is the hour at `startMs`, and each step is one hour. */
export interface ForecastSeries {
  startMs: number;
  columns: Record<ForecastField, ForecastColumn>;
}

export interface SpotForecast extends ForecastSeries {
  spotId: string;
  requestPosition: Coordinates;
  fetchedAtMs: number;
}

export type ForecastsBySpotId = Readonly<Record<string, SpotForecast | undefined>>;

/** The column index of the hour that contains `timeMs`. It can be outside the columns. */
export function getHourIndex({ startMs }: ForecastSeries, timeMs: number): number {
  return Math.floor((timeMs - startMs) / millisecondsInHour);
}
