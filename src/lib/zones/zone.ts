import type { MultiPolygon } from 'geojson';

import type { Coordinates } from '../geo/coordinates';
import type { LocalizedText } from '../text/localizedText';
import { isInSeason, type Season } from '../time/season';

export const ZONE_TYPES = [
  'mpa',
  'wreck_reserve',
  'closed_area',
  'port',
  'fish_farm',
  'firing_range',
] as const;

export type ZoneType = (typeof ZONE_TYPES)[number];

/** `caution`: a ban is possible or temporary, and the diver must check. */
export type ZoneRestriction = 'closed' | 'caution';

export type ZoneStatus = ZoneRestriction | 'out_of_season';

/** `firm` follows published coordinates. `approximate` is an estimate, such as a radius around a harbour. */
export type OutlineQuality = 'firm' | 'approximate';

interface ZoneAttributes {
  id: string;
  type: ZoneType;
  restriction: ZoneRestriction;
  name: LocalizedText;
  ruleText: LocalizedText;
  /** Where the outline comes from. */
  source: LocalizedText;
  /** The regulatory act (KDP). Its year is all that is known of the date from which the zone is valid. */
  decree?: { number: number; year: number };
  /** Absent when the zone applies all year. */
  season?: Season;
  outlineQuality: OutlineQuality;
  /** How far the legal boundary may lie from the outline. */
  uncertaintyM: number;
}

/** The input of the map build. */
export interface ZoneDefinition extends ZoneAttributes {
  /** An open ring that may cross land, or a single centre. */
  corners: readonly (readonly [lat: number, lon: number])[];
  /** The distance by which the ring or centre is widened. */
  bufferM: number;
}

export interface Zone extends ZoneAttributes {
  /** The sea area of the zone: its definition, buffered and cut to the coastline. */
  polygon: MultiPolygon;
  /** The south-west and north-east corners of `polygon`, generated so that indexing reads no vertex. */
  bounds: readonly Coordinates[];
}

export function isZoneInForce({ season }: Zone, timeMs: number): boolean {
  return season === undefined || isInSeason(season, timeMs);
}

export function getZoneStatus(zone: Zone, timeMs: number): ZoneStatus {
  return isZoneInForce(zone, timeMs) ? zone.restriction : 'out_of_season';
}
