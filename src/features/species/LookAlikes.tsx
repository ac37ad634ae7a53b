import type { ReactElement } from 'react';

import { listLookAlikes } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { Badge } from '../../ui/Badge';
import { ListCard } from '../../ui/ListCard';
import { SectionTitle } from '../../ui/SectionTitle';
import { SpeciesRow } from './SpeciesRow';
import { SpeciesRowLayout } from './SpeciesRowLayout';
import { useOpenSpecies } from './useOpenSpecies';

/** Lists `species` above its look-alikes, each with the marks that separate it from the others. */
export function LookAlikes({ species }: { species: Species }): ReactElement | null {
  const { t, language, nameLanguage } = useI18n();
  const openSpecies = useOpenSpecies();
  if (!species.distinguishingMarks) return null;

  return (
    <>
      <SectionTitle>{t('species.lookAlikes')}</SectionTitle>
      <ListCard>
        <SpeciesRowLayout
          speciesId={species.id}
          title={species.name[nameLanguage]}
          subtitle={species.distinguishingMarks[language]}
        >
          <Badge isSolid tone="accent" label={t('species.thisSpecies')} />
        </SpeciesRowLayout>
        {listLookAlikes(species).map((lookAlike) => (
          <SpeciesRow
            key={lookAlike.id}
            species={lookAlike}
            subtitle={lookAlike.distinguishingMarks?.[language]}
            onPress={openSpecies}
          />
        ))}
      </ListCard>
    </>
  );
}
