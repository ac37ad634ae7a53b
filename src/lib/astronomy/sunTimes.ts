import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { getCyprusOffsetMs, getDayStartMs } from '../time/cyprusTime';

export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** Sunrise and sunset on the Cyprus calendar day of `timeMs`. Throws inside the polar circles. */
export function computeSunTimes({ lat, lon }: Coordinates, timeMs: number): SunTimes {
  const middayMs = getDayStartMs(timeMs) + 12 * millisecondsInHour;
  const offsetMin = getCyprusOffsetMs(middayMs) / millisecondsInMinute;
  const { sunrise, sunset } = getTimes(new Date(middayMs), lat, lon, 0, offsetMin);
  if (!sunrise || !sunset) throw new Error(`No sunrise or sunset: lat=${lat}, timeMs=${timeMs}`);
  return { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
}
