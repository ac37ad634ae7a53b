import { featureCollection, point } from '@turf/helpers';

import { removeUnbundledCharacters } from '../../lib/map/glyphs';
import type { Spot } from '../../lib/spots/spot';
import type { Language } from '../../lib/text/localizedText';
import type { MapPalette } from '../../theme/mapPalettes';
import { buildFontStack } from '../expressions';
import type { MapOverlay } from '../MapCanvasProps';

const SPOT_NAME_OVERLAY_ID = 'spot-names';

/** By the quadrant that the coast faces, from north. They put the name on the landward side of the pin. */
const LANDWARD_ANCHORS = ['top', 'right', 'bottom', 'left'] as const;

/** A dot for each spot, which shows where overlap hides its pin, and its name at closer zoom levels. */
export function buildSpotNameOverlay(
  spots: readonly Spot[],
  palette: MapPalette,
  language: Language,
): MapOverlay {
  const features = spots.map(({ lat, lon, name, coastBearingDeg }) =>
    point([lon, lat], {
      name: removeUnbundledCharacters(name[language]),
      anchor: LANDWARD_ANCHORS[Math.round(coastBearingDeg / 90) % LANDWARD_ANCHORS.length],
    }),
  );
  return {
    id: SPOT_NAME_OVERLAY_ID,
    data: featureCollection(features),
    layers: [
      {
        id: 'spot-dot',
        type: 'circle',
        source: SPOT_NAME_OVERLAY_ID,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 7, 2, 10, 4],
          'circle-color': palette.minorLabel,
          'circle-stroke-color': palette.labelHalo,
          'circle-stroke-width': 1,
        },
      },
      {
        id: 'spot-name',
        type: 'symbol',
        source: SPOT_NAME_OVERLAY_ID,
        minzoom: 10,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': buildFontStack('Inter-Bold'),
          'text-size': 12 * palette.textSizeFactor,
          'text-anchor': ['get', 'anchor'],
          'text-justify': 'auto',
          'text-radial-offset': 2.3,
          'text-max-width': 7,
          'text-padding': 0,
        },
        paint: { 'text-color': palette.label, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.4 },
      },
    ],
  };
}
