import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceM } from '../geo/distance';
import { computeLegalHours, isWithinLegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import type { Spot } from '../spots/spot';
import { isZoneInForce } from '../zones/zone';
import { findContainingZones, type ZoneIndex } from '../zones/zoneIndex';
import type { Catch } from './catch';
import type { CatchWarning } from './catchWarnings';

const ISLAND_CENTER: Coordinates = { lat: 35, lon: 33.2 };
const ISLAND_RADIUS_M = 200_000;

export interface CatchRuleData {
  rules: RuleParams;
  zones: ZoneIndex;
  spots: readonly Spot[];
}

/** Always near Cyprus: a restored position can lie where the sun does not set. */
function findObserverPosition({ position, spotId }: Catch, spots: readonly Spot[]): Coordinates {
  if (position && getDistanceM(position, ISLAND_CENTER) <= ISLAND_RADIUS_M) return position;
  return spots.find(({ id }) => id === spotId) ?? ISLAND_CENTER;
}

function isInClosedZone({ position, caughtAtMs }: Catch, zones: ZoneIndex): boolean {
  if (!position) return false;
  return findContainingZones(zones, position).some(
    (zone) => zone.restriction === 'closed' && isZoneInForce(zone, caughtAtMs),
  );
}

/** Computes sun times and tests polygons, so it suits displayed catches and not a whole log. */
export function listTimeAndZoneWarnings(
  record: Catch,
  { rules, zones, spots }: CatchRuleData,
): CatchWarning[] {
  const { caughtAtMs, createdAtMs } = record;
  const warnings: CatchWarning[] = isInClosedZone(record, zones) ? ['closed_zone'] : [];
  const legalHours = computeLegalHours(findObserverPosition(record, spots), caughtAtMs, rules);
  if (!isWithinLegalHours(legalHours, caughtAtMs)) {
    const isTimeOfSaving = Math.abs(createdAtMs - caughtAtMs) < millisecondsInMinute;
    warnings.push(isTimeOfSaving ? 'time_unconfirmed' : 'outside_hours');
  }
  return warnings;
}
