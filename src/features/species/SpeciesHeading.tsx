import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SpeciesBadgeRow } from './SpeciesBadgeRow';
import { listTraitBadges } from './speciesBadges';

interface SpeciesHeadingProps extends Pick<ViewProps, 'onLayout'> {
  species: Species;
}

export function SpeciesHeading({ species, onLayout }: SpeciesHeadingProps): ReactElement {
  const i18n = useI18n();
  const { name, nameCypriot, nameLatin } = species;

  return (
    <View style={styles.heading} onLayout={onLayout}>
      <View>
        <AppText variant="title" role="heading">
          {name[i18n.nameLanguage]}
        </AppText>
        <AppText isMuted>{i18n.nameLanguage === 'en' ? name.el : name.en}</AppText>
        {nameCypriot !== null && (
          <AppText isMuted>{i18n.t('species.cypriotName', { name: nameCypriot })}</AppText>
        )}
        <AppText face="italic" isMuted>
          {nameLatin}
        </AppText>
      </View>
      <SpeciesBadgeRow badges={listTraitBadges(species, i18n)} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm, padding: SPACING.xs } });
