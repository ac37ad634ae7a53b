import type { Position } from 'geojson';

import type { Coordinates } from './coordinates';
import { METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

const CYPRUS_LATITUDE_DEG = 35;

/** The scale of a flat projection that is within 1% of true anywhere in Cyprus waters. */
export const METRES_PER_LONGITUDE_DEGREE =
  METRES_PER_LATITUDE_DEGREE * Math.cos(CYPRUS_LATITUDE_DEG * RADIANS_PER_DEGREE);

export interface Segment {
  start: Coordinates;
  end: Coordinates;
}

export interface ClosestPoint<T extends Segment> {
  segment: T;
  point: Coordinates;
  distanceM: number;
}

export function toSegments(ring: readonly Position[]): Segment[] {
  const vertices = ring.map(([lon, lat]) => ({ lat, lon }));
  return vertices.slice(1).map((end, index) => ({ start: vertices[index], end }));
}

export function interpolateSegment({ start, end }: Segment, fraction: number): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

function projectOntoSegment<T extends Segment>(segment: T, position: Coordinates): ClosestPoint<T> {
  const { start, end } = segment;
  const segmentX = (end.lon - start.lon) * METRES_PER_LONGITUDE_DEGREE;
  const segmentY = (end.lat - start.lat) * METRES_PER_LATITUDE_DEGREE;
  const positionX = (position.lon - start.lon) * METRES_PER_LONGITUDE_DEGREE;
  const positionY = (position.lat - start.lat) * METRES_PER_LATITUDE_DEGREE;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = positionX * segmentX + positionY * segmentY;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
  return {
    segment,
    point: interpolateSegment(segment, fraction),
    distanceM: Math.hypot(positionX - segmentX * fraction, positionY - segmentY * fraction),
  };
}

/** `segments` must not be empty. */
export function findClosestPoint<T extends Segment>(
  segments: readonly T[],
  position: Coordinates,
): ClosestPoint<T> {
  return segments
    .map((segment) => projectOntoSegment(segment, position))
    .reduce((closest, candidate) => (candidate.distanceM < closest.distanceM ? candidate : closest));
}
