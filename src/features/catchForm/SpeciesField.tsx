import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findSpecies } from '../../data/species/speciesCatalog';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { listRecentSpeciesIds } from '../../lib/catches/catchList';
import type { Species } from '../../lib/species/species';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SelectField } from '../../ui/SelectField';
import { Touchable } from '../../ui/Touchable';
import { useLayoutWidth } from '../../ui/useLayoutWidth';
import { getSpeciesName } from '../catches/catchLabels';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';
import { SpeciesPicker } from './SpeciesPicker';

const COLUMN_COUNT = 3;
const SHORTCUT_COUNT = 6;
const SELECTED_THUMBNAIL_WIDTH = 76;
/** They fill the shortcuts until the log has enough species of its own. */
const COMMON_SPECIES_IDS = [
  'diplodus-sargus',
  'pterois-miles',
  'sparisoma-cretense',
  'siganus-rivulatus',
  'epinephelus-marginatus',
  'mugil-cephalus',
];

function listKnownSpecies(speciesIds: readonly string[]): Species[] {
  return speciesIds.flatMap((speciesId) => findSpecies(speciesId) ?? []);
}

export function SpeciesField({ onSelect }: { onSelect: () => void }): ReactElement {
  const i18n = useI18n();
  const { t, nameLanguage } = i18n;
  const { field, fieldState } = useController<CatchFormValues, 'speciesId'>({ name: 'speciesId' });
  const { width, onLayout } = useLayoutWidth();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const catches = useStore(useStores().catchLog, (state) => state.catches);
  const recentSpecies = useMemo(
    () => listKnownSpecies(listRecentSpeciesIds(catches, SHORTCUT_COUNT)),
    [catches],
  );
  const shortcuts = [...new Set([...recentSpecies, ...listKnownSpecies(COMMON_SPECIES_IDS)])].slice(
    0,
    SHORTCUT_COUNT,
  );
  const tileWidth = Math.max(0, Math.floor((width - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT));
  const isEmpty = field.value === '';

  function selectSpecies(speciesId: string): void {
    setIsPickerOpen(false);
    field.onChange(speciesId);
    onSelect();
  }

  return (
    <View onLayout={onLayout} style={styles.field}>
      <SelectField
        hasChevron
        label={t('catchForm.species')}
        value={isEmpty ? t('catchForm.chooseSpecies') : getSpeciesName(field.value, i18n)}
        leading={
          isEmpty ? 'magnify' : <SpeciesThumbnail speciesId={field.value} width={SELECTED_THUMBNAIL_WIDTH} />
        }
        error={fieldState.error && t('catchForm.errors.species')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isEmpty && (
        <View style={styles.shortcuts}>
          {shortcuts.map(({ id, name }) => (
            <Touchable
              key={id}
              onPress={() => selectSpecies(id)}
              style={[styles.shortcut, { width: tileWidth }]}
            >
              <SpeciesThumbnail speciesId={id} width={tileWidth} />
              <AppText variant="small" isCentered maxFontSizeMultiplier={1.3}>
                {name[nameLanguage]}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
      {isPickerOpen && (
        <SpeciesPicker
          recentSpecies={recentSpecies}
          onSelect={selectSpecies}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: { gap: SPACING.xs },
});
