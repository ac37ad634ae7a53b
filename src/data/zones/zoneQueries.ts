import { createCoastIndex, locateOnCoast, snapToWater, type CoastIndex } from '../../lib/coast/coastIndex';
import { toCoastInterval } from '../../lib/coast/coastStretch';
import type { Coordinates } from '../../lib/geo/coordinates';
import { createSpatialIndex } from '../../lib/geo/spatialIndex';
import type { Spot } from '../../lib/spots/spot';
import type { SpotRestriction } from '../../lib/spots/spotRestriction';
import { isCoastCovered, type GpsCheckData } from '../../lib/zones/evaluateGpsCheck';
import { isZoneInForce, type Zone } from '../../lib/zones/zone';
import {
  createZoneIndex,
  findZonesWithin,
  type ZoneIndex,
  type ZoneProximity,
} from '../../lib/zones/zoneIndex';
import { COASTLINE } from '../coastline';
import { RULE_PARAMS } from '../ruleParams';
import { BATHING_BEACHES, BATHING_SEASON } from './bathingBeaches';
import { COVERED_COAST } from './coveredCoast';
import { ZONES } from './zones';

// Each index is built on first use, so start-up pays only for the ones that its screen needs.
let coastIndex: CoastIndex | undefined;
let zoneIndex: ZoneIndex | undefined;
let gpsCheckData: GpsCheckData | undefined;

export type SpotPosition = Pick<Spot, 'lat' | 'lon' | 'isOwn'>;

const proximitiesBySpot = new WeakMap<SpotPosition, ZoneProximity[]>();
const coverageBySpot = new WeakMap<SpotPosition, boolean>();

export function getCoastIndex(): CoastIndex {
  const [[mainIslandRing]] = COASTLINE.coordinates;
  coastIndex ??= createCoastIndex(mainIslandRing);
  return coastIndex;
}

export function getZoneIndex(): ZoneIndex {
  zoneIndex ??= createZoneIndex(ZONES);
  return zoneIndex;
}

export function getGpsCheckData(): GpsCheckData {
  gpsCheckData ??= {
    coast: getCoastIndex(),
    zones: getZoneIndex(),
    coveredIntervals: COVERED_COAST.map((stretch) => toCoastInterval(getCoastIndex(), stretch)),
    beaches: createSpatialIndex(BATHING_BEACHES, (beach) => [beach]),
    bathingSeason: BATHING_SEASON,
    rules: RULE_PARAMS,
  };
  return gpsCheckData;
}

/** An own spot can be saved on the shore, and is then judged by the nearest water. Bundled spots are at sea. */
export function getWaterPosition(spot: SpotPosition): Coordinates {
  const location = spot.isOwn ? locateOnCoast(getCoastIndex(), spot) : null;
  return location ? snapToWater(spot, location, Infinity) : spot;
}

/** The zones that `spot` is in, or within the uncertainty of, in any season. Computed once for each spot object. */
function listSpotProximities(spot: SpotPosition): readonly ZoneProximity[] {
  let proximities = proximitiesBySpot.get(spot);
  if (!proximities) {
    const index = getZoneIndex();
    proximities = findZonesWithin(index, getWaterPosition(spot), index.maxUncertaintyM).filter(
      ({ zone, distanceM }) => distanceM <= zone.uncertaintyM,
    );
    proximitiesBySpot.set(spot, proximities);
  }
  return proximities;
}

/** The zones that contain `spot` in any season, closed before caution. */
export function listSpotZones(spot: SpotPosition): readonly Zone[] {
  return listSpotProximities(spot).flatMap(({ zone, distanceM }) => (distanceM === 0 ? zone : []));
}

/** The zone in force at `spot`, closed before caution. */
export function findSpotZone(spot: SpotPosition, timeMs: number): Zone | undefined {
  return listSpotZones(spot).find((zone) => isZoneInForce(zone, timeMs));
}

/** Every bundled spot lies on the covered coast, so only an own spot can lack zone data. */
export function hasZoneData(spot: SpotPosition): boolean {
  if (!spot.isOwn) return true;
  let isCovered = coverageBySpot.get(spot);
  if (isCovered === undefined) {
    const location = locateOnCoast(getCoastIndex(), spot);
    isCovered = location !== null && isCoastCovered(getGpsCheckData(), location);
    coverageBySpot.set(spot, isCovered);
  }
  return isCovered;
}

export function getSpotRestriction(spot: SpotPosition, timeMs: number): SpotRestriction {
  const proximities = listSpotProximities(spot).filter(({ zone }) => isZoneInForce(zone, timeMs));
  const closedProximity = proximities.find(({ zone }) => zone.restriction === 'closed');
  if (closedProximity) return closedProximity.distanceM === 0 ? 'closed' : 'near_closed';
  if (!hasZoneData(spot)) return 'unknown';
  return proximities.length > 0 ? 'caution' : 'none';
}
