import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useI18n } from '../../i18n/I18nContext';
import { computeScaleBar } from '../../lib/map/scaleBar';
import { AppText } from '../../ui/AppText';
import type { CameraController } from './createCameraController';
import { useMapPalette } from './useMapPalette';

const MAX_WIDTH = 96;

export function ScaleBar({ camera }: { camera: CameraController }): ReactElement {
  const { t, units, formatDistance } = useI18n();
  const { label: color } = useMapPalette();
  const { distanceM, width } = computeScaleBar(useStore(camera.store), units, MAX_WIDTH);
  const distance = formatDistance(distanceM);

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width, borderColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
