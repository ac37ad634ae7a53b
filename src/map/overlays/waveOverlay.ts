import type { FillLayerSpecification } from '@maplibre/maplibre-react-native';
import { featureCollection } from '@turf/helpers';

import { WAVE_BAND } from '../../data/waveBand';
import type { SpotPin } from '../../lib/map/spotPin';
import { UNKNOWN_WAVE_COLOR, WAVE_COLOR_STOPS } from '../../theme/mapPalettes';
import { LAND_LAYER_ID } from '../buildMapStyle';
import { toVisibility, type Expression } from '../expressions';
import type { MapOverlay } from '../MapCanvasProps';

const WAVE_OVERLAY_ID = 'waves';

/** A class is a wave height in tenths of a metre, the precision that the app displays. */
const CLASSES_PER_METRE = 10;
const MAX_CLASS = CLASSES_PER_METRE * Math.max(...WAVE_COLOR_STOPS.map(({ heightM }) => heightM));

type HeightClass = number | 'unknown';

const HEIGHT_CLASSES: HeightClass[] = [
  'unknown',
  ...Array.from({ length: MAX_CLASS + 1 }, (_, index) => index),
];
const COLOR_STOPS = WAVE_COLOR_STOPS.flatMap(({ heightM, color }) => [heightM * CLASSES_PER_METRE, color]);

/** Filters name a cell by its index, which is shorter than its spot's id. Own spots have no cell. */
const CELL_INDEX_BY_SPOT_ID = new Map(
  WAVE_BAND.features.map(({ properties }, index) => [properties.spotId, index]),
);
const INDEXED_CELLS = featureCollection(
  WAVE_BAND.features.map((cell, index) => ({ ...cell, properties: { index } })),
);

function classifyHeight(heightM: number | null): HeightClass {
  return heightM === null ? 'unknown' : Math.min(Math.round(heightM * CLASSES_PER_METRE), MAX_CLASS);
}

function buildClassColor(heightClass: HeightClass): string | Expression<'interpolate'> {
  return heightClass === 'unknown'
    ? UNKNOWN_WAVE_COLOR
    : ['interpolate', ['linear'], heightClass, ...COLOR_STOPS];
}

function buildClassLayer(
  heightClass: HeightClass,
  cellIndexes: number[],
  isVisible: boolean,
): FillLayerSpecification {
  return {
    id: `wave-band-${heightClass}`,
    type: 'fill',
    source: WAVE_OVERLAY_ID,
    filter: ['in', ['get', 'index'], ['literal', cellIndexes]],
    layout: { visibility: toVisibility(isVisible) },
    paint: {
      'fill-color': buildClassColor(heightClass),
      // Close up the band fills the view, so depths and zones must show through it.
      'fill-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0.85, 12, 0.45],
      // Antialiasing would draw a seam between neighbouring cells.
      'fill-antialias': false,
    },
  };
}

/**
 * One layer for each height class, so that an hour changes only filters. The native bridge sends a filter as it is,
 * but wraps every element of a paint expression in a type tag.
 */
export function buildWaveOverlay(pins: readonly SpotPin[], isVisible: boolean): MapOverlay {
  const cellIndexesByClass = new Map<HeightClass, number[]>(
    HEIGHT_CLASSES.map((heightClass) => [heightClass, []]),
  );
  for (const { spot, hour } of pins) {
    const cellIndex = CELL_INDEX_BY_SPOT_ID.get(spot.id);
    if (cellIndex !== undefined) cellIndexesByClass.get(classifyHeight(hour.waveHeightM))?.push(cellIndex);
  }
  return {
    id: WAVE_OVERLAY_ID,
    beforeLayerId: LAND_LAYER_ID,
    data: INDEXED_CELLS,
    layers: [...cellIndexesByClass].map(([heightClass, cellIndexes]) =>
      buildClassLayer(heightClass, cellIndexes, isVisible),
    ),
  };
}

export const HIDDEN_WAVE_OVERLAY = buildWaveOverlay([], false);
