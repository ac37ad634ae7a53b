import { featureCollection, point } from '@turf/helpers';

import type { LocationFix } from '../../lib/geo/locationFix';
import { getMetresPerPoint, MAX_ZOOM, MIN_ZOOM } from '../../lib/map/camera';
import { PIN_OUTLINE_COLOR } from '../../theme/mapPalettes';
import type { MapOverlay } from '../MapCanvasProps';

const POSITION_OVERLAY_ID = 'position';

function getAccuracyRadius(fix: LocationFix | null, zoom: number): number {
  return fix?.accuracyM ? fix.accuracyM / getMetresPerPoint({ ...fix, zoom }) : 0;
}

export function buildPositionOverlay(fix: LocationFix | null, color: string): MapOverlay {
  return {
    id: POSITION_OVERLAY_ID,
    data: featureCollection(fix ? [point([fix.lon, fix.lat])] : []),
    layers: [
      {
        id: 'position-accuracy',
        type: 'circle',
        source: POSITION_OVERLAY_ID,
        paint: {
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            MIN_ZOOM,
            getAccuracyRadius(fix, MIN_ZOOM),
            MAX_ZOOM,
            getAccuracyRadius(fix, MAX_ZOOM),
          ],
          'circle-color': color,
          'circle-opacity': 0.15,
          'circle-stroke-color': color,
          'circle-stroke-opacity': 0.5,
          'circle-stroke-width': 1,
        },
      },
      {
        // Wider than a pin, so the position still shows when a pin covers the dot.
        id: 'position-halo',
        type: 'circle',
        source: POSITION_OVERLAY_ID,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 7, 20, 10, 26],
          'circle-color': color,
          'circle-opacity': 0.3,
          'circle-blur': 0.15,
        },
      },
      {
        id: 'position-dot',
        type: 'circle',
        source: POSITION_OVERLAY_ID,
        paint: {
          'circle-radius': 6.5,
          'circle-color': color,
          'circle-stroke-color': PIN_OUTLINE_COLOR,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
