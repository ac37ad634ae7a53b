import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Spot } from '../../lib/spots/spot';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/StackHeader';
import { useFavouriteIds, useToggleFavourite } from '../conditions/useFavourites';

export function SpotHeader({ spot }: { spot: Spot }): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { heroGradient, onHero } = usePalette();
  const isFavourite = useFavouriteIds().includes(spot.id);
  const toggleFavourite = useToggleFavourite();
  return (
    <View style={{ backgroundColor: heroGradient[0] }}>
      <StackHeader
        title={spot.name[nameLanguage]}
        color={onHero}
        actions={
          <IconButton
            isPlain
            icon={isFavourite ? 'star' : 'star-outline'}
            color={onHero}
            label={t(isFavourite ? 'spot.removeFavourite' : 'spot.addFavourite')}
            onPress={() => toggleFavourite(spot.id)}
            style={styles.star}
          />
        }
      />
    </View>
  );
}

// Leaves room for the longest spot name on a 320 dp screen.
const styles = StyleSheet.create({ star: { marginHorizontal: -SPACING.sm } });
