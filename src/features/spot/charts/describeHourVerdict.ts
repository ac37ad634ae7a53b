import { getSpotRestriction } from '../../../data/zones/zoneQueries';
import type { Translate } from '../../../i18n/translate';
import type { DayOutlook, OutlookHour } from '../../../lib/conditions/dayOutlook';
import { findDiveHazards } from '../../../lib/conditions/hazards';
import { getVerdict } from '../../../lib/conditions/verdict';
import { isRecommendable } from '../../../lib/spots/spotRestriction';
import { formatClockTime } from '../../../lib/time/cyprusTime';

/** The words beside the score of the scrubbed hour. */
export function describeHourVerdict(
  t: Translate,
  { spot, legalHours }: DayOutlook,
  hour: OutlookHour,
): string {
  const [hazard] = findDiveHazards(hour);
  if (hazard) return t(`conditions.hazard.${hazard}`);

  const restriction = getSpotRestriction(spot, hour.timeMs);
  if (!isRecommendable(restriction)) return t(`conditions.zone.${restriction}`);

  const verdict = t(`conditions.verdict.${getVerdict(hour, hour.isLegal)}`);
  const isOpeningHour = hour.isLegal && hour.timeMs < legalHours.opensAtMs;
  return isOpeningHour
    ? `${verdict} ${t('spot.fromTime', { time: formatClockTime(legalHours.opensAtMs) })}`
    : verdict;
}
