import type { Coordinates } from '../geo/coordinates';
import type { Spot } from '../spots/spot';
import type { SpotForecast } from './spotForecast';

/** A step of 0.02° is about 2 km: coarse enough to hide a reef, and finer than the forecast grid. */
const GRID_STEPS_PER_DEG = 50;

function roundToGrid(angleDeg: number): number {
  return Math.round(angleDeg * GRID_STEPS_PER_DEG) / GRID_STEPS_PER_DEG;
}

/** The only position that may leave the phone for `spot`. */
export function getRequestPosition({ lat, lon, isOwn }: Spot): Coordinates {
  return isOwn ? { lat: roundToGrid(lat), lon: roundToGrid(lon) } : { lat, lon };
}

/** False once an own spot has moved away from where its forecast was requested. */
export function matchesRequestPosition({ requestPosition }: SpotForecast, spot: Spot): boolean {
  const { lat, lon } = getRequestPosition(spot);
  return lat === requestPosition.lat && lon === requestPosition.lon;
}
