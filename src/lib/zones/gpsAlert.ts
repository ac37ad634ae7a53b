import { getDayKey } from '../time/cyprusTime';
import type { GpsCheck } from './gpsCheck';

/** GPS noise at a boundary must not raise the same alert again and again. */
const BOUNDARY_HYSTERESIS_M = 20;

export type GpsAlert = Extract<GpsCheck, { state: 'inside_zone' | 'outside_hours' }>;

/** A red state that calls for attention. Closed hours concern nobody who is ashore. */
export function isGpsAlert(check: GpsCheck): check is GpsAlert {
  return check.state === 'inside_zone' || (check.state === 'outside_hours' && !check.isAshore);
}

/** False when the check could not compare the position with the zones. A fix outside Cyprus may be spoofed. */
export function hasReliablePosition({ state }: GpsCheck): boolean {
  return state !== 'no_access' && state !== 'no_fix' && state !== 'uncertain' && state !== 'outside_waters';
}

/**
 * Identifies the alert that is active after `check`; a new alert starts when the key changes.
 * Losing the fix, as on every dive, does not end an alert.
 */
export function getNextAlertKey(previousKey: string | null, check: GpsCheck): string | null {
  switch (check.state) {
    case 'inside_zone':
      return check.zone.id;
    case 'outside_hours':
      return check.isAshore ? null : `closed-until-${getDayKey(check.opensAtMs)}`;
    case 'near_zone':
      return check.zone.id === previousKey && check.distanceM <= BOUNDARY_HYSTERESIS_M ? previousKey : null;
    case 'no_fix':
    case 'uncertain':
      return previousKey;
    default:
      return null;
  }
}
