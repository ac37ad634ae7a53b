import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { PACK_LAYERS } from '../lib/map/packSchema';
import type { PlaceKind, PlaceRank } from '../lib/places/place';
import { CONTOUR_DEPTHS_M } from '../lib/seabed/shelfProfile';
import type { Language } from '../lib/text/localizedText';
import type { MapPalette } from '../theme/mapPalettes';
import { buildFontStack } from './expressions';

export const PACK_SOURCE_ID = 'pack';

interface PlaceLabelClass {
  kind: PlaceKind;
  rank: PlaceRank;
  minzoom: number;
  textSize: number;
}

/** From the lowest priority to the highest. */
const PLACE_LABEL_CLASSES: readonly PlaceLabelClass[] = [
  { kind: 'town', rank: 4, minzoom: 10, textSize: 11 },
  { kind: 'cape', rank: 3, minzoom: 9.5, textSize: 11 },
  { kind: 'town', rank: 3, minzoom: 9, textSize: 12 },
  { kind: 'bay', rank: 2, minzoom: 7.5, textSize: 12 },
  { kind: 'cape', rank: 2, minzoom: 8, textSize: 11 },
  { kind: 'town', rank: 2, minzoom: 7.5, textSize: 13 },
  { kind: 'town', rank: 1, minzoom: 0, textSize: 13 },
];

export function buildDepthLayers(palette: MapPalette): LayerSpecification[] {
  const bandLayers = CONTOUR_DEPTHS_M.map((depthM, index): LayerSpecification => ({
    id: `depth-band-${depthM}`,
    type: 'fill',
    source: PACK_SOURCE_ID,
    'source-layer': PACK_LAYERS.depthAreas,
    filter: ['==', ['get', 'depthM'], depthM],
    paint: { 'fill-color': palette.depthBands[index], 'fill-antialias': false },
  }));
  return [
    ...bandLayers.reverse(),
    {
      id: 'depth-contours',
      type: 'line',
      source: PACK_SOURCE_ID,
      'source-layer': PACK_LAYERS.depthContours,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.contour,
        'line-width': 0.7 * palette.lineWidthFactor,
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 7.5, 0, 11, 0.7],
      },
    },
  ];
}

export function buildDepthLabelLayers(
  palette: MapPalette,
  formatDepth: (depthM: number) => string,
): SymbolLayerSpecification[] {
  return CONTOUR_DEPTHS_M.map((depthM) => ({
    id: `depth-label-${depthM}`,
    type: 'symbol',
    source: PACK_SOURCE_ID,
    'source-layer': PACK_LAYERS.depthContours,
    // Shallow contours lie too close together to tell their labels apart from further out.
    minzoom: depthM >= 50 ? 9.5 : 11,
    filter: ['==', ['get', 'depthM'], depthM],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 170,
      'text-field': formatDepth(depthM),
      'text-font': buildFontStack('Inter-Medium'),
      'text-size': 10.5 * palette.textSizeFactor,
      'text-max-angle': 40,
      'text-padding': 3,
    },
    paint: {
      'text-color': palette.seaLabel,
      'text-halo-color': palette.seaLabelHalo,
      'text-halo-width': 1,
      'text-halo-blur': 0.5,
    },
  }));
}

export function buildPlaceLabelLayers(palette: MapPalette, language: Language): SymbolLayerSpecification[] {
  return PLACE_LABEL_CLASSES.map(({ kind, rank, minzoom, textSize }) => {
    const landColor = kind === 'town' && rank <= 2 ? palette.label : palette.minorLabel;
    return {
      id: `place-label-${kind}-${rank}`,
      type: 'symbol',
      source: PACK_SOURCE_ID,
      'source-layer': PACK_LAYERS.places,
      minzoom,
      filter: ['all', ['==', ['get', 'kind'], kind], ['==', ['get', 'rank'], rank]],
      layout: {
        'text-field': ['get', language],
        'text-font': buildFontStack(rank === 1 ? 'Inter-Bold' : 'Inter-Medium'),
        'text-size': textSize * palette.textSizeFactor,
        'text-letter-spacing': kind === 'town' ? 0 : 0.06,
        'text-max-width': 7,
        // A label that a pin covers moves up or down before it is dropped.
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': 1.5,
      },
      paint: {
        'text-color': kind === 'bay' ? palette.seaLabel : landColor,
        'text-halo-color': kind === 'bay' ? palette.seaLabelHalo : palette.labelHalo,
        'text-halo-width': kind === 'bay' ? 0.6 : 1.4,
      },
    };
  });
}
