import { getFreshness, getLatestFetchMs } from '../../../src/lib/forecast/freshness';
import { buildForecastFixture } from '../../support/forecastFixtures';

describe('getFreshness', () => {
  it.each([
    ['2027-07-10T12:00:00Z', 'fresh'],
    ['2027-07-10T12:00:01Z', 'stale'],
    ['2027-07-17T06:00:00Z', 'stale'],
    ['2027-07-17T06:00:01Z', 'expired'],
    ['2027-07-10T05:59:00Z', 'fresh'],
    ['2027-07-10T05:00:00Z', 'stale'],
  ])('at %s, data fetched at 2027-07-10T06:00:00Z is %s', (now, expectedFreshness) => {
    expect(getFreshness(Date.parse('2027-07-10T06:00:00Z'), Date.parse(now))).toBe(expectedFreshness);
  });
});

describe('getLatestFetchMs', () => {
  it('returns the most recent fetch time', () => {
    const forecast = buildForecastFixture();
    expect(getLatestFetchMs({ a: { ...forecast, fetchedAtMs: 9 }, b: { ...forecast, fetchedAtMs: 4 } })).toBe(
      9,
    );
  });

  it('is null without forecasts', () => {
    expect(getLatestFetchMs({})).toBeNull();
  });
});
