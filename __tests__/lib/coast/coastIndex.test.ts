import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import fc from 'fast-check';

import { COASTLINE } from '../../../src/data/coastline';
import { getCoastIndex } from '../../../src/data/zones/zoneQueries';
import { locateOnCoast } from '../../../src/lib/coast/coastIndex';
import { getDistanceM } from '../../../src/lib/geo/distance';
import { findClosestPoint } from '../../../src/lib/geo/segment';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const [[RING]] = COASTLINE.coordinates;

// An offset of 0 puts the ray exactly through a vertex.
const offsetDeg = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -3000, max: 3000 }).map((value) => value / 1e5),
);
const coastalPosition = fc
  .tuple(fc.nat(RING.length - 1), offsetDeg, offsetDeg)
  .map(([index, north, east]) => ({ lat: RING[index][1] + north, lon: RING[index][0] + east }));

describe('locateOnCoast', () => {
  it('tells land from sea as turf does', () => {
    const island = polygon([RING]);
    fc.assert(
      fc.property(coastalPosition, (position) => {
        fc.pre(findClosestPoint(getCoastIndex().segments, position).distanceM > 0.01);
        const isExpectedOnLand = booleanPointInPolygon([position.lon, position.lat], island);
        expect(locateOnCoast(getCoastIndex(), position)!.inlandM > 0).toBe(isExpectedOnLand);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds the shore point that a scan of every segment finds', () => {
    fc.assert(
      fc.property(coastalPosition, (position) => {
        const expectedPoint = findClosestPoint(getCoastIndex().segments, position).point;
        const { shorePoint } = locateOnCoast(getCoastIndex(), position)!;
        expect(getDistanceM(shorePoint, expectedPoint)).toBeLessThan(0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
