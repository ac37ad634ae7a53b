import { findHazardPeriods } from '../../../src/lib/conditions/hazardPeriods';
import { buildOutlookFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

describe('findHazardPeriods', () => {
  it('splits a hazard at an hour without it', () => {
    const { hours } = buildOutlookFixture((hour) => ({ windGustKmh: [10, 11, 14].includes(hour) ? 45 : 5 }));

    expect(findHazardPeriods(hours)[0].periods).toEqual([
      { startMs: getFixtureTimeMs(10), endMs: getFixtureTimeMs(12) },
      { startMs: getFixtureTimeMs(14), endMs: getFixtureTimeMs(15) },
    ]);
  });

  it('lists UV after a later dive hazard', () => {
    const { hours } = buildOutlookFixture((hour) => (hour < 12 ? { uvIndex: 9 } : { weatherCode: 95 }));

    expect(findHazardPeriods(hours).map(({ hazard }) => hazard)).toEqual(['thunder', 'uv']);
  });
});
