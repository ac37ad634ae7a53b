import { createFakeFetch, type ForecastScenario } from '../../dev/fakes/forecast/createFakeFetch';
import { createForecastClient } from '../../src/services/forecastClient';
import type { HttpFetch } from '../../src/services/HttpFetch';
import { buildSpotFixture } from '../support/forecastFixtures';

const NOW_MS = Date.parse('2027-07-10T06:20:00Z');
const clock = { getNowMs: () => NOW_MS };
const spot = buildSpotFixture({ lat: 34.67123, lon: 33.04987 });

function setUpClient(scenario?: ForecastScenario, isConnected = true) {
  const fetch = createFakeFetch({ clock, scenario, isConnected: () => isConnected });
  return { fetch, client: createForecastClient(fetch, clock) };
}

const getQuery = (url: string) => Object.fromEntries(new URL(url).searchParams);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('fetchForecast', () => {
  it('requests marine then weather data for a sea cell', async () => {
    const { client, fetch } = setUpClient();
    await client.fetchForecast(spot);
    const expectedQuery = { latitude: '34.67123', longitude: '33.04987', cell_selection: 'sea' };
    expect(fetch.requestedUrls.map((url) => url.split('?')[0])).toEqual([
      'https://marine-api.open-meteo.com/v1/marine',
      'https://api.open-meteo.com/v1/forecast',
    ]);
    expect(fetch.requestedUrls.map(getQuery)).toMatchObject([expectedQuery, expectedQuery]);
  });

  it('rounds an own spot to 0.02° in both requests', async () => {
    const { client, fetch } = setUpClient();
    await client.fetchForecast({ ...spot, isOwn: true });
    const expectedQuery = { latitude: '34.68', longitude: '33.04' };
    expect(fetch.requestedUrls.map(getQuery)).toMatchObject([expectedQuery, expectedQuery]);
  });

  it('returns 48 past and 168 future hours of all 15 fields', async () => {
    const result = await setUpClient().client.fetchForecast(spot);
    if (result.failure !== null) throw new Error(`Unexpected failure: ${result.failure}`);
    const valueCounts = Object.values(result.value.columns).map(
      (column) => column.filter(Number.isFinite).length,
    );
    expect(result.value).toMatchObject({ fetchedAtMs: NOW_MS, startMs: Date.parse('2027-07-08T06:00:00Z') });
    expect(valueCounts).toEqual(Array(15).fill(216));
  });

  it.each([
    ['server_error', 'http_error'],
    ['truncated_body', 'invalid_response'],
    ['captive_portal', 'invalid_response'],
    ['all_null', 'no_data'],
  ] as const)('reports %s as %s without a second request', async (scenario, failure) => {
    const { client, fetch } = setUpClient(scenario);
    expect(await client.fetchForecast(spot)).toEqual({ failure });
    expect(fetch.requestedUrls).toHaveLength(1);
  });

  it('reports a network error when disconnected', async () => {
    expect(await setUpClient('sample', false).client.fetchForecast(spot)).toEqual({
      failure: 'network_error',
    });
  });

  it('reports no data when no hour can be scored', async () => {
    const { client, fetch } = setUpClient();
    fetch.overrides = { swell_wave_height: null };
    expect(await client.fetchForecast(spot)).toEqual({ failure: 'no_data' });
  });

  it.each([
    [9_999, null],
    [10_001, 'timeout'],
  ])('with a latency of %d ms reports the failure %s', async (latencyMs, failure) => {
    const { client, fetch } = setUpClient();
    fetch.latencyMs = latencyMs;
    const result = client.fetchForecast(spot);
    await jest.runAllTimersAsync();
    expect(await result).toMatchObject({ failure });
  });

  it('times out while the body is still streaming', async () => {
    const fetch: HttpFetch = async (_url, { signal }) => ({
      status: 200,
      headers: { get: () => null },
      text: () =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Failed')))),
    });
    const result = createForecastClient(fetch, clock).fetchForecast(spot);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await result).toEqual({ failure: 'timeout' });
  });

  it.each([
    ['3600', 3_600_000],
    [null, 60_000],
    ['invalid', 60_000],
    ['999999999', 86_400_000],
  ])('turns Retry-After %s into a delay of %d ms', async (retryAfter, expectedDelayMs) => {
    const fetch: HttpFetch = async () => ({
      status: 429,
      headers: { get: () => retryAfter },
      text: async () => '',
    });
    expect(await createForecastClient(fetch, clock).fetchForecast(spot)).toEqual({
      failure: 'rate_limited',
      retryAtMs: NOW_MS + expectedDelayMs,
    });
  });
});
