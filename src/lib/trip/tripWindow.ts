import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { computeLegalHours, type LegalHours } from '../rules/legalHours';
import type { RuleParams } from '../rules/ruleParams';
import { getDayStartMs } from '../time/cyprusTime';
import type { SharedPlan } from './sharedPlan';
import { getTripEndMs } from './trip';

export const DUE_BACK_STEP_MIN = 15;
export const DUE_BACK_STEP_MS = DUE_BACK_STEP_MIN * millisecondsInMinute;

const DEFAULT_DURATION_MS = 3 * millisecondsInHour;

export interface DueBackRange {
  earliestDueBackAtMs: number;
  /** Before the automatic end, which cancels the reminders. */
  latestDueBackAtMs: number;
}

/** The day for which a trip can be planned now. */
export interface TripWindow extends LegalHours, DueBackRange {
  /** True after closing time, when a plan can be shared but not started. */
  isTomorrow: boolean;
  /** Now, or the opening time if that is later. */
  startsAtMs: number;
}

function ceilToStep(timeMs: number): number {
  return Math.ceil(timeMs / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;
}

export function computeDueBackRange(startsAtMs: number, closesAtMs: number): DueBackRange {
  return {
    earliestDueBackAtMs: ceilToStep(startsAtMs) + DUE_BACK_STEP_MS,
    latestDueBackAtMs: ceilToStep(getTripEndMs({ closesAtMs })) - DUE_BACK_STEP_MS,
  };
}

export function computeTripWindow(position: Coordinates, nowMs: number, rules: RuleParams): TripWindow {
  const today = computeLegalHours(position, nowMs, rules);
  const isTomorrow = nowMs >= today.closesAtMs;
  const legalHours = isTomorrow ? computeLegalHours(position, getDayStartMs(nowMs, 1), rules) : today;
  const startsAtMs = Math.max(nowMs, legalHours.opensAtMs);
  return { ...legalHours, ...computeDueBackRange(startsAtMs, legalHours.closesAtMs), isTomorrow, startsAtMs };
}

/** The selectable time that is closest to `timeMs`. */
export function clampDueBackMs(range: DueBackRange, timeMs: number): number {
  const roundedMs = Math.round(timeMs / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;
  return Math.min(Math.max(roundedMs, range.earliestDueBackAtMs), range.latestDueBackAtMs);
}

/** The time that the contact ashore expects, for as long as it can be selected. */
export function getDefaultDueBackMs(window: TripWindow, sharedPlan: SharedPlan | null): number {
  return sharedPlan && sharedPlan.dueBackAtMs >= window.earliestDueBackAtMs
    ? sharedPlan.dueBackAtMs
    : window.startsAtMs + DEFAULT_DURATION_MS;
}
