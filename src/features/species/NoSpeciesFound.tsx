import type { ReactElement } from 'react';

import { SPECIES_SEARCH_INDEX } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import { searchSpecies } from '../../lib/species/speciesSearch';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoSpeciesFoundProps {
  query: string;
  onClearFilter: () => void;
  onClearQuery: () => void;
}

export function NoSpeciesFound({ query, onClearFilter, onClearQuery }: NoSpeciesFoundProps): ReactElement {
  const { t } = useI18n();
  const isCausedByFilter = searchSpecies(SPECIES_SEARCH_INDEX, query).length > 0;

  function widenSearch(): void {
    onClearFilter();
    if (!isCausedByFilter) onClearQuery();
  }

  return (
    <EmptyState
      icon="fish-off"
      title={t('species.noResults.title')}
      body={t(isCausedByFilter ? 'species.noResults.filteredBody' : 'species.noResults.body')}
    >
      <Button
        isCompact
        variant="secondary"
        label={t(isCausedByFilter ? 'species.noResults.clearFilter' : 'species.noResults.clearQuery')}
        onPress={widenSearch}
      />
    </EmptyState>
  );
}
