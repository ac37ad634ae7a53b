import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';
import { useOpenSpecies } from '../species/useOpenSpecies';

const THUMBNAIL_WIDTH = 60;

interface SpeciesTableRowProps {
  species: Species;
  notes: readonly string[];
  value?: string;
}

export function SpeciesTableRow({ species, notes, value }: SpeciesTableRowProps): ReactElement {
  const { nameLanguage } = useI18n();
  const openSpecies = useOpenSpecies();
  return (
    <Touchable
      aria-label={[species.name[nameLanguage], value, ...notes].filter(Boolean).join(', ')}
      onPress={() => openSpecies(species)}
      style={styles.row}
    >
      <SpeciesThumbnail speciesId={species.id} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <AppText>{species.name[nameLanguage]}</AppText>
        {notes.map((note) => (
          <AppText key={note} variant="caption" isMuted>
            {note}
          </AppText>
        ))}
      </View>
      {value !== undefined && <AppText variant="label">{value}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
