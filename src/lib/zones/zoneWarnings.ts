import type { Coordinates } from '../geo/coordinates';
import { isZoneInForce } from './zone';
import { findZonesWithin, type ZoneIndex, type ZoneProximity } from './zoneIndex';

const NEAR_ZONE_DISTANCE_M = 300;

/** The nearest zone of each restriction that is in force and close enough to warn of. */
export interface ZoneWarnings {
  closed?: ZoneProximity;
  caution?: ZoneProximity;
}

export function findZoneWarnings(
  index: ZoneIndex,
  position: Coordinates,
  timeMs: number,
  accuracyM = 0,
): ZoneWarnings {
  const getClosedMarginM = (uncertaintyM: number): number =>
    Math.max(NEAR_ZONE_DISTANCE_M, uncertaintyM + accuracyM);
  const proximities = findZonesWithin(index, position, getClosedMarginM(index.maxUncertaintyM)).filter(
    ({ zone }) => isZoneInForce(zone, timeMs),
  );
  return {
    closed: proximities.find(
      ({ zone, distanceM }) =>
        zone.restriction === 'closed' && distanceM <= getClosedMarginM(zone.uncertaintyM),
    ),
    caution: proximities.find(
      ({ zone, distanceM }) => zone.restriction === 'caution' && distanceM <= zone.uncertaintyM,
    ),
  };
}
