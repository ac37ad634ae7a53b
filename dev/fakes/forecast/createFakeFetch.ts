import type { Clock } from '../../../src/services/Clock';
import type { HttpFetch, HttpResponse } from '../../../src/services/HttpFetch';
import {
  buildSampleBody,
  parseSampleRequest,
  type HourlyOverrides,
  type SampleRequest,
} from './buildSampleBody';

export const FORECAST_SCENARIOS = [
  'sample',
  'storm',
  'partial',
  'timeout',
  'rate_limit',
  'server_error',
  'truncated_body',
  'captive_portal',
  'all_null',
] as const;

export type ForecastScenario = (typeof FORECAST_SCENARIOS)[number];

interface FakeFetchState {
  scenario: ForecastScenario;
  /** At 0, a request is answered without a timer. */
  latencyMs: number;
  requestedUrls: string[];
  /** Replaces sample values, for example `{ wind_speed_10m: 30, wave_height: (timeMs) => ... }`. */
  overrides: HourlyOverrides;
}

export type FakeFetch = HttpFetch & FakeFetchState;

interface FakeFetchOptions {
  clock: Clock;
  isConnected: () => boolean;
  scenario?: ForecastScenario;
}

const RETRY_AFTER_S = 60;
/** In the `partial` scenario, requests between these longitudes (the Larnaca coast) fail. */
const PARTIAL_FAILURE_LON = { min: 33.3, max: 33.85 };
const CAPTIVE_PORTAL_BODY = '<!doctype html><html><body><h1>Sign in to use this Wi-Fi</h1></body></html>';

function createResponse(status: number, body: string, headers: Record<string, string> = {}): HttpResponse {
  return { status, headers: { get: (name) => headers[name.toLowerCase()] ?? null }, text: async () => body };
}

function createErrorResponse(status: number, reason: string, headers?: Record<string, string>): HttpResponse {
  return createResponse(status, JSON.stringify({ error: true, reason }), headers);
}

/** Rejects when `signal` aborts. Resolves after `delayMs`, or never when that is null. */
function waitUnlessAborted(signal: AbortSignal, delayMs: number | null): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === null ? undefined : setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Request aborted'));
    });
  });
}

function answerRequest(request: SampleRequest, { scenario, overrides }: FakeFetchState): HttpResponse {
  const { lon } = request.position;
  const isInFailureRange = lon > PARTIAL_FAILURE_LON.min && lon < PARTIAL_FAILURE_LON.max;
  switch (scenario === 'partial' && isInFailureRange ? 'server_error' : scenario) {
    case 'rate_limit':
      return createErrorResponse(429, 'Request limit exceeded', { 'retry-after': String(RETRY_AFTER_S) });
    case 'server_error':
      return createErrorResponse(503, 'Service overloaded');
    case 'captive_portal':
      return createResponse(200, CAPTIVE_PORTAL_BODY);
    case 'truncated_body': {
      const body = buildSampleBody(request, overrides);
      return createResponse(200, body.slice(0, body.length / 2));
    }
    case 'all_null': {
      const nullOverrides = Object.fromEntries(request.variables.map((variable) => [variable, null]));
      return createResponse(200, buildSampleBody(request, nullOverrides));
    }
    default:
      return createResponse(200, buildSampleBody(request, overrides, scenario === 'storm'));
  }
}

/** A stand-in for both Open-Meteo endpoints, so that the real client and parser always run. */
export function createFakeFetch({ clock, isConnected, scenario = 'sample' }: FakeFetchOptions): FakeFetch {
  const handleRequest: HttpFetch = async (url, { signal }) => {
    fakeFetch.requestedUrls.push(url);
    if (signal.aborted) throw new Error('Request aborted');
    if (!isConnected()) throw new TypeError('Network request failed');
    if (fakeFetch.scenario === 'timeout') await waitUnlessAborted(signal, null);
    if (fakeFetch.latencyMs > 0) await waitUnlessAborted(signal, fakeFetch.latencyMs);

    const request = parseSampleRequest(url, clock.getNowMs());
    return request ? answerRequest(request, fakeFetch) : createErrorResponse(400, 'Invalid parameter');
  };

  const initialState: FakeFetchState = { scenario, latencyMs: 0, requestedUrls: [], overrides: {} };
  const fakeFetch: FakeFetch = Object.assign(handleRequest, initialState);
  return fakeFetch;
}
