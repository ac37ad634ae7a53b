import type { Coordinates } from '../geo/coordinates';

export const CONTOUR_DEPTHS_M = [10, 20, 30, 50, 100, 200] as const;

export interface ShelfProfile {
  /** Distance from the shore to each of `CONTOUR_DEPTHS_M`, strictly increasing. */
  distancesM: readonly number[];
}

/** A profile measured seawards from a point on the shore. */
export interface MeasuredShelfProfile extends ShelfProfile, Coordinates {
  spotId?: string;
}

/** Length of a degree of longitude relative to a degree of latitude at 35° N. */
const LONGITUDE_SCALE = Math.cos((35 * Math.PI) / 180);

/** Keeps the weight finite when `position` coincides with a measured profile. */
const MIN_SQUARED_DISTANCE_DEG = 1e-12;

/** Inverse distance weighting to the power 4, on logarithmic contour distances. */
export function interpolateShelfProfile(
  profiles: readonly MeasuredShelfProfile[],
  position: Coordinates,
): ShelfProfile {
  const weights = profiles.map(({ lat, lon }) => {
    const squaredDistanceDeg = (lat - position.lat) ** 2 + ((lon - position.lon) * LONGITUDE_SCALE) ** 2;
    return Math.max(squaredDistanceDeg, MIN_SQUARED_DISTANCE_DEG) ** -2;
  });
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const distancesM = CONTOUR_DEPTHS_M.map((_, contourIndex) => {
    const weightedLogSum = profiles.reduce(
      (sum, profile, index) => sum + weights[index] * Math.log(profile.distancesM[contourIndex]),
      0,
    );
    return Math.exp(weightedLogSum / totalWeight);
  });
  return { distancesM };
}

/** Linear between the shore and each contour. Beyond the deepest contour the last slope continues. */
export function getDepthAtDistanceM({ distancesM }: ShelfProfile, distanceM: number): number {
  const nextIndex = distancesM.findIndex((contourDistanceM) => distanceM <= contourDistanceM);
  const outerIndex = nextIndex === -1 ? distancesM.length - 1 : nextIndex;
  const innerDistanceM = outerIndex === 0 ? 0 : distancesM[outerIndex - 1];
  const innerDepthM = outerIndex === 0 ? 0 : CONTOUR_DEPTHS_M[outerIndex - 1];
  const slope = (CONTOUR_DEPTHS_M[outerIndex] - innerDepthM) / (distancesM[outerIndex] - innerDistanceM);
  return innerDepthM + slope * (distanceM - innerDistanceM);
}
