import { findNearest, getBearingDeg, getDistanceM } from '../../../src/lib/geo/distance';

const PAPHOS = { lat: 34.7545, lon: 32.4082 };
const LARNACA = { lat: 34.9177, lon: 33.6407 };

describe('getDistanceM', () => {
  it('measures one minute of latitude as a nautical mile', () => {
    expect(getDistanceM({ lat: 35, lon: 33 }, { lat: 35 + 1 / 60, lon: 33 })).toBeCloseTo(1853.25, 1);
  });

  it('measures half the circumference between antipodes', () => {
    expect(getDistanceM({ lat: 35, lon: 33 }, { lat: -35, lon: -147 })).toBeCloseTo(20_015_114, -1);
  });
});

describe('getBearingDeg', () => {
  it.each([
    [{ lat: 35.01, lon: 33 }, 0],
    [{ lat: 35, lon: 33.01 }, 90],
    [{ lat: 34.99, lon: 33 }, 180],
    [{ lat: 35, lon: 32.99 }, 270],
  ])('points to %j at %d degrees', (to, expectedBearingDeg) => {
    expect(getBearingDeg({ lat: 35, lon: 33 }, to)).toBeCloseTo(expectedBearingDeg, 1);
  });
});

describe('findNearest', () => {
  it('returns the closest item', () => {
    expect(findNearest([PAPHOS, LARNACA], { lat: 34.73, lon: 33.34 })).toBe(LARNACA);
  });
});
