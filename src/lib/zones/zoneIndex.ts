import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinates } from '../geo/coordinates';
import { getBearingDeg } from '../geo/distance';
import { findClosestPoint, toSegments } from '../geo/segment';
import { createSpatialIndex, type SpatialIndex } from '../geo/spatialIndex';
import type { Zone } from './zone';

/** Generated outlines are rounded to about a metre, which can leave a sliver between a zone and the shore. */
const OUTLINE_ROUNDING_M = 2;

export interface ZoneIndex {
  spatialIndex: SpatialIndex<Zone>;
  maxUncertaintyM: number;
}

export interface ZoneProximity {
  zone: Zone;
  /** 0 inside the zone. */
  distanceM: number;
  /** The direction to the nearest point of the outline. */
  bearingDeg: number;
}

export function createZoneIndex(zones: readonly Zone[]): ZoneIndex {
  return {
    spatialIndex: createSpatialIndex(zones, ({ bounds }) => bounds),
    maxUncertaintyM: Math.max(...zones.map(({ uncertaintyM }) => uncertaintyM)),
  };
}

/** Nearest first. Among overlapping zones, closed before caution, then the more certain outline. */
function compareProximities(first: ZoneProximity, second: ZoneProximity): number {
  return (
    first.distanceM - second.distanceM ||
    Number(second.zone.restriction === 'closed') - Number(first.zone.restriction === 'closed') ||
    first.zone.uncertaintyM - second.zone.uncertaintyM ||
    (first.zone.id < second.zone.id ? -1 : 1)
  );
}

/** Includes zones that are out of season. */
export function findZonesWithin(index: ZoneIndex, position: Coordinates, radiusM: number): ZoneProximity[] {
  return index.spatialIndex
    .findWithin(position, radiusM + OUTLINE_ROUNDING_M)
    .map((zone) => {
      const outline = zone.polygon.coordinates.flat().flatMap(toSegments);
      const { point, distanceM } = findClosestPoint(outline, position);
      const isInside =
        distanceM <= OUTLINE_ROUNDING_M || booleanPointInPolygon([position.lon, position.lat], zone.polygon);
      return { zone, distanceM: isInside ? 0 : distanceM, bearingDeg: getBearingDeg(position, point) };
    })
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(compareProximities);
}

/** Closed zones come first. Includes zones that are out of season. */
export function findContainingZones(index: ZoneIndex, position: Coordinates): Zone[] {
  return findZonesWithin(index, position, 0).map(({ zone }) => zone);
}
