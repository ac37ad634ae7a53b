import { memo, type ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { Touchable } from '../../ui/Touchable';
import { listSpeciesBadges } from './speciesBadges';
import { SpeciesRowLayout } from './SpeciesRowLayout';
import { useTakeStatus } from './useTakeStatus';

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
  const badges = listSpeciesBadges(species, useTakeStatus(species), i18n);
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
        {badges.length > 0 && (
          <BadgeRow>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </BadgeRow>
        )}
      </SpeciesRowLayout>
    </Touchable>
  );
});
