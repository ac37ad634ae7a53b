import type { ComponentProps } from 'react';

import type { Localizer } from '../../i18n/localizer';
import type { Species } from '../../lib/species/species';
import type { TakeStatus } from '../../lib/species/takeStatus';
import type { Badge } from '../../ui/Badge';
import { DANGER_APPEARANCE } from './dangerAppearance';
import { formatMinSize } from './formatMinSize';

type BadgeProps = ComponentProps<typeof Badge>;

function getStatusBadge({ minSizeCm }: Species, status: TakeStatus, i18n: Localizer): BadgeProps | null {
  const { t } = i18n;
  switch (status) {
    case 'protected':
      return { label: t('species.badges.protected'), tone: 'poor', icon: 'shield-alert' };
    case 'closedSeason':
      return { label: t('species.badges.closedNow'), tone: 'poor', icon: 'calendar-remove' };
    case 'spearingUnconfirmed':
      return { label: t('species.verdicts.spearingUnconfirmed'), tone: 'fair', icon: 'cancel' };
    default:
      if (minSizeCm === null) return null;
      return { label: t('species.badges.minimum', { length: formatMinSize(minSizeCm, i18n) }) };
  }
}

/** The badges that hold at any time of year. */
export function listTraitBadges(species: Species, { t }: Localizer): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (species.dailyBagLimit) {
    badges.push({ label: t('species.badges.bagLimit', { count: species.dailyBagLimit.count }) });
  }
  if (species.closedSeasons.length > 0) badges.push({ label: t('species.badges.seasonal') });
  for (const danger of species.dangers) {
    badges.push({ label: t(`species.dangers.${danger}`), ...DANGER_APPEARANCE[danger] });
  }
  if (species.isInvasive) badges.push({ label: t('species.badges.invasive'), tone: 'invasive' });
  return badges;
}

export function listSpeciesBadges(species: Species, status: TakeStatus, i18n: Localizer): BadgeProps[] {
  return [getStatusBadge(species, status, i18n), ...listTraitBadges(species, i18n)].filter(
    (badge) => badge !== null,
  );
}
