import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPECIES, SPECIES_SEARCH_INDEX } from '../data/species/speciesCatalog';
import { NoSpeciesFound } from '../features/species/NoSpeciesFound';
import { SpeciesList } from '../features/species/SpeciesList';
import { useOpenSpecies } from '../features/species/useOpenSpecies';
import { useI18n } from '../i18n/I18nContext';
import { searchSpecies, SPECIES_FILTERS, type SpeciesFilter } from '../lib/species/speciesSearch';
import { SPACING } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { TabHeader } from '../ui/TabHeader';

export function FishScreen(): ReactElement {
  const { t } = useI18n();
  const openSpecies = useOpenSpecies();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SpeciesFilter>('all');

  const matchCount = searchSpecies(SPECIES_SEARCH_INDEX, query, filter).length;
  const subtitle =
    matchCount === SPECIES.length
      ? t('species.count', { count: matchCount })
      : t('species.matchCount', { matchCount, totalCount: SPECIES.length });

  return (
    <Screen>
      <TabHeader title={t('tabs.Fish')} subtitle={subtitle} />
      <View style={styles.controls}>
        <SearchField placeholder={t('species.searchPlaceholder')} value={query} onChangeText={setQuery} />
        <ChipRow>
          {SPECIES_FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`species.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </View>
      <SpeciesList
        query={query}
        filter={filter}
        onSelect={openSpecies}
        emptyState={
          <NoSpeciesFound
            query={query}
            onClearFilter={() => setFilter('all')}
            onClearQuery={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
