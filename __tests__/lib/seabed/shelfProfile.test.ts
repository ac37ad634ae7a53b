import fc from 'fast-check';

import { SHELF_PROFILES } from '../../../src/data/shelfProfiles';
import { getDepthAtDistanceM, interpolateShelfProfile } from '../../../src/lib/seabed/shelfProfile';

const steepProfile = { lat: 35, lon: 33, distancesM: [100, 200, 300, 400, 500, 600] };
const gentleProfile = { lat: 35, lon: 33.2, distancesM: [400, 800, 1200, 1600, 2000, 2400] };

describe('interpolateShelfProfile', () => {
  it('returns a measured profile at its own position', () => {
    const { distancesM } = interpolateShelfProfile([steepProfile, gentleProfile], steepProfile);
    expect(distancesM.map(Math.round)).toEqual([100, 200, 300, 400, 500, 600]);
  });

  it('returns the geometric mean halfway between two profiles', () => {
    const { distancesM } = interpolateShelfProfile([steepProfile, gentleProfile], { lat: 35, lon: 33.1 });
    expect(distancesM.map(Math.round)).toEqual([200, 400, 600, 800, 1000, 1200]);
  });

  it('keeps deeper contours further from the shore anywhere around the island', () => {
    const position = fc.record({
      lat: fc.double({ min: 34.3, max: 35.9, noNaN: true }),
      lon: fc.double({ min: 31.9, max: 34.9, noNaN: true }),
    });
    fc.assert(
      fc.property(position, (coordinates) => {
        const { distancesM } = interpolateShelfProfile(SHELF_PROFILES, coordinates);
        distancesM
          .slice(1)
          .forEach((distanceM, index) => expect(distanceM).toBeGreaterThan(distancesM[index]));
      }),
      { seed: 1 },
    );
  });
});

describe('getDepthAtDistanceM', () => {
  it.each([
    [0, 0],
    [200, 5],
    [800, 20],
    [1400, 40],
    [2400, 200],
    [2800, 300],
  ])('at %d m from the shore returns %d m', (distanceM, expectedDepthM) => {
    expect(getDepthAtDistanceM(gentleProfile, distanceM)).toBe(expectedDepthM);
  });
});
