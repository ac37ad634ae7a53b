import type { Localizer } from '../../i18n/localizer';
import type { LegalHours } from '../../lib/rules/legalHours';
import { formatClockRange } from '../../lib/time/cyprusTime';
import { isRecommendable, type SpotRestriction } from '../../lib/spots/spotRestriction';

/** No hour is called legal in a closed zone, or where fishing is not known to be allowed. */
export function describeLegalHours(
  { t }: Localizer,
  { opensAtMs, closesAtMs }: LegalHours,
  restriction: SpotRestriction,
): string {
  if (restriction === 'closed') return t('conditions.zone.noFishing');
  const hours = formatClockRange(opensAtMs, closesAtMs);
  return t(isRecommendable(restriction) ? 'conditions.legalHours' : 'conditions.daylightHours', { hours });
}
