import { getAngleBetweenDeg } from '../geo/compass';

export type WindClass = 'onshore' | 'cross_shore' | 'offshore';

const ONSHORE_BELOW_DEG = 60;
const OFFSHORE_ABOVE_DEG = 120;
/** The lowest whole speed of Beaufort forces 1 to 12. */
const BEAUFORT_THRESHOLDS_KMH = [1, 6, 12, 20, 29, 39, 50, 62, 75, 89, 103, 118];

/** `windDirDeg` is where the wind comes from, and `coastBearingDeg` points from the shore to the sea. */
export function classifyWindDirection(windDirDeg: number, coastBearingDeg: number): WindClass {
  const angleDeg = getAngleBetweenDeg(windDirDeg, coastBearingDeg);
  if (angleDeg < ONSHORE_BELOW_DEG) return 'onshore';
  return angleDeg > OFFSHORE_ABOVE_DEG ? 'offshore' : 'cross_shore';
}

export function getBeaufortForce(windSpeedKmh: number): number {
  return BEAUFORT_THRESHOLDS_KMH.filter((thresholdKmh) => Math.round(windSpeedKmh) >= thresholdKmh).length;
}
