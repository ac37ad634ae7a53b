import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import { COASTLINE } from '../data/coastline';
import type { Localizer } from '../i18n/localizer';
import { PACK_LAYERS } from '../lib/map/packSchema';
import type { MapAssetUrls } from '../services/MapAssets';
import type { MapPalette } from '../theme/mapPalettes';
import { buildDepthLabelLayers, buildDepthLayers, buildPlaceLabelLayers, PACK_SOURCE_ID } from './packLayers';

/** Present in every style. Overlays on the sea are inserted below it. */
export const LAND_LAYER_ID = 'land';

const COASTLINE_SOURCE_ID = 'coastline';

function buildLandLayers(
  palette: MapPalette,
  source: { source: string; 'source-layer'?: string },
): LayerSpecification[] {
  const { land, shoreline, lineWidthFactor } = palette;
  return [
    { id: LAND_LAYER_ID, type: 'fill', ...source, paint: { 'fill-color': land } },
    {
      id: 'shoreline',
      type: 'line',
      ...source,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': shoreline,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          7,
          0.5 * lineWidthFactor,
          14,
          1.3 * lineWidthFactor,
        ],
      },
    },
  ];
}

/** Without the pack the style draws the bundled coastline. Without glyphs it has no labels. */
export function buildMapStyle(
  { packUrl, glyphsUrl }: MapAssetUrls,
  palette: MapPalette,
  { nameLanguage, formatDepth }: Pick<Localizer, 'nameLanguage' | 'formatDepth'>,
): StyleSpecification {
  const header = { version: 8, ...(glyphsUrl !== null && { glyphs: glyphsUrl }) } as const;

  if (packUrl === null) {
    return {
      ...header,
      sources: { [COASTLINE_SOURCE_ID]: { type: 'geojson', data: COASTLINE } },
      layers: [
        { id: 'sea', type: 'background', paint: { 'background-color': palette.plainSea } },
        ...buildLandLayers(palette, { source: COASTLINE_SOURCE_ID }),
      ],
    };
  }

  const labelLayers = [
    ...buildDepthLabelLayers(palette, formatDepth),
    ...buildPlaceLabelLayers(palette, nameLanguage),
  ];
  return {
    ...header,
    sources: { [PACK_SOURCE_ID]: { type: 'vector', url: packUrl } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.depthBands.at(-1) } },
      ...buildDepthLayers(palette),
      ...buildLandLayers(palette, { source: PACK_SOURCE_ID, 'source-layer': PACK_LAYERS.land }),
      ...(glyphsUrl === null ? [] : labelLayers),
    ],
  };
}
