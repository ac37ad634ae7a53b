import { findSpotZone, hasZoneData } from '../../data/zones/zoneQueries';
import type { Spot } from '../../lib/spots/spot';

/** `unknown` is an own spot on a coast that the zone dataset does not cover. */
export type SpotRestriction = 'none' | 'caution' | 'closed' | 'unknown';

export function getSpotRestriction(spot: Spot, timeMs: number): SpotRestriction {
  return findSpotZone(spot, timeMs)?.restriction ?? (hasZoneData(spot) ? 'none' : 'unknown');
}

export function isRecommendable(restriction: SpotRestriction): boolean {
  return restriction === 'none' || restriction === 'caution';
}
