import {
  GeoJSONSource,
  Layer,
  type LayerSpecification,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapCanvasProps, MapOverlay } from './MapCanvasProps';
import { createPressTarget, PRESS_TOLERANCE } from './pressTarget';

const HITBOX = {
  top: PRESS_TOLERANCE,
  right: PRESS_TOLERANCE,
  bottom: PRESS_TOLERANCE,
  left: PRESS_TOLERANCE,
};

interface NativeLayerProps {
  layer: LayerSpecification;
  beforeId: string | undefined;
}

/** `Layer` converts its whole style on every render. */
const NativeLayer = memo(function NativeLayer({ layer, beforeId }: NativeLayerProps): ReactElement {
  return <Layer {...layer} beforeId={beforeId} />;
});

interface NativeOverlayProps extends Pick<MapCanvasProps, 'onPress'> {
  overlay: MapOverlay;
}

export const NativeOverlay = memo(function NativeOverlay({
  overlay,
  onPress,
}: NativeOverlayProps): ReactElement {
  // `GeoJSONSource` would serialise an object again on every render.
  const serializedData = useMemo(() => JSON.stringify(overlay.data), [overlay.data]);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    // The event would otherwise also reach the map, as a press on nothing.
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    onPress({ lat, lon }, createPressTarget(overlay.id, event.nativeEvent.features, { lat, lon }));
  }

  return (
    <GeoJSONSource
      id={overlay.id}
      data={serializedData}
      hitbox={HITBOX}
      onPress={overlay.isPressable ? handlePress : undefined}
    >
      {overlay.layers.map((layer) => (
        <NativeLayer key={layer.id} layer={layer} beforeId={overlay.beforeLayerId} />
      ))}
    </GeoJSONSource>
  );
});
