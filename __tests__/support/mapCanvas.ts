import { screen } from '@testing-library/react-native';

import { FakeMapCanvas } from '../../dev/fakes/FakeMapCanvas';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { MapCamera } from '../../src/lib/map/camera';
import type { MapCanvasProps } from '../../src/map/MapCanvasProps';
import type { PressTarget } from '../../src/map/pressTarget';
import { evaluateProperty, matchesFilter } from './evaluateLayer';
import { applyChange } from './renderApp';

export function getCanvasProps() {
  return screen.UNSAFE_getByType(FakeMapCanvas).props as MapCanvasProps;
}

export function getCamera(): MapCamera {
  return JSON.parse(screen.getByTestId('map-canvas').props['aria-valuetext']);
}

export function getOverlay(overlayId: string) {
  const overlay = getCanvasProps().overlays.find(({ id }) => id === overlayId);
  if (!overlay) throw new Error(`Overlay not found: overlayId=${overlayId}`);
  return overlay;
}

/** What a map engine would draw for the spot. */
export function getPinAppearance(spotId: string) {
  const { data, layers } = getOverlay('pins');
  const { properties } = data.features.find((pin) => pin.properties?.id === spotId)!;
  const findLayer = (layerId: string) => layers.find(({ id }) => id === layerId)!;
  return {
    icon: String(evaluateProperty(findLayer('pin'), 'icon-image', properties)),
    score: String(evaluateProperty(findLayer('pin'), 'text-field', properties)),
    hasWindArrow: matchesFilter(findLayer('wind-detail'), properties),
  };
}

export function pressMap(target: PressTarget | null, position: Coordinates = { lat: 34.96, lon: 34.07 }) {
  return applyChange(() => getCanvasProps().onPress(position, target));
}

export function longPressMap(position: Coordinates) {
  return applyChange(() => getCanvasProps().onLongPress(position));
}
