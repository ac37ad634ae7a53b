import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PLATE_ASPECT_RATIO } from '../../data/species/speciesImages';
import { SPECIES_IMAGES } from '../../data/species/speciesImages.generated';
import { usePalette } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';

const DEFAULT_WIDTH = 104;
/** Above this the thumbnail file is blurred on a high-density screen. */
const MAX_THUMBNAIL_WIDTH = 130;

interface SpeciesThumbnailProps {
  /** An id that is not in the catalog, as in a backup from a later release, shows a generic icon. */
  speciesId: string;
  width?: number;
}

/** Decorative: the adjacent text names the species. */
export function SpeciesThumbnail({ speciesId, width = DEFAULT_WIDTH }: SpeciesThumbnailProps): ReactElement {
  const palette = usePalette();
  const images = SPECIES_IMAGES[speciesId];
  const height = Math.round(width / PLATE_ASPECT_RATIO);
  const borderRadius = width < DEFAULT_WIDTH ? RADIUS.badge : RADIUS.control;

  return (
    <LinearGradient
      aria-hidden
      colors={palette.plateGradient}
      style={[styles.tile, { width, height, borderRadius }]}
    >
      {images ? (
        <Image
          source={width > MAX_THUMBNAIL_WIDTH ? images.plate : images.thumbnail}
          recyclingKey={speciesId}
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <Icon name="fish" size={height / 2} color={palette.onPlate} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '94%', height: '94%' },
});
