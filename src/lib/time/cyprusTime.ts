import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** A date and time as a clock in Cyprus shows it. `month` is 1 to 12. */
export interface WallClock {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

const STANDARD_OFFSET_MS = 2 * millisecondsInHour;
const SUMMER_OFFSET_MS = 3 * millisecondsInHour;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** 01:00 UTC on the last Sunday of a 31-day month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * millisecondsInDay;
}

const summerTimeByYear: Record<number, { startMs: number; endMs: number }> = {};

/** The EU summer time rule. It is computed because time zone support in Hermes depends on the platform. */
export function getCyprusOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  summerTimeByYear[year] ??= {
    startMs: getClockChangeMs(year, MARCH_INDEX),
    endMs: getClockChangeMs(year, OCTOBER_INDEX),
  };
  const { startMs, endMs } = summerTimeByYear[year];
  return timeMs >= startMs && timeMs < endMs ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
}

/** A Date whose UTC fields equal the Cyprus wall clock. */
function shiftToCyprus(timeMs: number): Date {
  return new Date(timeMs + getCyprusOffsetMs(timeMs));
}

export function toWallClock(timeMs: number): WallClock {
  const shifted = shiftToCyprus(timeMs);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** A time that a clock change repeats or skips resolves to the earlier instant. `day` may overflow the month. */
export function fromWallClock({ year, month, day, hour, minute }: WallClock): number {
  const shiftedMs = Date.UTC(year, month - 1, day, hour, minute);
  return shiftedMs - getCyprusOffsetMs(shiftedMs - SUMMER_OFFSET_MS);
}

/** Cyprus midnight at the start of the day that is `dayOffset` days after the day of `timeMs`. */
export function getDayStartMs(timeMs: number, dayOffset = 0): number {
  const { year, month, day } = toWallClock(timeMs);
  return fromWallClock({ year, month, day: day + dayOffset, hour: 0, minute: 0 });
}

export function getHourStartMs(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInHour) * millisecondsInHour;
}

/** The Cyprus calendar day as `YYYY-MM-DD`. */
export function getDayKey(timeMs: number): string {
  return shiftToCyprus(timeMs).toISOString().slice(0, 10);
}

/** The Cyprus time of day as `HH:MM`. */
export function formatClockTime(timeMs: number): string {
  return shiftToCyprus(timeMs).toISOString().slice(11, 16);
}

/** Noon in the phone's time zone on the Cyprus calendar day of `timeMs`, for date-fns to format as a date. */
export function toCalendarDate(timeMs: number): Date {
  const { year, month, day } = toWallClock(timeMs);
  return new Date(year, month - 1, day, 12);
}

/** `HH:MM–HH:MM` in Cyprus time. An end at midnight is `24:00`. */
export function formatClockRange(startMs: number, endMs: number): string {
  return `${formatClockTime(startMs)}–${formatClockTime(endMs).replace('00:00', '24:00')}`;
}
