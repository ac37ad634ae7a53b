import type { Coordinates } from '../geo/coordinates';
import { locateOnCoast, normalizeOffsetM, type CoastIndex } from './coastIndex';

/** A part of the coast that runs counterclockwise around the island, with the sea on the right. */
export interface CoastStretch {
  from: Coordinates;
  to: Coordinates;
  /** How far the stretch continues along the coast beyond `from` and `to`. */
  marginM: number;
}

export interface CoastInterval {
  startOffsetM: number;
  lengthM: number;
}

function getOffsetM(coast: CoastIndex, position: Coordinates): number {
  const location = locateOnCoast(coast, position);
  if (!location)
    throw new Error(`Stretch end is not near the coast: lat=${position.lat}, lon=${position.lon}`);
  return location.offsetM;
}

export function toCoastInterval(coast: CoastIndex, { from, to, marginM }: CoastStretch): CoastInterval {
  const startOffsetM = getOffsetM(coast, from) - marginM;
  return { startOffsetM, lengthM: normalizeOffsetM(coast, getOffsetM(coast, to) + marginM - startOffsetM) };
}

export function isInCoastInterval(coast: CoastIndex, interval: CoastInterval, offsetM: number): boolean {
  return normalizeOffsetM(coast, offsetM - interval.startOffsetM) <= interval.lengthM;
}
