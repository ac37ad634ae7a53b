import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getMoonIllumination, getMoonTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { getCyprusOffsetMs, getDayStartMs } from '../time/cyprusTime';
import { computeSunTimes, type SunTimes } from './sunTimes';

export interface AstroDay extends SunTimes {
  /** Null on about one day a month, when the event falls on either side of the day. */
  moonriseMs: number | null;
  moonsetMs: number | null;
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  moonPhase: number;
  /** The lit fraction of the disc, from 0 to 1. */
  moonIllumination: number;
}

const MOON_PHASE_NAMES = [
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

/** Sun and moon on the Cyprus day of `timeMs`. Moon times are slow to compute: call this for one spot only. */
export function computeAstroDay(position: Coordinates, timeMs: number): AstroDay {
  const dayStartMs = getDayStartMs(timeMs);
  const dayEndMs = getDayStartMs(timeMs, 1);
  const midday = new Date(dayStartMs + 12 * millisecondsInHour);
  // suncalc searches 24 hours at one UTC offset, and the day of a clock change has two offsets.
  const offsetsMs = new Set([getCyprusOffsetMs(dayStartMs), getCyprusOffsetMs(dayEndMs)]);
  const moonTimes = [...offsetsMs].map((offsetMs) =>
    getMoonTimes(midday, position.lat, position.lon, offsetMs / millisecondsInMinute),
  );

  function findMoonEventMs(event: 'rise' | 'set'): number | null {
    const eventTimesMs = moonTimes.flatMap((times) => times[event]?.getTime() ?? []);
    return eventTimesMs.find((eventMs) => eventMs >= dayStartMs && eventMs < dayEndMs) ?? null;
  }

  const { phase, fraction } = getMoonIllumination(midday);
  return {
    ...computeSunTimes(position, timeMs),
    moonriseMs: findMoonEventMs('rise'),
    moonsetMs: findMoonEventMs('set'),
    moonPhase: phase,
    moonIllumination: fraction,
  };
}

export function getMoonPhaseName(moonPhase: number): MoonPhaseName {
  return MOON_PHASE_NAMES[Math.round(moonPhase * MOON_PHASE_NAMES.length) % MOON_PHASE_NAMES.length];
}
