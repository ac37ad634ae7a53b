import { getCompassPoint, type CompassPoint } from '../geo/compass';
import type { Zone } from './zone';

const DISTANCE_STEP_M = 10;

/** Where something lies from the fix. */
export interface RelativePosition {
  /** Rounded down to 10 m, and at least 10. */
  distanceM: number;
  direction: CompassPoint;
}

export type UncertaintyCause = 'approximate_access' | 'stale_fix' | 'poor_accuracy';

/** In order of precedence. Fields are flat, so a shallow comparison detects every visible change. */
export type GpsCheck =
  | { state: 'no_access'; access: 'undetermined' | 'denied' | 'services_off' }
  | { state: 'no_fix' }
  /** `opensAtMs` is set when legal hours are over at the reported position. */
  | { state: 'uncertain'; cause: UncertaintyCause; opensAtMs: number | null }
  | { state: 'outside_waters' }
  | { state: 'inside_zone'; zone: Zone }
  | { state: 'outside_hours'; opensAtMs: number; isAshore: boolean }
  | ({ state: 'near_zone'; zone: Zone } & RelativePosition)
  | { state: 'inland'; opensAtMs: number; closesAtMs: number }
  | { state: 'caution_zone'; zone: Zone }
  | { state: 'no_zone_data' }
  | ({ state: 'near_beach' } & RelativePosition)
  | { state: 'legal'; closesAtMs: number };

export type GpsCheckLevel = 'neutral' | 'green' | 'amber' | 'red';

export const GPS_CHECK_LEVELS: Readonly<Record<GpsCheck['state'], GpsCheckLevel>> = {
  no_access: 'neutral',
  no_fix: 'neutral',
  uncertain: 'amber',
  outside_waters: 'neutral',
  inside_zone: 'red',
  outside_hours: 'red',
  near_zone: 'amber',
  inland: 'neutral',
  caution_zone: 'amber',
  no_zone_data: 'amber',
  near_beach: 'amber',
  legal: 'green',
};

export function toRelativePosition(distanceM: number, bearingDeg: number): RelativePosition {
  return {
    distanceM: Math.max(1, Math.floor(distanceM / DISTANCE_STEP_M)) * DISTANCE_STEP_M,
    direction: getCompassPoint(bearingDeg),
  };
}
