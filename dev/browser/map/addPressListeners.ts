import type { Map as GlMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { Coordinates } from '../../../src/lib/geo/coordinates';

const LONG_PRESS_MS = 500;

/** maplibre-gl has no long-press event. The click that ends a long press does not reach `onPress`. */
export function addPressListeners(
  map: GlMap,
  onPress: (event: MapMouseEvent) => void,
  onLongPress: (position: Coordinates) => void,
): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function startTimeout({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(timeout);
    isLongPress = false;
    timeout = setTimeout(() => {
      isLongPress = true;
      onLongPress({ lat: lngLat.lat, lon: lngLat.lng });
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startTimeout);
  map.on('touchstart', startTimeout);
  for (const eventName of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const) {
    map.on(eventName, () => clearTimeout(timeout));
  }
  map.on('click', (event) => {
    if (!isLongPress) onPress(event);
  });
}
