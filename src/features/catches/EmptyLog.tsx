import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SpeciesThumbnail } from '../species/SpeciesThumbnail';

export function EmptyLog(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const illustration = (
    <View style={styles.plates}>
      <View style={[styles.plate, styles.left]}>
        <SpeciesThumbnail speciesId="pterois-miles" />
      </View>
      <View style={[styles.plate, styles.right]}>
        <SpeciesThumbnail speciesId="epinephelus-marginatus" />
      </View>
      <View style={styles.plate}>
        <SpeciesThumbnail speciesId="diplodus-sargus" width={136} />
      </View>
    </View>
  );

  return (
    <View style={styles.container}>
      <EmptyState illustration={illustration} title={t('log.empty.title')}>
        <Button
          isCompact
          variant="text"
          label={t('log.empty.restore')}
          onPress={() => navigation.navigate('Backup')}
        />
      </EmptyState>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 304,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xl,
  },
  plates: { width: 272, alignItems: 'center', paddingTop: SPACING.xxl },
  plate: {
    padding: SPACING.xs,
    borderRadius: RADIUS.control + SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  left: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-9deg' }] },
  right: { position: 'absolute', top: 0, right: 0, transform: [{ rotate: '9deg' }, { scaleX: -1 }] },
}));
