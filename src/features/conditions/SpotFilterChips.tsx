import type { ReactElement } from 'react';

import { useSpots } from '../../hooks/useSpots';
import { useI18n } from '../../i18n/I18nContext';
import { REGIONS } from '../../lib/spots/spot';
import type { SpotFilter } from '../../lib/spots/spotFilter';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface SpotFilterChipsProps {
  value: SpotFilter;
  onChange: (filter: SpotFilter) => void;
}

export function SpotFilterChips({ value, onChange }: SpotFilterChipsProps): ReactElement {
  const { t } = useI18n();
  const hasOwnSpots = useSpots().some((spot) => spot.isOwn);
  const filters: SpotFilter[] = hasOwnSpots
    ? ['all', 'favourites', 'own', ...REGIONS]
    : ['all', 'favourites', ...REGIONS];
  return (
    <ChipRow>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={t(`conditions.filter.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
