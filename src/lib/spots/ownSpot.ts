import { z } from 'zod';

import { selectNewerRecords } from '../backup/selectNewerRecords';
import { findNearest } from '../geo/distance';
import {
  getDepthAtDistanceM,
  interpolateShelfProfile,
  type MeasuredShelfProfile,
} from '../seabed/shelfProfile';
import type { Exposure, Spot } from './spot';

export const MAX_OWN_SPOT_COUNT = 50;
export const MAX_OWN_SPOT_NAME_LENGTH = 40;

const DEPTH_DISTANCE_M = 500;
const EXPOSURES: readonly Exposure[] = ['north', 'east', 'south', 'west'];

/** The messages are error codes, which the form translates. */
export const ownSpotNameSchema = z
  .string()
  .trim()
  .min(1, 'name_missing')
  .max(MAX_OWN_SPOT_NAME_LENGTH, 'name_too_long');

export const ownSpotSchema = z.object({
  id: z.string().min(1).max(100),
  name: ownSpotNameSchema,
  // A box around Cyprus waters, so that a stored spot stays readable when the coastline is rebuilt.
  lat: z.number().min(34).max(36.5),
  lon: z.number().min(31.5).max(35.5),
  coastBearingDeg: z.number().min(0).lt(360),
  updatedAtMs: z.number(),
});

export type OwnSpot = z.infer<typeof ownSpotSchema>;

export interface OwnSpotMerge {
  ownSpots: OwnSpot[];
  /** The incoming spots that were added, or that replaced an older edit. */
  changedCount: number;
  /** The incoming spots that did not fit within `MAX_OWN_SPOT_COUNT`. */
  overflowCount: number;
}

/** Merges by id, and the newer edit wins. No current spot is ever dropped. */
export function mergeOwnSpots(current: readonly OwnSpot[], incoming: readonly OwnSpot[]): OwnSpotMerge {
  const { added, updated } = selectNewerRecords(current, incoming);
  const accepted = added.slice(0, MAX_OWN_SPOT_COUNT - current.length);
  return {
    ownSpots: [...current.map((spot) => updated.find(({ id }) => id === spot.id) ?? spot), ...accepted],
    changedCount: updated.length + accepted.length,
    overflowCount: added.length - accepted.length,
  };
}

/** Derives the region from the nearest bundled spot and the depth from the nearby shelf profiles. */
export function toSpot(
  ownSpot: OwnSpot,
  bundledSpots: readonly Spot[],
  shelfProfiles: readonly MeasuredShelfProfile[],
): Spot {
  const { id, name, lat, lon, coastBearingDeg } = ownSpot;
  return {
    id,
    name: { en: name, el: name },
    lat,
    lon,
    coastBearingDeg,
    region: findNearest(bundledSpots, ownSpot).region,
    exposure: EXPOSURES[Math.round(coastBearingDeg / 90) % EXPOSURES.length],
    depthMaxM: Math.round(
      getDepthAtDistanceM(interpolateShelfProfile(shelfProfiles, ownSpot), DEPTH_DISTANCE_M),
    ),
    isOwn: true,
  };
}
