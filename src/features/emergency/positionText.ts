import { millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';

import type { Localizer } from '../../i18n/localizer';
import type { PositionReport } from '../../lib/emergency/positionReport';
import { formatDecimalDegrees, formatDegreesMinutes } from '../../lib/geo/formatCoordinates';
import type { LocationFix } from '../../lib/geo/locationFix';
import { formatClockTime } from '../../lib/time/cyprusTime';

export function formatLandmark(
  { t, nameLanguage, formatDistance }: Localizer,
  { landmark }: PositionReport,
): string | null {
  if (!landmark) return null;
  return t('emergency.position.landmark', {
    distance: formatDistance(landmark.distanceM),
    direction: t(`compass.long.${landmark.direction}`),
    place: landmark.place.name[nameLanguage],
  });
}

export function formatAccuracy({ t, formatDepth }: Localizer, { accuracyM }: LocationFix): string {
  // `formatDepth` keeps whole metres or feet, where `formatDistance` would round to tens.
  return accuracyM === null
    ? t('emergency.position.unknownAccuracy')
    : `±${formatDepth(Math.ceil(accuracyM))}`;
}

export function formatFixAge({ language }: Localizer, fix: LocationFix, nowMs: number): string {
  // A fix of this instant would read "in 0 seconds".
  const timeMs = Math.min(fix.timeMs, nowMs - millisecondsInSecond);
  return formatDistanceStrict(timeMs, nowMs, { addSuffix: true, locale: language === 'el' ? el : enGB });
}

/** States the time of the fix, not its age, because the message may be read later. */
export function buildPositionMessage(localizer: Localizer, report: PositionReport): string {
  const { t, formatShortDate } = localizer;
  const { fix, caveat } = report;
  const { lat, lon } = formatDegreesMinutes(fix);
  const lines = [
    t('emergency.position.shareHeading', {
      time: formatClockTime(fix.timeMs),
      date: formatShortDate(fix.timeMs),
    }),
    `${lat}, ${lon}`,
    `${formatDecimalDegrees(fix)} (${formatAccuracy(localizer, fix)})`,
    formatLandmark(localizer, report),
    caveat && t(`emergency.position.caveats.${caveat}.title`),
  ];
  return lines.filter((line) => line !== null).join('\n');
}
