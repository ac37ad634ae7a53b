import { findMurkyWarning } from '../../../src/lib/conditions/murkyWater';
import { buildForecastFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

describe('findMurkyWarning', () => {
  it('lasts for the 48 hours after waves above 1.5 m', () => {
    const forecast = buildForecastFixture((hour) => (hour === 10 ? { waveHeightM: 1.8 } : {}));
    const causes = [-5, 10, 11, 58, 59].map(
      (hour) => findMurkyWarning(forecast, getFixtureTimeMs(hour))?.cause,
    );
    expect(causes).toEqual([undefined, undefined, 'waves', 'waves', undefined]);
  });

  it('sums light rain to exactly 10 mm', () => {
    const forecast = buildForecastFixture((hour) => (hour < 25 ? { precipitationMm: 0.4 } : {}));
    expect(findMurkyWarning(forecast, getFixtureTimeMs(30))).toMatchObject({ cause: 'rain', rainMm: 10 });
  });

  it('reports both causes with their values', () => {
    const forecast = buildForecastFixture((hour) =>
      hour === 3 ? { waveHeightM: 2.4, precipitationMm: 14 } : {},
    );
    expect(findMurkyWarning(forecast, getFixtureTimeMs(30))).toEqual({
      cause: 'waves_and_rain',
      maxWaveHeightM: 2.4,
      rainMm: 14,
    });
  });

  it('is null after 1.5 m waves and 9.9 mm of rain', () => {
    const forecast = buildForecastFixture((hour) =>
      hour === 3 ? { waveHeightM: 1.5, precipitationMm: 9.9 } : {},
    );
    expect(findMurkyWarning(forecast, getFixtureTimeMs(30))).toBeNull();
  });
});
