import { getDayOutlook } from '../../../src/store/conditions/getDayOutlook';
import { buildForecastFixture, buildSpotFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

const spot = buildSpotFixture({ isOwn: true });
const forecast = buildForecastFixture(() => ({ windSpeedKmh: 10 }), spot);
const nowMs = getFixtureTimeMs(9);

describe('getDayOutlook', () => {
  it('keeps its identity as time passes', () => {
    expect(getDayOutlook(spot, forecast, getFixtureTimeMs(30))).toBe(getDayOutlook(spot, forecast, nowMs, 1));
  });

  it('moves to the next day at Cyprus midnight', () => {
    expect(getDayOutlook(spot, forecast, getFixtureTimeMs(24) - 1).dayStartMs).toBe(getFixtureTimeMs(0));
    expect(getDayOutlook(spot, forecast, getFixtureTimeMs(24)).dayStartMs).toBe(getFixtureTimeMs(24));
  });

  it('is recomputed for a new forecast', () => {
    expect(getDayOutlook(spot, forecast, nowMs).hours[9].score).toBe(85);
    expect(getDayOutlook(spot, buildForecastFixture(undefined, spot), nowMs).hours[9].score).toBe(96);
  });

  it('is recomputed for a corrected coast bearing', () => {
    expect(getDayOutlook(spot, forecast, nowMs).hours[9].windClass).toBe('onshore');
    expect(getDayOutlook({ ...spot, coastBearingDeg: 0 }, forecast, nowMs).hours[9].windClass).toBe(
      'offshore',
    );
  });

  it('loses its scores when the forecast expires', () => {
    expect(getDayOutlook(spot, forecast, getFixtureTimeMs(168)).hours[9].score).toBe(85);
    expect(getDayOutlook(spot, forecast, getFixtureTimeMs(169)).hours[9].score).toBeNull();
  });

  it('has no scores for a spot that has moved', () => {
    expect(getDayOutlook({ ...spot, lon: 33.5 }, forecast, nowMs).hours[9].score).toBeNull();
  });

  it('has legal hours without a forecast', () => {
    expect(getDayOutlook(spot, undefined, nowMs).legalHours).toEqual({
      opensAtMs: Date.parse('2027-07-10T05:43:00+03:00'),
      closesAtMs: Date.parse('2027-07-10T20:03:00+03:00'),
    });
  });
});
