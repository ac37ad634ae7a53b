import { memo, type ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { Touchable } from '../../ui/Touchable';
import { SpeciesBadgeRow } from './SpeciesBadgeRow';
import { listSpeciesBadges } from './speciesBadges';
import { SpeciesRowLayout } from './SpeciesRowLayout';
import { useProhibition } from './useProhibition';

interface SpeciesRowProps {
  species: Species;
  /** Defaults to the other names of the species. */
  subtitle?: string;
  onPress: (species: Species) => void;
}

export const SpeciesRow = memo(function SpeciesRow({
  species,
  subtitle,
  onPress,
}: SpeciesRowProps): ReactElement {
  const i18n = useI18n();
  const badges = listSpeciesBadges(species, useProhibition(species), i18n);
  const { name, nameCypriot } = species;
  const otherNames = i18n.nameLanguage === 'en' ? [name.el, nameCypriot] : [nameCypriot, name.en];
  const title = name[i18n.nameLanguage];
  const subtitleText = subtitle ?? otherNames.filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={[title, subtitleText, ...badges.map(({ label }) => label)].join(', ')}
      onPress={() => onPress(species)}
    >
      <SpeciesRowLayout speciesId={species.id} title={title} subtitle={subtitleText}>
        <SpeciesBadgeRow badges={badges} />
      </SpeciesRowLayout>
    </Touchable>
  );
});
