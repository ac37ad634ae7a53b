import { locateOnCoast, type CoastIndex, type CoastLocation } from '../coast/coastIndex';
import type { Coordinates } from '../geo/coordinates';
import { parseCoordinates, type CoordinatesError } from '../geo/parseCoordinates';

/** Allows a spot to be saved from the rocks or the beach where the diver enters. */
const MAX_INLAND_M = 200;

export type OwnSpotPositionError = CoordinatesError | 'inland' | 'outside_waters' | 'swapped_axes';

export type OwnSpotPositionResult =
  | { position: Coordinates; location: CoastLocation; error?: undefined }
  | { position?: undefined; location?: undefined; error: OwnSpotPositionError };

function checkPosition(coast: CoastIndex, position: Coordinates): OwnSpotPositionResult {
  const location = locateOnCoast(coast, position);
  if (!location) return { error: 'outside_waters' };
  return location.inlandM > MAX_INLAND_M ? { error: 'inland' } : { position, location };
}

/** Parses typed coordinates and accepts them in Cyprus waters or on the shore. */
export function resolveOwnSpotPosition(coast: CoastIndex, text: string): OwnSpotPositionResult {
  const { value: position, error } = parseCoordinates(text);
  if (error) return { error };
  const result = checkPosition(coast, position);
  // Swapping is suggested, never applied: positions off Lebanon lie in Cyprus waters when swapped.
  const isLikelySwapped =
    result.error === 'outside_waters' &&
    !checkPosition(coast, { lat: position.lon, lon: position.lat }).error;
  return isLikelySwapped ? { error: 'swapped_axes' } : result;
}
