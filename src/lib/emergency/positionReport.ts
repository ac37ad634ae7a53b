import { getCompassPoint, type CompassPoint } from '../geo/compass';
import { findNearest, getBearingDeg, getDistanceM } from '../geo/distance';
import type { LocationAccess, LocationFix } from '../geo/locationFix';
import type { Place } from '../places/place';
import { findUncertaintyCause } from '../zones/evaluateGpsCheck';
import type { UncertaintyCause } from '../zones/gpsCheck';

/** Every point of the island and its territorial waters is closer than this to a town or a cape. */
const MAX_LANDMARK_DISTANCE_M = 50_000;

type PositionCaveat = UncertaintyCause | 'outside_cyprus';

export interface PositionReport {
  fix: LocationFix;
  /** Where the fix lies from the nearest town or cape. `null` outside Cyprus. */
  landmark: { place: Place; distanceM: number; direction: CompassPoint } | null;
  /** Why the rescuers should not rely on the fix. */
  caveat: PositionCaveat | null;
}

export function buildPositionReport(
  places: readonly Place[],
  access: LocationAccess,
  fix: LocationFix,
  nowMs: number,
): PositionReport {
  const place = findNearest(
    places.filter(({ kind }) => kind !== 'bay'),
    fix,
  );
  const distanceM = getDistanceM(place, fix);
  if (distanceM > MAX_LANDMARK_DISTANCE_M) return { fix, landmark: null, caveat: 'outside_cyprus' };
  return {
    fix,
    landmark: { place, distanceM, direction: getCompassPoint(getBearingDeg(place, fix)) },
    caveat: findUncertaintyCause(access, fix, nowMs),
  };
}
