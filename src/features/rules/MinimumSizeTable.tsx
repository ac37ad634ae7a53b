import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OTHER_MINIMUM_SIZES } from '../../data/species/otherMinimumSizes';
import { SPECIES } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { Translate } from '../../i18n/translate';
import type { Species } from '../../lib/species/species';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListCard } from '../../ui/ListCard';
import { formatMinSize } from '../species/formatMinSize';
import { SpeciesTableRow } from './SpeciesTableRow';

const ROWS = SPECIES.flatMap((species) =>
  species.minSizeCm === null ? [] : { species, minSizeCm: species.minSizeCm },
).sort((first, second) => second.minSizeCm - first.minSizeCm);

function listSizeNotes(species: Species, t: Translate): string[] {
  return [
    species.lengthMeasure === 'carapace' && t('rules.carapaceLength'),
    species.isMinSizeUnconfirmed && t('rules.precautionarySize'),
    species.isSpearingUnconfirmed && t('species.badges.spearingUnconfirmed'),
  ].filter((note) => note !== false);
}

export function MinimumSizeTable(): ReactElement {
  const i18n = useI18n();
  return (
    <>
      <ListCard>
        {ROWS.map(({ species, minSizeCm }) => (
          <SpeciesTableRow
            key={species.id}
            species={species}
            notes={listSizeNotes(species, i18n.t)}
            value={formatMinSize(minSizeCm, i18n)}
          />
        ))}
      </ListCard>
      <Card title={i18n.t('rules.otherSizes')}>
        {OTHER_MINIMUM_SIZES.map(({ name, minSizeCm }) => (
          <View key={name.en} accessible style={styles.otherRow}>
            <AppText style={styles.otherName}>{name[i18n.nameLanguage]}</AppText>
            <AppText variant="label">{formatMinSize(minSizeCm, i18n)}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  otherRow: { flexDirection: 'row', gap: SPACING.md },
  otherName: { flex: 1 },
});
