import type { ComponentProps } from 'react';

import type { Localizer } from '../../i18n/localizer';
import type { Prohibition } from '../../lib/species/prohibition';
import type { Species } from '../../lib/species/species';
import type { Badge } from '../../ui/Badge';
import { formatMinSize } from './formatMinSize';
import { DANGER_APPEARANCE, PROHIBITION_APPEARANCE } from './speciesAppearance';

export type BadgeProps = ComponentProps<typeof Badge>;

/** Every badge except the prohibition and the minimum size, which Species Detail shows on the plate. */
export function listTraitBadges(species: Species, { t }: Localizer): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (species.dailyBagLimit) {
    const { count, scope } = species.dailyBagLimit;
    const key = scope === 'boat' ? 'species.badges.boatBagLimit' : 'species.badges.bagLimit';
    badges.push({ label: t(key, { count }) });
  }
  if (species.closedSeasons.length > 0) badges.push({ label: t('species.badges.seasonal') });
  if (species.hasRestrictedDays) badges.push({ label: t('species.badges.restrictedDays') });
  for (const danger of species.dangers) {
    badges.push({ label: t(`species.dangers.${danger}`), ...DANGER_APPEARANCE[danger] });
  }
  if (species.isInvasive) badges.push({ label: t('species.badges.invasive'), tone: 'invasive' });
  return badges;
}

export function listSpeciesBadges(
  species: Species,
  prohibition: Prohibition | null,
  i18n: Localizer,
): BadgeProps[] {
  const { t } = i18n;
  const badges = listTraitBadges(species, i18n);
  if (prohibition) {
    badges.unshift({ label: t(`species.badges.${prohibition}`), ...PROHIBITION_APPEARANCE[prohibition] });
  } else if (species.minSizeCm !== null) {
    badges.unshift({
      label: t('species.badges.minimum', { length: formatMinSize(species.minSizeCm, i18n) }),
    });
  }
  return badges;
}
