import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPECIES_SEARCH_INDEX } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import { OTHER_SPECIES_ID } from '../../lib/catches/catch';
import type { Species } from '../../lib/species/species';
import { searchSpecies } from '../../lib/species/speciesSearch';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { ListCardSegment } from '../../ui/ListCardSegment';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { SpeciesRow } from '../species/SpeciesRow';

interface SpeciesPickerProps {
  recentSpecies: readonly Species[];
  onSelect: (speciesId: string) => void;
  onClose: () => void;
}

export function SpeciesPicker({ recentSpecies, onSelect, onClose }: SpeciesPickerProps): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const list = useRef<FlashListRef<Species>>(null);
  const leadingSpecies = query.trim() === '' ? recentSpecies : [];
  const options = [...new Set([...leadingSpecies, ...searchSpecies(SPECIES_SEARCH_INDEX, query)])];

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderSpecies({ item, index }: ListRenderItemInfo<Species>): ReactElement {
    const isFirst = index === 0 || index === leadingSpecies.length;
    return (
      <>
        {isFirst && leadingSpecies.length > 0 && (
          <View style={styles.sectionTitle}>
            <SectionTitle>{t(index === 0 ? 'catchForm.recent' : 'catchForm.allSpecies')}</SectionTitle>
          </View>
        )}
        <ListCardSegment
          isFirst={isFirst}
          isLast={index === leadingSpecies.length - 1 || index === options.length - 1}
        >
          <SpeciesRow species={item} onPress={({ id }) => onSelect(id)} />
        </ListCardSegment>
      </>
    );
  }

  return (
    <Sheet isFullHeight title={t('catchForm.chooseSpecies')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField placeholder={t('species.searchPlaceholder')} value={query} onChangeText={changeQuery} />
      </View>
      <FlashList
        ref={list}
        data={options}
        renderItem={renderSpecies}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl }}
        ListEmptyComponent={<EmptyState icon="fish-off" title={t('species.noResults.title')} />}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <ListCard>
            <ListRow
              icon="fish"
              title={t('log.otherSpecies')}
              subtitle={t('catchForm.otherSpeciesHint')}
              onPress={() => onSelect(OTHER_SPECIES_ID)}
            />
          </ListCard>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  sectionTitle: { paddingVertical: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
