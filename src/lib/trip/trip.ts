import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { Spot } from '../spots/spot';
import type { LocalizedText } from '../text/localizedText';

export const CLOSING_REMINDER_LEAD_MIN = 30;

const AUTOMATIC_END_DELAY_MS = millisecondsInHour;
/** iOS rejects a notification whose time passes while it is being scheduled. */
const MIN_SCHEDULING_LEAD_MS = 2 * millisecondsInSecond;

/** Holds its own copy of the spot, which can be deleted while the trip runs. */
export interface Trip {
  spotId: string;
  spotName: LocalizedText;
  position: Pick<Spot, 'lat' | 'lon' | 'isOwn'>;
  dueBackAtMs: number;
  /** The end of legal hours at the spot. */
  closesAtMs: number;
}

export interface TripReminder {
  kind: 'closing' | 'due_back';
  atMs: number;
}

export function getTripEndMs({ closesAtMs }: Pick<Trip, 'closesAtMs'>): number {
  return closesAtMs + AUTOMATIC_END_DELAY_MS;
}

export function isTripExpired(trip: Trip, nowMs: number): boolean {
  return nowMs >= getTripEndMs(trip);
}

export function isTripOverdue({ dueBackAtMs }: Trip, nowMs: number): boolean {
  return nowMs >= dueBackAtMs;
}

/** The reminders that are still ahead, earliest first. */
export function listTripReminders({ closesAtMs, dueBackAtMs }: Trip, nowMs: number): TripReminder[] {
  const reminders: TripReminder[] = [
    { kind: 'closing', atMs: closesAtMs - CLOSING_REMINDER_LEAD_MIN * millisecondsInMinute },
    { kind: 'due_back', atMs: dueBackAtMs },
  ];
  return reminders
    .filter(({ atMs }) => atMs >= nowMs + MIN_SCHEDULING_LEAD_MS)
    .sort((first, second) => first.atMs - second.atMs);
}
