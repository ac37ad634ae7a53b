import { format } from 'date-fns/format';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '../lib/text/localizedText';
import { toCalendarDate } from '../lib/time/cyprusTime';
import type { Season } from '../lib/time/season';

/** A leap year, so that every `MM-DD` is a valid date. */
const SEASON_REFERENCE_YEAR = 2028;

/** Each formats the Cyprus calendar day of an instant. */
export interface DateFormatters {
  /** Any date-fns pattern without time fields. */
  formatDate(timeMs: number, pattern: string): string;
  /** `Fri` */
  formatWeekday(timeMs: number): string;
  /** `24 Sep` */
  formatShortDate(timeMs: number): string;
  /** `Friday 24 September` */
  formatLongDate(timeMs: number): string;
  /** `24 September 2027` */
  formatFullDate(timeMs: number): string;
  /** `1 Jun – 30 Sep` */
  formatSeason(season: Season): string;
}

export function createDateFormatters(language: Language): DateFormatters {
  const locale = language === 'el' ? el : enGB;

  function formatDate(timeMs: number, pattern: string): string {
    return format(toCalendarDate(timeMs), pattern, { locale });
  }

  function formatShortDate(timeMs: number): string {
    return formatDate(timeMs, 'd MMM');
  }

  function formatMonthDay(monthDay: string): string {
    return formatShortDate(Date.parse(`${SEASON_REFERENCE_YEAR}-${monthDay}`));
  }

  return {
    formatDate,
    formatShortDate,
    formatWeekday: (timeMs) => formatDate(timeMs, 'EEE'),
    formatLongDate: (timeMs) => formatDate(timeMs, 'EEEE d MMMM'),
    formatFullDate: (timeMs) => formatDate(timeMs, 'd MMMM yyyy'),
    formatSeason: ({ start, end }) => `${formatMonthDay(start)} – ${formatMonthDay(end)}`,
  };
}
