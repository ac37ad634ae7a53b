import { getForecastHour } from '../../../src/lib/conditions/forecastHour';
import { FORECAST_FIELDS } from '../../../src/lib/forecast/spotForecast';
import {
  buildForecastFixture,
  buildHourFixture,
  buildSpotFixture,
  getFixtureTimeMs,
} from '../../support/forecastFixtures';

const spot = buildSpotFixture();

describe('getForecastHour', () => {
  it('returns the hour that contains the instant', () => {
    const forecast = buildForecastFixture((hourIndex) => ({ windSpeedKmh: hourIndex }));
    expect(getForecastHour(spot, forecast, getFixtureTimeMs(10.75))).toMatchObject({
      timeMs: getFixtureTimeMs(10),
      windSpeedKmh: 10,
      windClass: 'onshore',
      visibilityEstM: 18.5,
      score: 85,
    });
  });

  it('reads each field from its own column', () => {
    const measurements = Object.fromEntries(FORECAST_FIELDS.map((field, fieldIndex) => [field, fieldIndex]));
    expect(buildHourFixture(measurements)).toMatchObject(measurements);
  });

  it.each(['waveHeightM', 'swellHeightM', 'windSpeedKmh', 'windDirDeg'])(
    'has no score without %s',
    (field) => {
      expect(buildHourFixture({ [field]: null })).toMatchObject({ score: null, visibilityEstM: null });
    },
  );

  it.each([-0.5, 216])('has no values at hour %d, outside the forecast', (hourCount) => {
    const hour = getForecastHour(spot, buildForecastFixture(), getFixtureTimeMs(hourCount));
    expect(hour).toMatchObject({ waveHeightM: null, windClass: null, score: null });
  });

  it('has no values without a forecast', () => {
    expect(getForecastHour(spot, undefined, getFixtureTimeMs(0))).toMatchObject({
      waveHeightM: null,
      score: null,
    });
  });
});
