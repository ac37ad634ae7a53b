import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { isInCameraBounds } from '../../lib/map/camera';
import { createStylesHook } from '../../theme/createStylesHook';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import type { CameraController } from './createCameraController';

interface MapButtonsProps {
  camera: CameraController;
  onOpenLegend(): void;
  onMarkPoint(): void;
}

export function MapButtons({ camera, onOpenLegend, onMarkPoint }: MapButtonsProps): ReactElement {
  const { t } = useI18n();
  const { location } = useStores();
  const showToast = useShowToast();
  const styles = useStyles();

  function showPosition(): void {
    const { access, fix, requestAccess } = location.getState();
    if (access !== 'precise' && access !== 'approximate') {
      requestAccess().catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
    } else if (fix && isInCameraBounds(fix)) {
      camera.zoomTo(fix, 'panel');
    } else {
      showToast({ message: t(fix ? 'map.positionOffMap' : 'map.noPosition') });
    }
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.zoomGroup}>
        <IconButton isPlain icon="plus" label={t('map.zoomIn')} onPress={() => camera.zoomBy(1)} />
        <Divider />
        <IconButton isPlain icon="minus" label={t('map.zoomOut')} onPress={() => camera.zoomBy(-1)} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="map-legend"
          label={t('map.legend.title')}
          onPress={onOpenLegend}
          style={FLOATING_SHADOW}
        />
        <IconButton
          icon="map-marker-plus-outline"
          label={t('map.markPoint')}
          onPress={onMarkPoint}
          style={FLOATING_SHADOW}
        />
        <IconButton
          icon="crosshairs-gps"
          label={t('map.locate')}
          onPress={showPosition}
          style={FLOATING_SHADOW}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  buttons: { alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  zoomGroup: {
    ...FLOATING_SHADOW,
    borderRadius: RADIUS.card,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: palette.border,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
}));
