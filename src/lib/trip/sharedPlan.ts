import { getDayKey } from '../time/cyprusTime';
import type { Trip } from './trip';

/** What the contact ashore was told. */
export type SharedPlan = Pick<Trip, 'spotId' | 'dueBackAtMs'>;

/** True when a plan for the day of `trip` names another spot or time. */
export function isSharedPlanOutdated({ spotId, dueBackAtMs }: SharedPlan, trip: Trip): boolean {
  if (getDayKey(dueBackAtMs) !== getDayKey(trip.dueBackAtMs)) return false;
  return spotId !== trip.spotId || dueBackAtMs !== trip.dueBackAtMs;
}
