import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Spot } from '../../lib/spots/spot';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { useFavouriteIds } from './useFavourites';

/** A spot's name, with a star for a favourite and a padlock for the user's own. */
export function SpotName({ spot }: { spot: Spot }): ReactElement {
  const { nameLanguage } = useI18n();
  const palette = usePalette();
  const isFavourite = useFavouriteIds().includes(spot.id);
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.name}>
        {spot.name[nameLanguage]}
      </AppText>
      {spot.isOwn && <Icon name="lock" size={14} color={palette.textMuted} />}
      {isFavourite && <Icon name="star" size={16} color={palette.accent.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
