import { getHourStartMs } from '../time/cyprusTime';
import { findBestHour, type DayOutlook } from './dayOutlook';
import { isScoredHour, type ScoredHour } from './forecastHour';

/** The hour that represents a day: the current hour today, and the best legal hour on a later day. */
export function findHeadlineHour(outlook: DayOutlook, nowMs: number): ScoredHour | null {
  if (nowMs < outlook.dayStartMs) return findBestHour(outlook, nowMs);
  const currentHourMs = getHourStartMs(nowMs);
  const currentHour = outlook.hours.find((hour) => hour.timeMs === currentHourMs);
  return currentHour && isScoredHour(currentHour) ? currentHour : null;
}
