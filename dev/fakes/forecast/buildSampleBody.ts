import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import type { Coordinates } from '../../../src/lib/geo/coordinates';
import { getHourStartMs } from '../../../src/lib/time/cyprusTime';
import {
  computeSiteFactors,
  computeWeatherFactors,
  VARIABLE_MODELS,
  type HourlyVariable,
} from './sampleWeather';

const DEFAULT_FORECAST_HOURS = 168;

/** One value for every hour, or a function of the hour. `undefined` keeps the sample value. */
type HourlyOverride = number | null | ((timeMs: number, position: Coordinates) => number | null | undefined);

export type HourlyOverrides = Partial<Record<HourlyVariable, HourlyOverride>>;

export interface SampleRequest {
  position: Coordinates;
  variables: HourlyVariable[];
  timesMs: number[];
  isUnixTime: boolean;
}

function isHourlyVariable(name: string): name is HourlyVariable {
  return name in VARIABLE_MODELS;
}

/** Returns null for a request that the service would refuse with status 400. */
export function parseSampleRequest(url: string, nowMs: number): SampleRequest | null {
  const query = new URLSearchParams(url.split('?')[1]);
  const position = { lat: Number(query.get('latitude') ?? NaN), lon: Number(query.get('longitude') ?? NaN) };
  const variables = query.get('hourly')?.split(',') ?? [];
  const isPositionValid = Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
  if (!isPositionValid || !variables.every(isHourlyVariable)) return null;

  const pastHours = Number(query.get('past_hours') ?? 0);
  const hourCount = pastHours + Number(query.get('forecast_hours') ?? DEFAULT_FORECAST_HOURS);
  const startMs = getHourStartMs(nowMs) - pastHours * millisecondsInHour;
  return {
    position,
    variables,
    timesMs: Array.from({ length: hourCount }, (_, hourIndex) => startMs + hourIndex * millisecondsInHour),
    isUnixTime: query.get('timeformat') === 'unixtime',
  };
}

export function buildSampleBody(
  { position, variables, timesMs, isUnixTime }: SampleRequest,
  overrides: HourlyOverrides,
  isStorm = false,
): string {
  const site = computeSiteFactors(position);
  const weatherByHour = timesMs.map((timeMs) => computeWeatherFactors(timeMs, isStorm));

  function buildColumn(variable: HourlyVariable): (number | null)[] {
    const override = overrides[variable];
    const computeSample = VARIABLE_MODELS[variable];
    return weatherByHour.map((weather, hourIndex) => {
      const value = typeof override === 'function' ? override(timesMs[hourIndex], position) : override;
      return value === undefined ? computeSample(weather, site) : value;
    });
  }

  return JSON.stringify({
    latitude: position.lat,
    longitude: position.lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly: {
      time: timesMs.map((timeMs) =>
        isUnixTime ? timeMs / millisecondsInSecond : new Date(timeMs).toISOString().slice(0, 16),
      ),
      ...Object.fromEntries(variables.map((variable) => [variable, buildColumn(variable)])),
    },
  });
}
