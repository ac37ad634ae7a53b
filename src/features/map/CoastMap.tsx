import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { buildMapStyle } from '../../map/buildMapStyle';
import type { MapCanvasProps } from '../../map/MapCanvasProps';
import { removeText } from '../../map/overlays/removeText';
import { usePalette } from '../../theme/ThemeContext';
import { usePlatformComponents } from '../platform/PlatformComponents';
import type { CameraController } from './createCameraController';
import { useMapAssets } from './useMapAssets';
import { useMapOverlays, type MapContent } from './useMapOverlays';
import { useMapPalette } from './useMapPalette';

interface CoastMapProps extends MapContent, Pick<MapCanvasProps, 'onPress' | 'onLongPress'> {
  camera: CameraController;
}

export function CoastMap({ camera, onPress, onLongPress, ...content }: CoastMapProps): ReactElement {
  const { attachCanvas, store: cameraStore } = camera;
  const { MapCanvas } = usePlatformComponents();
  const { t, nameLanguage, units, formatDepth } = useI18n();
  const themeName = usePalette().name;
  const palette = useMapPalette();
  const { urls, reportFailure } = useMapAssets();
  const overlays = useMapOverlays(content);
  const mapStyle = useMemo(
    () => urls && buildMapStyle(urls, palette, { nameLanguage, formatDepth }),
    [urls, palette, nameLanguage, formatDepth],
  );
  // A canvas keeps one style for its lifetime.
  const styleKey = [themeName, nameLanguage, units, urls?.packUrl, urls?.glyphsUrl].join();

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.plainSea }]}>
      {mapStyle ? (
        <MapCanvas
          key={styleKey}
          ref={attachCanvas}
          mapStyle={mapStyle}
          overlays={mapStyle.glyphs ? overlays : overlays.map(removeText)}
          getInitialCamera={cameraStore.getState}
          label={t('map.canvas')}
          onCameraChange={cameraStore.setState}
          onPress={onPress}
          onLongPress={onLongPress}
          onLoadFailure={reportFailure}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.seaLabel}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
