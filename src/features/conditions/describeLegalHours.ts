import type { Localizer } from '../../i18n/localizer';
import type { LegalHours } from '../../lib/rules/legalHours';
import { formatClockRange } from '../../lib/time/cyprusTime';
import type { SpotRestriction } from './spotRestriction';

/** No hour is called legal in a closed zone, or where the rules are unknown. */
export function describeLegalHours(
  { t }: Localizer,
  { opensAtMs, closesAtMs }: LegalHours,
  restriction: SpotRestriction,
): string {
  if (restriction === 'closed') return t('conditions.zone.noFishing');
  const hours = formatClockRange(opensAtMs, closesAtMs);
  return t(restriction === 'unknown' ? 'conditions.daylightHours' : 'conditions.legalHours', { hours });
}
