import { featureCollection, multiLineString, multiPolygon, polygonSmooth, simplify } from '@turf/turf';
import { contours } from 'd3-contour';
import type { Feature, FeatureCollection, MultiLineString, MultiPolygon, Position } from 'geojson';

import { CONTOUR_DEPTHS_M } from '../../src/lib/seabed/shelfProfile';
import { getGridPosition, type DepthGrid } from './depthGrid';

/** Shorter rings surround one or two cells and are noise. */
const MIN_RING_VERTEX_COUNT = 8;
const SMOOTHING_ITERATION_COUNT = 2;
/** About one metre. */
const SIMPLIFY_TOLERANCE_DEG = 0.00001;

interface DepthProperties {
  depthM: number;
}

interface DepthFeatures {
  areas: FeatureCollection<MultiPolygon, DepthProperties>;
  contourLines: FeatureCollection<MultiLineString, DepthProperties>;
}

function isSignificantRing(ring: Position[]): boolean {
  return ring.length >= MIN_RING_VERTEX_COUNT;
}

function traceShallowerArea(grid: DepthGrid, depthM: number): Feature<MultiPolygon, DepthProperties> {
  const coordinates = contours()
    .size([grid.columnCount, grid.rowCount])
    .contour(grid.elevationsM, -depthM)
    .coordinates.filter(([outerRing]) => isSignificantRing(outerRing))
    .map((rings) =>
      rings.filter(isSignificantRing).map((ring) => ring.map(([x, y]) => getGridPosition(grid, x, y))),
    );
  const [smoothArea] = polygonSmooth(multiPolygon(coordinates), {
    iterations: SMOOTHING_ITERATION_COUNT,
  }).features;
  const geometry = simplify(smoothArea.geometry as MultiPolygon, {
    tolerance: SIMPLIFY_TOLERANCE_DEG,
    highQuality: true,
  });
  return multiPolygon(geometry.coordinates, { depthM });
}

/** The areas run from deepest to shallowest, so drawing them in order leaves one band per depth visible. */
export function buildDepthFeatures(grid: DepthGrid): DepthFeatures {
  const areas = CONTOUR_DEPTHS_M.map((depthM) => traceShallowerArea(grid, depthM)).reverse();
  const contourLines = areas.map(({ geometry, properties }) =>
    multiLineString(geometry.coordinates.flat(), properties),
  );
  return { areas: featureCollection(areas), contourLines: featureCollection(contourLines) };
}
