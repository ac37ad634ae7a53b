import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { findNearest, getDistanceM } from '../geo/distance';
import type { LocationFix } from '../geo/locationFix';
import type { Spot } from '../spots/spot';
import type { Language } from '../text/localizedText';
import { getDayKey } from '../time/cyprusTime';
import type { Catch } from './catch';

const MAX_FIX_AGE_MS = 10 * millisecondsInMinute;
/** Reaches the closed zones off Larnaca, which extend to 11.2 km from a bundled spot. */
const MAX_SPOT_DISTANCE_M = 12_000;
const MAX_POSITION_ACCURACY_M = 100;
const POSITION_DECIMAL_COUNT = 5;

export type CatchLocation = Pick<Catch, 'spotId' | 'spotName' | 'position'>;

export const NO_LOCATION: CatchLocation = { spotId: null, spotName: null, position: null };

function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)),
    lon: Number(lon.toFixed(POSITION_DECIMAL_COUNT)),
  };
}

export function isCaughtToday(caughtAtMs: number | null, nowMs: number): boolean {
  return caughtAtMs === null || getDayKey(caughtAtMs) === getDayKey(nowMs);
}

export function getSpotLocation(spot: Spot): CatchLocation {
  return { spotId: spot.id, spotName: spot.name, position: roundPosition(spot) };
}

/**
 * The nearest spot, for a catch of today, if a recent fix is near one. The spot is a guess, so only an
 * accurate fix gives a position, and only when `caughtAtMs` is `null`, which means now.
 */
export function findNearestLocation(
  spots: readonly Spot[],
  fix: LocationFix | null,
  nowMs: number,
  caughtAtMs: number | null,
): CatchLocation {
  if (!isCaughtToday(caughtAtMs, nowMs)) return NO_LOCATION;
  if (!fix || fix.accuracyM === null || nowMs - fix.timeMs > MAX_FIX_AGE_MS) return NO_LOCATION;
  const spot = findNearest(spots, fix);
  if (getDistanceM(spot, fix) + fix.accuracyM > MAX_SPOT_DISTANCE_M) return NO_LOCATION;
  const usesFix = caughtAtMs === null && fix.accuracyM <= MAX_POSITION_ACCURACY_M;
  return { ...getSpotLocation(spot), position: usesFix ? roundPosition(fix) : null };
}

/** The spot's current name, or the stored copy once the spot no longer exists. */
export function getSpotName(
  location: CatchLocation,
  spots: readonly Spot[],
  language: Language,
): string | null {
  const name = spots.find((spot) => spot.id === location.spotId)?.name ?? location.spotName;
  return name && name[language];
}
