import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Ref } from 'react';

import type { Coordinates } from '../lib/geo/coordinates';
import type { MapCamera } from '../lib/map/camera';
import type { PressTarget } from './pressTarget';

export const CAMERA_TRANSITION_MS = 450;

/**
 * A GeoJSON source and its layers, which change without reloading the style. While a canvas is mounted, only `data`
 * and the values of paint and layout properties may change.
 */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly LayerSpecification[];
  /** A layer of the style. Without it the overlay is drawn above the style and earlier overlays. */
  beforeLayerId?: string;
  /** Every feature of a pressable overlay has an `id` property. */
  isPressable?: boolean;
}

export type MapLoadFailure = 'pack' | 'glyphs' | 'style';

export interface MapCanvasHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapCanvasProps {
  ref: Ref<MapCanvasHandle>;
  /** Constant while mounted. After a style change Android re-adds sources in hash order, which reorders layers. */
  mapStyle: StyleSpecification;
  /** From bottom to top. */
  overlays: readonly MapOverlay[];
  /** Called once, on mount. */
  getInitialCamera(): MapCamera;
  /** Read by screen readers. */
  label: string;
  onCameraChange(camera: MapCamera): void;
  /** `target` is the topmost pressable overlay near the touch, or `null` if there is none. */
  onPress(position: Coordinates, target: PressTarget | null): void;
  onLongPress(position: Coordinates): void;
  onLoadFailure(failure: MapLoadFailure): void;
}
