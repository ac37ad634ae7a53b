import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPECIES_GROUPS, SPECIES_SEARCH_INDEX } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { searchSpecies, type SpeciesFilter } from '../../lib/species/speciesSearch';
import type { LocalizedText } from '../../lib/text/localizedText';
import { SPACING } from '../../theme/tokens';
import { ListCardSegment } from '../../ui/ListCardSegment';
import { SectionTitle } from '../../ui/SectionTitle';
import { SpeciesRow } from './SpeciesRow';

type ListItem =
  | { type: 'title'; key: string; title: LocalizedText }
  | { type: 'species'; key: string; species: Species; isFirst: boolean; isLast: boolean };

interface SpeciesListProps {
  query: string;
  filter?: SpeciesFilter;
  emptyState: ReactElement;
  onSelect: (species: Species) => void;
}

function buildSpeciesItems(speciesList: readonly Species[]): ListItem[] {
  return speciesList.map((species, index) => ({
    type: 'species',
    key: species.id,
    species,
    isFirst: index === 0,
    isLast: index === speciesList.length - 1,
  }));
}

/** Search results are in rank order. Without a query, the species appear under their group titles. */
function buildListItems(query: string, filter?: SpeciesFilter): ListItem[] {
  const matches = searchSpecies(SPECIES_SEARCH_INDEX, query, filter);
  if (query.trim() !== '') return buildSpeciesItems(matches);

  return SPECIES_GROUPS.flatMap(({ title, members }): ListItem[] => {
    const items = buildSpeciesItems(members.filter((species) => matches.includes(species)));
    return items.length === 0 ? [] : [{ type: 'title', key: title.en, title }, ...items];
  });
}

export function SpeciesList({ query, filter, emptyState, onSelect }: SpeciesListProps): ReactElement {
  const { language } = useI18n();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => buildListItems(query, filter), [query, filter]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [items]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'title' ? (
          <View style={styles.title}>
            <SectionTitle>{item.title[language]}</SectionTitle>
          </View>
        ) : (
          <View style={item.isLast && styles.lastRow}>
            <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <SpeciesRow species={item.species} onPress={onSelect} />
            </ListCardSegment>
          </View>
        )
      }
      ListEmptyComponent={emptyState}
      // Anchoring would keep a previous result in view and scroll the best match out of it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  title: { paddingBottom: SPACING.sm },
  lastRow: { paddingBottom: SPACING.md },
});
