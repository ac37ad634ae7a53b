import type { RefCallback } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Coordinates } from '../../lib/geo/coordinates';
import {
  constrainCamera,
  fitCamera,
  offsetCamera,
  type MapCamera,
  type ViewSize,
} from '../../lib/map/camera';
import type { MapCanvasHandle } from '../../map/MapCanvasProps';

/** Shows a spot with its neighbours and the depths down to 100 m. */
const LOCAL_ZOOM = 11.5;
const MAX_FIT_ZOOM = 13.5;

/** The part of the window that the banner, the controls and an open sheet leave free. */
const FREE_AREA = { widthRatio: 0.8, heightRatio: 0.25 };

/** How far above the map's centre a target is shown, as a fraction of the window's height. */
const OFFSET_RATIOS = { panel: 0.05, sheet: 0.17 };

/** What covers the bottom of the map. */
type BottomCover = keyof typeof OFFSET_RATIOS;

export interface CameraController {
  /** Outlives the canvas, which remounts when the style changes. */
  store: StoreApi<MapCamera>;
  attachCanvas: RefCallback<MapCanvasHandle>;
  /** The position in the middle of the uncovered map. */
  getFocus(): Coordinates;
  panTo(position: Coordinates, cover: BottomCover): void;
  /** Like `panTo`, and zooms in if the map is further out than the local view. */
  zoomTo(position: Coordinates, cover: BottomCover): void;
  fitPositions(positions: readonly Coordinates[], cover: BottomCover): void;
  zoomBy(zoomDelta: number): void;
}

export function createCameraController(
  windowSize: ViewSize,
  initialPositions: readonly Coordinates[],
): CameraController {
  const freeSize = {
    width: windowSize.width * FREE_AREA.widthRatio,
    height: windowSize.height * FREE_AREA.heightRatio,
  };
  const getOffset = (cover: BottomCover): number => windowSize.height * OFFSET_RATIOS[cover];
  const store = createStore(() =>
    offsetCamera(fitCamera(initialPositions, freeSize, MAX_FIT_ZOOM), getOffset('panel')),
  );
  let canvas: MapCanvasHandle | null = null;

  function moveCamera(target: MapCamera, cover: BottomCover): void {
    const camera = constrainCamera(offsetCamera(constrainCamera(target), getOffset(cover)));
    store.setState(camera);
    canvas?.moveCamera(camera);
  }

  function getFocus(): Coordinates {
    const { lat, lon } = offsetCamera(store.getState(), -getOffset('panel'));
    return { lat, lon };
  }

  return {
    store,
    attachCanvas(handle) {
      canvas = handle;
    },
    getFocus,
    panTo: (position, cover) => moveCamera({ ...position, zoom: store.getState().zoom }, cover),
    zoomTo: (position, cover) =>
      moveCamera({ ...position, zoom: Math.max(store.getState().zoom, LOCAL_ZOOM) }, cover),
    fitPositions: (positions, cover) => moveCamera(fitCamera(positions, freeSize, MAX_FIT_ZOOM), cover),
    zoomBy: (zoomDelta) => moveCamera({ ...getFocus(), zoom: store.getState().zoom + zoomDelta }, 'panel'),
  };
}
