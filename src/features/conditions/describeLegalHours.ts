import type { Localizer } from '../../i18n/localizer';
import type { LegalHours } from '../../lib/rules/legalHours';
import { formatClockRange } from '../../lib/time/cyprusTime';
import type { Zone } from '../../lib/zones/zone';

/** No hour is legal when the spot's `zone` is closed. */
export function describeLegalHours(
  { t }: Localizer,
  { opensAtMs, closesAtMs }: LegalHours,
  zone: Zone | undefined,
): string {
  return zone?.restriction === 'closed'
    ? t('conditions.zone.noFishing')
    : t('conditions.legalHours', { hours: formatClockRange(opensAtMs, closesAtMs) });
}
