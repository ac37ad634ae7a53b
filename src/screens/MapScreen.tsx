import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshToast } from '../features/conditions/useRefreshToast';
import { CoastMap } from '../features/map/CoastMap';
import { ForecastPanel } from '../features/map/ForecastPanel';
import { ForecastStatusBadges } from '../features/map/ForecastStatusBadges';
import { DEFAULT_LAYER_VISIBILITY } from '../features/map/layerVisibility';
import { LegendSheet } from '../features/map/LegendSheet';
import { MapButtons } from '../features/map/MapButtons';
import { MapCredits } from '../features/map/MapCredits';
import { ScaleBar } from '../features/map/ScaleBar';
import { SelectionSheet } from '../features/map/SelectionSheet';
import { useMapCamera } from '../features/map/useMapCamera';
import { useMapSelection } from '../features/map/useMapSelection';
import { useSpotPins } from '../features/map/useSpotPins';
import { GpsCheckBanner } from '../features/zones/GpsCheckBanner';
import { useNowMs } from '../hooks/useNowMs';
import { getTimelineTimeMs } from '../lib/map/timeline';
import { FLOATING_SHADOW, SPACING } from '../theme/tokens';
import { Screen } from '../ui/Screen';
import { SosButton } from '../ui/SosButton';
import type { ScreenProps } from './ScreenProps';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [hourIndex, setHourIndex] = useState(0);
  const [visibility, setVisibility] = useState(DEFAULT_LAYER_VISIBILITY);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const timeMs = getTimelineTimeMs(useNowMs(), hourIndex);
  const pins = useSpotPins(timeMs);
  const camera = useMapCamera();
  const { selection, setSelection, handlePress, markPoint } = useMapSelection(route.params, camera);
  useRefreshToast();

  return (
    <Screen>
      <CoastMap
        camera={camera}
        pins={pins}
        timeMs={timeMs}
        visibility={visibility}
        selection={selection}
        onPress={handlePress}
        onLongPress={markPoint}
      />
      <View style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.banner}>
          <GpsCheckBanner />
        </View>
        <SosButton style={FLOATING_SHADOW} />
      </View>
      <View aria-hidden={selection !== null} style={styles.footer}>
        <View style={styles.controls}>
          <View style={styles.information}>
            <ForecastStatusBadges pins={pins} />
            <ScaleBar camera={camera} />
            <MapCredits />
          </View>
          <MapButtons
            camera={camera}
            onOpenLegend={() => setIsLegendOpen(true)}
            onMarkPoint={() => markPoint(camera.getFocus())}
          />
        </View>
        <ForecastPanel
          hourIndex={hourIndex}
          timeMs={timeMs}
          visibility={visibility}
          onHourChange={setHourIndex}
          onVisibilityChange={setVisibility}
        />
      </View>
      {selection && <SelectionSheet selection={selection} pins={pins} onSelect={setSelection} />}
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  banner: { flex: 1 },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  controls: { pointerEvents: 'box-none' },
  information: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '80%',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
