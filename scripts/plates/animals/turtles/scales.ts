import { points, voronoi } from '@turf/turf';

import {
  getBounds,
  getDistance,
  interpolatePoint,
  translatePoints,
  type Point,
} from '../../drawing/geometry';
import { fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import type { TurtleColors } from './turtleDefinition';

type Polygon = readonly Point[];

const TILING_PADDING = 30;

function cutCorners(polygon: Polygon, fraction: number): Point[] {
  return polygon.flatMap((corner, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return [interpolatePoint(corner, next, fraction), interpolatePoint(corner, next, 1 - fraction)];
  });
}

/** Rounds `cell` and moves its edge `inset` towards its centre. */
export function buildScale(cell: Polygon, inset: number): Point[] {
  const { left, top, right, bottom } = getBounds(cell);
  const center: Point = [(left + right) / 2, (top + bottom) / 2];
  return cutCorners(cutCorners(cell, 0.13), 0.25).map((point) =>
    interpolatePoint(point, center, Math.min(1, inset / getDistance(point, center))),
  );
}

/** Returns the Voronoi cell of each centre, so the spacing of `centers` sets the local scale size. */
export function buildTiling(centers: readonly Point[]): Point[][] {
  const { left, top, right, bottom } = getBounds(centers, TILING_PADDING);
  const { features } = voronoi(points(centers.map((center) => [...center])), {
    bbox: [left, top, right, bottom],
  });
  return features.map(({ geometry }) => geometry.coordinates[0].slice(1).map(([x, y]): Point => [x, y]));
}

export function drawTurtleScales(cells: readonly Polygon[], colors: TurtleColors): Markup {
  const scales = cells.map((cell) => buildScale(cell, 1.3));
  const centers = cells.map((cell) => buildScale(cell, 5));
  return [
    fillPolygons(
      scales.map((scale) => translatePoints(scale, [0.5, 1])),
      { color: colors.shadow, opacity: 0.45 },
    ),
    fillPolygons(scales, { color: colors.scale }),
    fillPolygons(
      centers.map((center) => translatePoints(center, [0.8, 1.4])),
      { color: colors.scaleCenter, blur: 2.2 },
    ),
  ].join('');
}
