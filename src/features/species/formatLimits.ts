import type { Localizer } from '../../i18n/localizer';
import type { BagLimit } from '../../lib/species/species';
import type { Season } from '../../lib/time/season';

export function formatBagLimit({ count, scope }: BagLimit, { t }: Localizer): string {
  return t(`species.rules.bagLimit.${scope}`, { count });
}

export function formatClosedSeasons(seasons: readonly Season[], { t, formatSeason }: Localizer): string {
  return t('species.rules.closedSeason', { dates: seasons.map(formatSeason).join(', ') });
}
