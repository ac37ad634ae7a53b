import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { computeLegalHours, type LegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import { getDayStartMs } from '../time/cyprusTime';
import { getTripEndMs } from './trip';

export const DUE_BACK_STEP_MIN = 15;
export const DUE_BACK_STEP_MS = DUE_BACK_STEP_MIN * millisecondsInMinute;

/** The day for which a trip can be planned now. */
export interface TripWindow extends LegalHours {
  /** True after closing time, when a plan can be shared but not started. */
  isTomorrow: boolean;
  /** Now, or the opening time if that is later. */
  startsAtMs: number;
  earliestDueBackAtMs: number;
  /** Before the automatic end, which cancels the reminders. */
  latestDueBackAtMs: number;
}

function ceilToStep(timeMs: number): number {
  return Math.ceil(timeMs / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;
}

export function computeTripWindow(position: Coordinates, nowMs: number, rules: RuleParams): TripWindow {
  const today = computeLegalHours(position, nowMs, rules);
  const isTomorrow = nowMs >= today.closesAtMs;
  const legalHours = isTomorrow ? computeLegalHours(position, getDayStartMs(nowMs, 1), rules) : today;
  const startsAtMs = Math.max(nowMs, legalHours.opensAtMs);
  return {
    ...legalHours,
    isTomorrow,
    startsAtMs,
    earliestDueBackAtMs: ceilToStep(startsAtMs) + DUE_BACK_STEP_MS,
    latestDueBackAtMs: ceilToStep(getTripEndMs(legalHours)) - DUE_BACK_STEP_MS,
  };
}

/** The selectable time that is closest to `timeMs`. */
export function clampDueBackMs(window: TripWindow, timeMs: number): number {
  const roundedMs = Math.round(timeMs / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;
  return Math.min(Math.max(roundedMs, window.earliestDueBackAtMs), window.latestDueBackAtMs);
}
