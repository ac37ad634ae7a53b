import type { Point } from '../../drawing/geometry';

/** A position on the body. Colatitude is 0 at the top and 90 at the equator. */
export interface BodyPosition {
  colatitudeDeg: number;
  azimuthDeg: number;
}

export const BODY_CENTER: Point = [600, 380];
export const BODY_ASPECT_RATIO = 0.9;

/** The five-fold symmetry puts a spineless zone at each of these azimuths. */
export const BARE_ZONE_AZIMUTHS_DEG = [54, 126, 198, 270, 342];

/** The top leans away from the viewer by this angle. */
const TILT_RAD = 0.24;

/** Projects the point at `distance` from the centre. `depth` is 1 towards the viewer and -1 away. */
export function projectPosition(
  { colatitudeDeg, azimuthDeg }: BodyPosition,
  distance: number,
): { point: Point; depth: number } {
  const [colatitudeRad, azimuthRad] = [colatitudeDeg, azimuthDeg].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  const x = Math.sin(colatitudeRad) * Math.cos(azimuthRad);
  const y = Math.sin(colatitudeRad) * Math.sin(azimuthRad);
  const z = Math.cos(colatitudeRad);
  return {
    point: [
      BODY_CENTER[0] + distance * x,
      BODY_CENTER[1] + distance * (y * Math.cos(TILT_RAD) - z * Math.sin(TILT_RAD)) * BODY_ASPECT_RATIO,
    ],
    depth: y * Math.sin(TILT_RAD) + z * Math.cos(TILT_RAD),
  };
}
