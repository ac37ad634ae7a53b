import { millisecondsInHour } from 'date-fns/constants';

import { FORECAST_HOUR_COUNT } from '../forecast/openMeteoRequest';
import type { Coordinates } from '../geo/coordinates';
import { computeLegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import { getDayStartMs, getHourStartMs } from '../time/cyprusTime';

/** Hour index 0 is the current hour. */
export const LAST_HOUR_INDEX = FORECAST_HOUR_COUNT - 1;

/** A part of the timeline. Both ends are fractions of its length. */
export interface TimelineSpan {
  start: number;
  end: number;
}

export interface TimelineDay {
  dayStartMs: number;
  span: TimelineSpan;
  legalSpan: TimelineSpan;
}

/** Index 0 gives `nowMs` itself, so that the minutes after closing time are not shown as legal. */
export function getTimelineTimeMs(nowMs: number, hourIndex: number): number {
  return hourIndex === 0 ? nowMs : getHourStartMs(nowMs) + hourIndex * millisecondsInHour;
}

/** A `timeMs` that has passed gives 0. The result is fractional unless `timeMs` starts an hour. */
function getTimelineIndex(nowMs: number, timeMs: number): number {
  const hourIndex = (timeMs - getHourStartMs(nowMs)) / millisecondsInHour;
  return Math.min(Math.max(hourIndex, 0), LAST_HOUR_INDEX);
}

/** The Cyprus days that the timeline touches, with their legal hours at `position`. */
export function computeTimelineDays(nowMs: number, position: Coordinates, rules: RuleParams): TimelineDay[] {
  function toSpan(startMs: number, endMs: number): TimelineSpan {
    return {
      start: getTimelineIndex(nowMs, startMs) / LAST_HOUR_INDEX,
      end: getTimelineIndex(nowMs, endMs) / LAST_HOUR_INDEX,
    };
  }

  const lastHourMs = getTimelineTimeMs(nowMs, LAST_HOUR_INDEX);
  const days: TimelineDay[] = [];
  for (
    let dayStartMs = getDayStartMs(nowMs);
    dayStartMs < lastHourMs;
    dayStartMs = getDayStartMs(dayStartMs, 1)
  ) {
    const { opensAtMs, closesAtMs } = computeLegalHours(position, dayStartMs, rules);
    days.push({
      dayStartMs,
      span: toSpan(dayStartMs, getDayStartMs(dayStartMs, 1)),
      legalSpan: toSpan(opensAtMs, closesAtMs),
    });
  }
  return days;
}
