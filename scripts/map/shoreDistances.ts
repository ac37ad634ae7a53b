import Flatbush from 'flatbush';
import type { FeatureCollection, Polygon, Position } from 'geojson';

import type { Coordinates } from '../../src/lib/geo/coordinates';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../../src/lib/geo/distance';
import { getGridPosition, type GridLayout } from './depthGrid';

const SHORE_SAMPLE_SPACING_M = 40;

type Segment = [start: Position, end: Position];

function sampleSegment([[startLon, startLat], [endLon, endLat]]: Segment): Coordinates[] {
  const lengthM = getDistanceM({ lat: startLat, lon: startLon }, { lat: endLat, lon: endLon });
  const sampleCount = Math.ceil(lengthM / SHORE_SAMPLE_SPACING_M);
  return Array.from({ length: sampleCount }, (_, index) => ({
    lat: startLat + ((endLat - startLat) * index) / sampleCount,
    lon: startLon + ((endLon - startLon) * index) / sampleCount,
  }));
}

/** The longitudes at which the shore crosses the parallel `lat`. */
function findCrossingLongitudes(segments: Segment[], lat: number): number[] {
  return segments
    .filter(([start, end]) => start[1] > lat !== end[1] > lat)
    .map(([start, end]) => start[0] + ((lat - start[1]) * (end[0] - start[0])) / (end[1] - start[1]));
}

/** The distance from each cell to the shore: 0 on land, and `Infinity` beyond `maxDistanceM`. */
export function computeShoreDistancesM(
  coastline: FeatureCollection<Polygon>,
  layout: GridLayout,
  maxDistanceM: number,
): number[] {
  const [, south, , north] = layout.bounds;
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const segments = coastline.features
    .map(({ geometry }) => geometry.coordinates[0])
    .flatMap((ring) => ring.slice(1).map((end, index): Segment => [ring[index], end]));
  const shorePoints = segments.flatMap(sampleSegment);
  const shoreIndex = new Flatbush(shorePoints.length);
  shorePoints.forEach(({ lat, lon }) => shoreIndex.add(lon * lonScale, lat));
  shoreIndex.finish();

  function getShoreDistanceM({ lat, lon }: Coordinates): number {
    const [index] = shoreIndex.neighbors(lon * lonScale, lat, 1, maxDistanceM / METRES_PER_LATITUDE_DEGREE);
    return index === undefined ? Infinity : getDistanceM({ lat, lon }, shorePoints[index]);
  }

  const distancesM: number[] = [];
  for (let row = 0; row < layout.rowCount; row++) {
    const crossingLongitudes = findCrossingLongitudes(segments, getGridPosition(layout, 0, row + 0.5)[1]);
    for (let column = 0; column < layout.columnCount; column++) {
      const [lon, lat] = getGridPosition(layout, column + 0.5, row + 0.5);
      const isLand = crossingLongitudes.filter((crossingLon) => crossingLon < lon).length % 2 === 1;
      distancesM.push(isLand ? 0 : getShoreDistanceM({ lat, lon }));
    }
  }
  return distancesM;
}
