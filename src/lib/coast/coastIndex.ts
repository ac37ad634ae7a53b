import type { Position } from 'geojson';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { findClosestPoint, toSegments, type Segment } from '../geo/segment';
import { createSpatialIndex, type SpatialIndex } from '../geo/spatialIndex';

/** Twelve nautical miles, rounded down. */
const CYPRUS_WATERS_WIDTH_M = 22_000;
/** Keeps a segment among the candidates when rounding puts its bounding box just beyond its own distance. */
const SEARCH_MARGIN_M = 1;

export interface CoastSegment extends Segment {
  /** The distance along the coast from its first vertex to `start`. */
  offsetM: number;
  lengthM: number;
}

export interface CoastIndex {
  segments: readonly CoastSegment[];
  spatialIndex: SpatialIndex<CoastSegment>;
  lengthM: number;
}

export interface CoastLocation {
  /** The nearest point of the coastline. */
  shorePoint: Coordinates;
  /** The distance along the coast from its first vertex to `shorePoint`. */
  offsetM: number;
  /** The distance to `shorePoint` on land, and 0 at sea. */
  inlandM: number;
}

/** `ring` is the closed, counterclockwise outline of the island. */
export function createCoastIndex(ring: readonly Position[]): CoastIndex {
  const segments: CoastSegment[] = [];
  let offsetM = 0;
  for (const { start, end } of toSegments(ring)) {
    const lengthM = getDistanceM(start, end);
    segments.push({ start, end, offsetM, lengthM });
    offsetM += lengthM;
  }
  const spatialIndex = createSpatialIndex(segments, ({ start, end }) => [start, end]);
  return { segments, spatialIndex, lengthM: offsetM };
}

/** Ray casting over the few segments that the index finds on the ray. */
function isOnLand({ spatialIndex }: CoastIndex, position: Coordinates): boolean {
  const { lat, lon } = position;
  const crossings = spatialIndex.findEastOf(position).filter(({ start, end }) => {
    if (start.lat > lat === end.lat > lat) return false;
    const crossingLon = start.lon + ((end.lon - start.lon) * (lat - start.lat)) / (end.lat - start.lat);
    return crossingLon > lon;
  });
  return crossings.length % 2 === 1;
}

/** Returns `null` outside the island and its waters. */
export function locateOnCoast(coast: CoastIndex, position: Coordinates): CoastLocation | null {
  const firstCandidate = coast.spatialIndex.findNearest(position);
  if (!firstCandidate) return null;
  // The nearest bounding box gives an upper bound. A segment in a farther box can still be closer.
  const upperBoundM = findClosestPoint([firstCandidate], position).distanceM + SEARCH_MARGIN_M;
  const candidates = coast.spatialIndex.findWithin(position, upperBoundM);
  const { segment, point, distanceM } = findClosestPoint(candidates, position);

  const isAshore = isOnLand(coast, position);
  if (!isAshore && distanceM > CYPRUS_WATERS_WIDTH_M) return null;
  return {
    shorePoint: point,
    offsetM: segment.offsetM + getDistanceM(segment.start, point),
    inlandM: isAshore ? distanceM : 0,
  };
}

/** Wraps any distance along the coast into the range [0, `lengthM`). */
export function normalizeOffsetM({ lengthM }: CoastIndex, offsetM: number): number {
  return ((offsetM % lengthM) + lengthM) % lengthM;
}

/** The nearest water for a position at most `maxInlandM` inland. Any other position is returned unchanged. */
export function snapToWater(position: Coordinates, location: CoastLocation, maxInlandM: number): Coordinates {
  return location.inlandM > 0 && location.inlandM <= maxInlandM ? location.shorePoint : position;
}
