import { normalizeBearingDeg } from '../geo/compass';
import type { Coordinates } from '../geo/coordinates';
import { getBearingDeg } from '../geo/distance';
import { interpolateSegment } from '../geo/segment';
import { normalizeOffsetM, type CoastIndex, type CoastLocation } from './coastIndex';

/** Long enough to smooth out coves and breakwaters. */
const HALF_CHORD_M = 1500;

function getShorePoint(coast: CoastIndex, unwrappedOffsetM: number): Coordinates {
  const offsetM = normalizeOffsetM(coast, unwrappedOffsetM);
  const segment = coast.segments[coast.segments.findLastIndex((candidate) => candidate.offsetM <= offsetM)];
  return interpolateSegment(segment, (offsetM - segment.offsetM) / segment.lengthM);
}

/** The seaward normal of the chord between the shore points 1.5 km to each side, in whole degrees. */
export function computeSeawardBearingDeg(coast: CoastIndex, { offsetM }: CoastLocation): number {
  const chordBearingDeg = getBearingDeg(
    getShorePoint(coast, offsetM - HALF_CHORD_M),
    getShorePoint(coast, offsetM + HALF_CHORD_M),
  );
  // The coastline runs counterclockwise, so the sea is on the right.
  return normalizeBearingDeg(Math.round(chordBearingDeg + 90));
}
