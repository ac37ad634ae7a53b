import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLATE_ASPECT_RATIO } from '../../data/species/speciesImages';
import { SPECIES_IMAGES } from '../../data/species/speciesImages.generated';
import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { createStylesHook } from '../../theme/createStylesHook';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { PlateVerdict } from './PlateVerdict';

/** Extends over the padding of `ScreenScroll` to join the header, which has the gradient's first colour. */
export function SpeciesPlate({ species }: { species: Species }): ReactElement {
  const { t, nameLanguage } = useI18n();
  const palette = usePalette();
  const styles = useStyles();
  const images = SPECIES_IMAGES[species.id];

  return (
    <View style={styles.container}>
      <View style={styles.overscrollFill} />
      <LinearGradient colors={palette.plateGradient} style={styles.plate}>
        <Image
          accessible
          accessibilityLabel={t('species.plateLabel', { name: species.name[nameLanguage] })}
          source={images?.plate}
          contentFit="contain"
          style={styles.image}
        />
        <PlateVerdict species={species} subjectWidthRatio={images?.subjectWidthRatio ?? 1} />
      </LinearGradient>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  // Covers the gap that opens below the header when iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: '200%',
    backgroundColor: palette.plateGradient[0],
  },
  plate: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  image: { width: '100%', aspectRatio: PLATE_ASPECT_RATIO },
}));
