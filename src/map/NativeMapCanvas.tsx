import {
  Camera,
  Images,
  LogManager,
  Map as MapView,
  TransformRequestManager,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '../lib/geo/coordinates';
import { CAMERA_BOUNDS, MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../lib/map/camera';
import { CAMERA_TRANSITION_MS, type MapCanvasProps, type MapLoadFailure } from './MapCanvasProps';
import { MAP_IMAGES } from './mapImages';
import { NativeOverlay } from './NativeOverlay';
import { PACK_SOURCE_ID } from './packLayers';

function toCoordinates([lon, lat]: LngLat): Coordinates {
  return { lat, lon };
}

function toViewState({ lat, lon, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: [lon, lat], zoom };
}

/** Source, tile and glyph failures reach JavaScript only as log messages. */
function parseLoadFailure(message: string): MapLoadFailure | null {
  if (!message.includes('Failed to load')) return null;
  if (message.includes('glyph range')) return 'glyphs';
  return message.includes(`source ${PACK_SOURCE_ID}`) ? 'pack' : null;
}

/** iOS creates the native view with MapLibre's online demo style before it applies `mapStyle`. */
function blockNetworkRequests(): void {
  if (Platform.OS !== 'ios') return;
  TransformRequestManager.addUrlTransform({
    id: 'block-network',
    find: '^https?://.*',
    replace: 'about:blank',
  });
}

export function NativeMapCanvas({
  ref,
  mapStyle,
  overlays,
  getInitialCamera,
  label,
  onCameraChange,
  onPress,
  onLongPress,
  onLoadFailure,
}: MapCanvasProps): ReactElement {
  const [initialViewState] = useState(() => toViewState(getInitialCamera()));
  const cameraRef = useRef<CameraRef>(null);
  const isStyleLoadedRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera | null>(null);
  const isMotionReduced = useReducedMotion();

  function moveCamera(camera: MapCamera): void {
    // The native camera drops a move, or throws, until the style has loaded.
    if (!isStyleLoadedRef.current) pendingCameraRef.current = camera;
    else if (isMotionReduced) cameraRef.current?.jumpTo(toViewState(camera));
    else cameraRef.current?.easeTo({ ...toViewState(camera), duration: CAMERA_TRANSITION_MS });
  }

  function handleStyleLoad(): void {
    isStyleLoadedRef.current = true;
    if (pendingCameraRef.current) cameraRef.current?.jumpTo(toViewState(pendingCameraRef.current));
    pendingCameraRef.current = null;
  }

  useImperativeHandle(ref, () => ({ moveCamera }));
  useLayoutEffect(() => blockNetworkRequests(), []);
  useEffect(() => {
    LogManager.onLog(({ message }) => {
      const failure = parseLoadFailure(message);
      if (failure) onLoadFailure(failure);
      return failure !== null;
    });
    return () => LogManager.onLog(() => false);
  }, [onLoadFailure]);

  return (
    <MapView
      accessibilityLabel={label}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={() => onLoadFailure('style')}
      onPress={({ nativeEvent }) => onPress(toCoordinates(nativeEvent.lngLat), null)}
      onLongPress={({ nativeEvent }) => onLongPress(toCoordinates(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        if (isStyleLoadedRef.current) onCameraChange({ ...toCoordinates(center), zoom });
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={[CAMERA_BOUNDS.west, CAMERA_BOUNDS.south, CAMERA_BOUNDS.east, CAMERA_BOUNDS.north]}
      />
      <Images images={MAP_IMAGES} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} overlay={overlay} onPress={onPress} />
      ))}
    </MapView>
  );
}
