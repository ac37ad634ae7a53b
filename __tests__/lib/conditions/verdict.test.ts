import { getVerdict } from '../../../src/lib/conditions/verdict';
import { buildHourFixture } from '../../support/forecastFixtures';

describe('getVerdict', () => {
  it.each([
    ['a calm hour', 'good', {}],
    ['a calm hour with high UV', 'good', { uvIndex: 10 }],
    ['a calm hour without current data', 'good', { currentSpeedKmh: null }],
    ['an amber score', 'fair', { waveHeightM: 1.2 }],
    ['a red score', 'poor', { waveHeightM: 1.4, swellHeightM: 1.4 }],
    ['a red score without gust data', 'poor', { waveHeightM: 1.4, swellHeightM: 1.4, windGustKmh: null }],
    ['a green score with a drift risk', 'hazardous', { windDirDeg: 0, windSpeedKmh: 35 }],
    ['thunder in an hour without a score', 'hazardous', { waveHeightM: null, weatherCode: 95 }],
    ['a green score without gust data', 'incomplete_data', { windGustKmh: null }],
    ['a green score without thunder data', 'incomplete_data', { weatherCode: null }],
    ['an hour without a score', 'no_data', { swellHeightM: null }],
  ])('judges %s as %s', (_, expectedVerdict, measurements) => {
    expect(getVerdict(buildHourFixture(measurements), true)).toBe(expectedVerdict);
  });

  it('does not call a calm hour good outside legal hours', () => {
    expect(getVerdict(buildHourFixture(), false)).toBe('outside_legal_hours');
  });
});
