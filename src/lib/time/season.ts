import { getDayKey } from './cyprusTime';

/** A yearly period. Both ends are inclusive and written `MM-DD`; the period may span the new year. */
export interface Season {
  start: string;
  end: string;
}

export function isInSeason({ start, end }: Season, timeMs: number): boolean {
  const monthDay = getDayKey(timeMs).slice(5);
  return start <= end ? monthDay >= start && monthDay <= end : monthDay >= start || monthDay <= end;
}
