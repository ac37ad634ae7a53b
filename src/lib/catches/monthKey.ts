import { fromWallClock, getDayKey } from '../time/cyprusTime';

/** The Cyprus calendar month as `YYYY-MM`. */
export function getMonthKey(timeMs: number): string {
  return getDayKey(timeMs).slice(0, 7);
}

export function getMonthStartMs(monthKey: string): number {
  const [year, month] = monthKey.split('-').map(Number);
  return fromWallClock({ year, month, day: 1, hour: 0, minute: 0 });
}
