import { classifyWindDirection, getBeaufortForce } from '../../../src/lib/conditions/wind';

describe('classifyWindDirection', () => {
  it.each([
    [239, 180, 'onshore'],
    [240, 180, 'cross_shore'],
    [300, 180, 'cross_shore'],
    [301, 180, 'offshore'],
    [350, 11, 'onshore'],
    [360, 180, 'offshore'],
  ])('classifies wind from %d° on a coast facing %d° as %s', (windDirDeg, coastBearingDeg, expectedClass) => {
    expect(classifyWindDirection(windDirDeg, coastBearingDeg)).toBe(expectedClass);
  });
});

describe('getBeaufortForce', () => {
  it('classifies the speed rounded to a whole km/h', () => {
    expect([0.4, 5.4, 5.5, 28, 29, 117, 200].map(getBeaufortForce)).toEqual([0, 1, 2, 4, 5, 11, 12]);
  });
});
