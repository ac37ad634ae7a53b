import { bbox } from '@turf/turf';
import type { FeatureCollection, Polygon } from 'geojson';

import { METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../../src/lib/geo/distance';
import {
  getDepthAtDistanceM,
  interpolateShelfProfile,
  type MeasuredShelfProfile,
} from '../../src/lib/seabed/shelfProfile';
import { getGridPosition, type DepthGrid, type GridLayout } from './depthGrid';
import { computeShoreDistancesM } from './shoreDistances';

/** About 100 m, the distance to the 10 m contour on the steepest profile. */
const CELL_SIZE_DEG = 0.001;
/** Cells this far beyond the widest shelf are not interpolated. It exceeds the largest blur radius. */
const OPEN_SEA_MARGIN_M = 2000;
const OPEN_SEA_ELEVATION_M = -1000;
/** The blur radius grows by one cell with each such distance from the shore. */
const DISTANCE_PER_BLUR_CELL_M = 450;
const MAX_BLUR_RADIUS = 12;

function createGridLayout(coastline: FeatureCollection<Polygon>, marginM: number): GridLayout {
  const [west, south, east, north] = bbox(coastline);
  const latMarginDeg = marginM / METRES_PER_LATITUDE_DEGREE;
  const lonMarginDeg = latMarginDeg / Math.cos(north * RADIANS_PER_DEGREE);
  return {
    bounds: [west - lonMarginDeg, south - latMarginDeg, east + lonMarginDeg, north + latMarginDeg],
    columnCount: Math.ceil((east - west + 2 * lonMarginDeg) / CELL_SIZE_DEG),
    rowCount: Math.ceil((north - south + 2 * latMarginDeg) / CELL_SIZE_DEG),
  };
}

/** A box blur. It rounds the corner that a contour has where two headlands are equally near. */
function getBlurredDistanceM(distancesM: number[], { columnCount }: GridLayout, cellIndex: number): number {
  const radius = Math.min(Math.floor(distancesM[cellIndex] / DISTANCE_PER_BLUR_CELL_M), MAX_BLUR_RADIUS);
  let sumM = 0;
  for (let rowOffset = -radius; rowOffset <= radius; rowOffset++) {
    for (let columnOffset = -radius; columnOffset <= radius; columnOffset++) {
      sumM += distancesM[cellIndex + rowOffset * columnCount + columnOffset] ?? Infinity;
    }
    if (sumM === Infinity) break;
  }
  return sumM / (2 * radius + 1) ** 2;
}

/** Gives each sea cell the depth that the surrounding shelf profiles have at its distance from the shore. */
export function interpolateDepthGrid(
  coastline: FeatureCollection<Polygon>,
  profiles: readonly MeasuredShelfProfile[],
): DepthGrid {
  const maxDistanceM = OPEN_SEA_MARGIN_M + Math.max(...profiles.flatMap(({ distancesM }) => distancesM));
  const layout = createGridLayout(coastline, maxDistanceM);
  const shoreDistancesM = computeShoreDistancesM(coastline, layout, maxDistanceM);

  const elevationsM = shoreDistancesM.map((_, cellIndex) => {
    const distanceM = getBlurredDistanceM(shoreDistancesM, layout, cellIndex);
    if (distanceM === 0) return 0;
    if (distanceM === Infinity) return OPEN_SEA_ELEVATION_M;
    const column = cellIndex % layout.columnCount;
    const row = Math.floor(cellIndex / layout.columnCount);
    const [lon, lat] = getGridPosition(layout, column + 0.5, row + 0.5);
    return -getDepthAtDistanceM(interpolateShelfProfile(profiles, { lat, lon }), distanceM);
  });
  return { ...layout, elevationsM };
}
