import { millisecondsInHour, millisecondsInSecond, secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Endpoint } from './openMeteoRequest';
import {
  FORECAST_FIELDS,
  type ForecastColumn,
  type ForecastField,
  type ForecastSeries,
} from './spotForecast';

const MAX_HOUR_COUNT = 1000;
const SIGNED_FIELDS: readonly ForecastField[] = ['airTempC', 'seaTempC'];

/** The fields that one endpoint returned, for `hourCount` consecutive hours. */
export interface EndpointSeries {
  startMs: number;
  hourCount: number;
  columns: Partial<Record<ForecastField, ForecastColumn>>;
}

const timesSchema = z
  .array(z.uint32())
  .min(1)
  .max(MAX_HOUR_COUNT)
  .refine(
    (timesS) =>
      timesS[0] % secondsInHour === 0 &&
      timesS.every((timeS, hourIndex) => timeS === timesS[0] + hourIndex * secondsInHour),
    'Times must be consecutive whole hours',
  );

const responseSchema = z.object({
  hourly: z
    .object({ time: timesSchema })
    .catchall(z.array(z.number().nullable()))
    .refine(
      (hourly) => Object.values(hourly).every((column) => column.length === hourly.time.length),
      'Every variable must have one value per time',
    ),
});

/** A negative height or speed would raise the score, so it counts as missing. */
function discardNegativeValues(column: ForecastColumn): ForecastColumn {
  return column.map((value) => (value !== null && value < 0 ? null : value));
}

/** Throws when `body` is not a complete hourly response with Unix times. */
export function parseHourlyResponse({ fieldsByVariable }: Endpoint, body: string): EndpointSeries {
  const { hourly } = responseSchema.parse(JSON.parse(body));
  const columns: EndpointSeries['columns'] = {};
  for (const [variable, field] of Object.entries(fieldsByVariable)) {
    if (!(variable in hourly)) continue;
    columns[field] = SIGNED_FIELDS.includes(field)
      ? hourly[variable]
      : discardNegativeValues(hourly[variable]);
  }
  return { startMs: hourly.time[0] * millisecondsInSecond, hourCount: hourly.time.length, columns };
}

export function hasAnyValue({ columns }: EndpointSeries): boolean {
  return Object.values(columns).some((column) => column.some((value) => value !== null));
}

/** Aligns `weather` to the hours of `marine` by timestamp: the two requests can straddle an hour boundary. */
export function joinByTimestamp(marine: EndpointSeries, weather: EndpointSeries): ForecastSeries {
  const weatherOffset = (marine.startMs - weather.startMs) / millisecondsInHour;

  function getAlignedColumn(field: ForecastField): ForecastColumn {
    const weatherColumn = weather.columns[field] ?? [];
    return (
      marine.columns[field] ??
      Array.from(
        { length: marine.hourCount },
        (_, hourIndex) => weatherColumn[hourIndex + weatherOffset] ?? null,
      )
    );
  }

  const entries = FORECAST_FIELDS.map((field) => [field, getAlignedColumn(field)]);
  return { startMs: marine.startMs, columns: Object.fromEntries(entries) };
}
