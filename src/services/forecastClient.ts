import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';

import { hasScoredHour } from '../lib/conditions/forecastHour';
import {
  buildRequestUrl,
  MARINE_ENDPOINT,
  WEATHER_ENDPOINT,
  type Endpoint,
} from '../lib/forecast/openMeteoRequest';
import {
  hasAnyValue,
  joinByTimestamp,
  parseHourlyResponse,
  type EndpointSeries,
} from '../lib/forecast/openMeteoResponse';
import type { ForecastFailure } from '../lib/forecast/refreshPolicy';
import { getRequestPosition } from '../lib/forecast/requestPosition';
import type { SpotForecast } from '../lib/forecast/spotForecast';
import type { Spot } from '../lib/spots/spot';
import type { Clock } from './Clock';
import type { HttpFetch, HttpResponse } from './HttpFetch';

const REQUEST_TIMEOUT_MS = 10 * millisecondsInSecond;
/** Open-Meteo sends no `Retry-After` when it refuses concurrent requests. */
const DEFAULT_RETRY_AFTER_S = 60;
const HTTP_OK = 200;
const HTTP_TOO_MANY_REQUESTS = 429;

export type FetchResult<T> =
  | { failure: null; value: T }
  | { failure: 'rate_limited'; retryAtMs: number }
  | { failure: Exclude<ForecastFailure, 'rate_limited'> };

export interface ForecastClient {
  /** Requests the marine endpoint, then the weather endpoint. Never rejects. */
  fetchForecast(spot: Spot): Promise<FetchResult<SpotForecast>>;
}

/** Capped at a day, the longest quota period. */
function getRetryDelayMs({ headers }: HttpResponse): number {
  const retryAfterS = Number(headers.get('Retry-After'));
  return (
    (retryAfterS > 0 ? Math.min(retryAfterS, secondsInDay) : DEFAULT_RETRY_AFTER_S) * millisecondsInSecond
  );
}

function parseBody(endpoint: Endpoint, body: string): FetchResult<EndpointSeries> {
  try {
    const series = parseHourlyResponse(endpoint, body);
    return hasAnyValue(series) ? { failure: null, value: series } : { failure: 'no_data' };
  } catch {
    return { failure: 'invalid_response' };
  }
}

export function createForecastClient(fetch: HttpFetch, clock: Clock): ForecastClient {
  async function fetchSeries(endpoint: Endpoint, spot: Spot): Promise<FetchResult<EndpointSeries>> {
    const controller = new AbortController();
    // The body is streamed, so the timeout stays active until it has been read.
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(buildRequestUrl(endpoint, spot), { signal: controller.signal });
      if (response.status === HTTP_TOO_MANY_REQUESTS) {
        return { failure: 'rate_limited', retryAtMs: clock.getNowMs() + getRetryDelayMs(response) };
      }
      if (response.status !== HTTP_OK) return { failure: 'http_error' };
      return parseBody(endpoint, await response.text());
    } catch {
      // expo/fetch rejects an aborted request with a generic error, so only the signal identifies a timeout.
      return { failure: controller.signal.aborted ? 'timeout' : 'network_error' };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async fetchForecast(spot) {
      const marine = await fetchSeries(MARINE_ENDPOINT, spot);
      if (marine.failure !== null) return marine;
      const weather = await fetchSeries(WEATHER_ENDPOINT, spot);
      if (weather.failure !== null) return weather;

      const forecast: SpotForecast = {
        spotId: spot.id,
        requestPosition: getRequestPosition(spot),
        fetchedAtMs: clock.getNowMs(),
        ...joinByTimestamp(marine.value, weather.value),
      };
      return hasScoredHour(spot, forecast) ? { failure: null, value: forecast } : { failure: 'no_data' };
    },
  };
}
