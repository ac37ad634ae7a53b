import { normalizeBearingDeg } from './compass';
import type { Coordinates } from './coordinates';

const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
      Math.cos(second.lat * RADIANS_PER_DEGREE) *
      Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial great-circle bearing, clockwise from north, in the range [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDeltaRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The item closest to `position`. `items` must not be empty. */
export function findNearest<T extends Coordinates>(items: readonly T[], position: Coordinates): T {
  const distancesM = items.map((item) => getDistanceM(item, position));
  return items[distancesM.indexOf(Math.min(...distancesM))];
}
