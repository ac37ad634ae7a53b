import type { Localizer } from '../../i18n/localizer';
import { formatClockTime, getDayKey } from '../../lib/time/cyprusTime';

export function formatDateAndTime({ formatShortDate }: Localizer, timeMs: number): string {
  return `${formatShortDate(timeMs)}, ${formatClockTime(timeMs)}`;
}

/** The time alone for a fetch of today, and otherwise with its date. */
export function describeFetchTime(localizer: Localizer, fetchedAtMs: number, nowMs: number): string {
  return getDayKey(fetchedAtMs) === getDayKey(nowMs)
    ? formatClockTime(fetchedAtMs)
    : formatDateAndTime(localizer, fetchedAtMs);
}
