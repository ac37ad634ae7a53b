const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Wraps any angle into the range [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** The smaller angle between two bearings, from 0 to 180. */
export function getAngleBetweenDeg(firstBearingDeg: number, secondBearingDeg: number): number {
  const angleDeg = Math.abs(firstBearingDeg - secondBearingDeg) % 360;
  return angleDeg > 180 ? 360 - angleDeg : angleDeg;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeBearingDeg(bearingDeg) / 45) % COMPASS_POINTS.length];
}
