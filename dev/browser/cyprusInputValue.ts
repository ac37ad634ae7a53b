import { formatClockTime, fromWallClock, getDayKey } from '../../src/lib/time/cyprusTime';

/** The value of a `datetime-local` input that shows Cyprus time. */
export function formatInputValue(timeMs: number): string {
  return `${getDayKey(timeMs)}T${formatClockTime(timeMs)}`;
}

/** Reads `YYYY-MM-DDTHH:MM` as Cyprus time. */
export function parseInputValue(value: string): number {
  const [year, month, day, hour, minute] = value.split(/[-T:]/).map(Number);
  return fromWallClock({ year, month, day, hour, minute });
}
