import type { Coordinates } from '../geo/coordinates';
import type { Zone } from '../zones/zone';

export interface ZoneSelection {
  kind: 'zone';
  zone: Zone;
  /** Every zone under the touch, `zone` included. */
  touchedZones: readonly Zone[];
}

export type MapSelection =
  { kind: 'spot'; spotId: string } | { kind: 'point'; position: Coordinates } | ZoneSelection;

/** Selects the strictest of `zones`, so that a caution zone never hides a closed one. */
export function selectZones(zones: readonly Zone[]): ZoneSelection {
  const touchedZones = [
    ...zones.filter(({ restriction }) => restriction === 'closed'),
    ...zones.filter(({ restriction }) => restriction === 'caution'),
  ];
  return { kind: 'zone', zone: touchedZones[0], touchedZones };
}
