import {
  area,
  bbox,
  bboxClip,
  buffer,
  circle,
  difference,
  featureCollection,
  flatten,
  multiPolygon,
  intersect,
  point,
  simplify,
  toMercator,
  toWgs84,
  truncate,
  voronoi,
} from '@turf/turf';
import type { BBox, Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';

import type { Spot } from '../../src/lib/spots/spot';

const BAND_WIDTH_KM = 10;
/** A spot's forecast is not shown further away than this. */
const MAX_SPOT_DISTANCE_KM = 18;
const CIRCLE_STEP_COUNT = 128;
/** About 100 m. Finer detail does not change an edge that lies kilometres offshore. */
const SHORE_TOLERANCE_DEG = 0.001;

/** Clipping first makes the exact intersection many times faster. */
function clipToBounds(band: Feature<Polygon | MultiPolygon>, bounds: BBox): Feature<MultiPolygon> {
  const polygons = flatten(band).features.map(
    (part) => (bboxClip(part, bounds).geometry as Polygon).coordinates,
  );
  return multiPolygon(polygons.filter((rings) => rings.length > 0));
}

/** Splits the coastal waters into one gapless cell per spot: the sea that is nearest to that spot. */
export function buildWaveBand(
  coastline: FeatureCollection<Polygon>,
  spots: readonly Spot[],
): FeatureCollection<Polygon | MultiPolygon> {
  const [mainIsland] = [...coastline.features].sort((first, second) => area(second) - area(first));
  const outerEdge = buffer(simplify(mainIsland, { tolerance: SHORE_TOLERANCE_DEG }), BAND_WIDTH_KM, {
    steps: CIRCLE_STEP_COUNT / 4,
  });
  const band = outerEdge && difference(featureCollection([outerEdge, ...coastline.features]));
  if (!band) throw new Error(`Coastline has no surrounding sea: polygonCount=${coastline.features.length}`);

  // Mercator keeps angles, so cell borders are true perpendicular bisectors between spots.
  const spotPoints = toMercator(featureCollection(spots.map(({ lat, lon }) => point([lon, lat]))));
  const voronoiCells = voronoi(spotPoints, { bbox: bbox(toMercator(band)) }).features;

  const cells = spots.flatMap(({ id, lat, lon }, index) => {
    const range = circle([lon, lat], MAX_SPOT_DISTANCE_KM, { steps: CIRCLE_STEP_COUNT });
    const cell =
      voronoiCells[index] &&
      intersect(
        featureCollection<Polygon | MultiPolygon>([
          toWgs84(voronoiCells[index]),
          range,
          clipToBounds(band, bbox(range)),
        ]),
        {
          properties: { spotId: id },
        },
      );
    return cell ? [truncate(cell, { precision: 5 })] : [];
  });
  return featureCollection(cells);
}
