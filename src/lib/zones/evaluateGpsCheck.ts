import { millisecondsInMinute } from 'date-fns/constants';

import { locateOnCoast, snapToWater, type CoastIndex, type CoastLocation } from '../coast/coastIndex';
import { isInCoastInterval, type CoastInterval } from '../coast/coastStretch';
import type { Coordinates } from '../geo/coordinates';
import { getBearingDeg, getDistanceM } from '../geo/distance';
import type { LocationAccess, LocationFix } from '../geo/locationFix';
import type { SpatialIndex } from '../geo/spatialIndex';
import { computeLegalHours, isWithinLegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import { getDayStartMs } from '../time/cyprusTime';
import { isInSeason, type Season } from '../time/season';
import { toRelativePosition, type GpsCheck, type UncertaintyCause } from './gpsCheck';
import { isZoneInForce } from './zone';
import { findContainingZones, findZonesWithin, type ZoneIndex } from './zoneIndex';
import { findZoneWarnings, type ZoneWarnings } from './zoneWarnings';

const MAX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = millisecondsInMinute;
const NEAR_BEACH_DISTANCE_M = 300;
const INLAND_DISTANCE_M = 1000;
/** Exceeds `INLAND_DISTANCE_M` plus the widest warning margin of a zone. */
const SHORE_SEARCH_RADIUS_M = 2000;
/** A fix this far landward of the bundled coastline can be in the water: its 95th percentile error is 36 m. */
const COASTLINE_ERROR_M = 50;

export interface GpsCheckInput {
  access: LocationAccess;
  fix: LocationFix | null;
  nowMs: number;
}

export interface GpsCheckData {
  coast: CoastIndex;
  zones: ZoneIndex;
  /** The parts of the coast for which the zone list is complete. */
  coveredIntervals: readonly CoastInterval[];
  beaches: SpatialIndex<Coordinates>;
  bathingSeason: Season;
  rules: RuleParams;
}

/** Returns `null` for a fix that can be relied on. */
export function findUncertaintyCause(
  access: LocationAccess,
  fix: LocationFix,
  nowMs: number,
): UncertaintyCause | null {
  if (access === 'approximate') return 'approximate_access';
  // A fix from the future means that the phone's clock or the fix is wrong.
  const isFresh = Math.abs(nowMs - fix.timeMs) <= MAX_FIX_AGE_MS;
  if (!isFresh) return 'stale_fix';
  const isAccurate = fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
  return isAccurate ? null : 'poor_accuracy';
}

export function isCoastCovered(
  { coast, coveredIntervals }: GpsCheckData,
  { offsetM }: CoastLocation,
): boolean {
  return coveredIntervals.some((interval) => isInCoastInterval(coast, interval, offsetM));
}

/** Returns `null` during legal hours. */
function findNextOpeningMs(position: Coordinates, nowMs: number, rules: RuleParams): number | null {
  const today = computeLegalHours(position, nowMs, rules);
  if (isWithinLegalHours(today, nowMs)) return null;
  if (nowMs < today.opensAtMs) return today.opensAtMs;
  return computeLegalHours(position, getDayStartMs(nowMs, 1), rules).opensAtMs;
}

/** The warnings at the fix, or else at its nearest water. Distances to a closed zone are from the fix. */
function findFixWarnings(
  zones: ZoneIndex,
  fix: LocationFix,
  waterPosition: Coordinates,
  nowMs: number,
): ZoneWarnings {
  const accuracyM = fix.accuracyM ?? MAX_ACCURACY_M;
  const warnings = findZoneWarnings(zones, fix, nowMs, accuracyM);
  if (warnings.closed || waterPosition === fix) return warnings;

  const { closed, caution } = findZoneWarnings(zones, waterPosition, nowMs, accuracyM);
  return {
    closed:
      closed && findZonesWithin(zones, fix, SHORE_SEARCH_RADIUS_M).find(({ zone }) => zone === closed.zone),
    caution: warnings.caution ?? caution,
  };
}

function evaluateReliableFix(
  data: GpsCheckData,
  fix: LocationFix,
  location: CoastLocation,
  nowMs: number,
): GpsCheck {
  const closedZone = findContainingZones(data.zones, snapToWater(fix, location, COASTLINE_ERROR_M)).find(
    (zone) => zone.restriction === 'closed' && isZoneInForce(zone, nowMs),
  );
  if (closedZone) return { state: 'inside_zone', zone: closedZone };

  const opensAtMs = findNextOpeningMs(fix, nowMs, data.rules);
  if (opensAtMs !== null) {
    return { state: 'outside_hours', opensAtMs, isAshore: location.inlandM > COASTLINE_ERROR_M };
  }

  // Divers read the check where they park, so a fix ashore is green only if the nearest water is.
  const waterPosition = snapToWater(fix, location, INLAND_DISTANCE_M);
  const warnings = findFixWarnings(data.zones, fix, waterPosition, nowMs);
  if (warnings.closed) {
    const { zone, distanceM, bearingDeg } = warnings.closed;
    return { state: 'near_zone', zone, ...toRelativePosition(distanceM, bearingDeg) };
  }

  const legalHours = computeLegalHours(fix, nowMs, data.rules);
  if (location.inlandM > INLAND_DISTANCE_M) return { state: 'inland', ...legalHours };

  if (warnings.caution) return { state: 'caution_zone', zone: warnings.caution.zone };

  if (!isCoastCovered(data, location)) return { state: 'no_zone_data' };

  const beach =
    data.beaches.findWithin(fix, NEAR_BEACH_DISTANCE_M).at(0) ??
    data.beaches.findWithin(waterPosition, NEAR_BEACH_DISTANCE_M).at(0);
  if (beach && isInSeason(data.bathingSeason, nowMs)) {
    return {
      state: 'near_beach',
      ...toRelativePosition(getDistanceM(fix, beach), getBearingDeg(fix, beach)),
    };
  }

  return { state: 'legal', closesAtMs: legalHours.closesAtMs };
}

/** Decides whether spearfishing is legal at the fix now. The first matching state wins; see docs/zones.md. */
export function evaluateGpsCheck(data: GpsCheckData, { access, fix, nowMs }: GpsCheckInput): GpsCheck {
  if (access !== 'precise' && access !== 'approximate') return { state: 'no_access', access };
  if (!fix) return { state: 'no_fix' };

  const location = locateOnCoast(data.coast, fix);
  const cause = findUncertaintyCause(access, fix, nowMs);
  // Legal hours are computed only in Cyprus: a spoofed fix can lie where the sun does not set.
  if (cause)
    return { state: 'uncertain', cause, opensAtMs: location && findNextOpeningMs(fix, nowMs, data.rules) };
  return location ? evaluateReliableFix(data, fix, location, nowMs) : { state: 'outside_waters' };
}
