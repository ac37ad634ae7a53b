import type { ReactElement } from 'react';

import { SPECIES } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { Localizer } from '../../i18n/localizer';
import type { Species } from '../../lib/species/species';
import { ListCard } from '../../ui/ListCard';
import { formatBagLimit, formatClosedSeasons } from '../species/formatLimits';
import { SpeciesTableRow } from './SpeciesTableRow';

function listLimits(
  { dailyBagLimit, closedSeasons, hasRestrictedDays, ruleNote }: Species,
  i18n: Localizer,
): string[] {
  const limits: string[] = [];
  if (dailyBagLimit) limits.push(formatBagLimit(dailyBagLimit, i18n));
  if (closedSeasons.length > 0) limits.push(formatClosedSeasons(closedSeasons, i18n));
  if (hasRestrictedDays && ruleNote) limits.push(ruleNote[i18n.language]);
  return limits;
}

export function SpeciesLimitTable(): ReactElement {
  const i18n = useI18n();
  return (
    <ListCard>
      {SPECIES.map((species) => {
        const limits = listLimits(species, i18n);
        return limits.length > 0 && <SpeciesTableRow key={species.id} species={species} notes={limits} />;
      })}
    </ListCard>
  );
}
