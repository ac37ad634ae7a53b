import { points, voronoi } from '@turf/turf';

import { getBounds, getDistance, interpolatePoint, type Point } from './geometry';
import { scatterPoints } from './patterns';
import type { Random } from './random';

const TILING_PADDING = 30;
const MAX_CELL_COUNT = 1500;
/** Limits the cells on the boundary of a region, which have no outer neighbour. */
const MAX_RADIUS_PER_CELL_SIZE = 0.85;

function movePointTowards(point: Point, target: Point, maxDistance: number): Point {
  return interpolatePoint(point, target, Math.min(1, maxDistance / getDistance(point, target)));
}

function cutCorners(polygon: readonly Point[], fraction: number): Point[] {
  return polygon.flatMap((corner, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return [interpolatePoint(corner, next, fraction), interpolatePoint(corner, next, 1 - fraction)];
  });
}

/** Rounds `cell` and moves its edge `inset` towards its centre. */
export function insetCell(cell: readonly Point[], inset: number): Point[] {
  const { left, top, right, bottom } = getBounds(cell);
  const center: Point = [(left + right) / 2, (top + bottom) / 2];
  return cutCorners(cutCorners(cell, 0.13), 0.25).map((point) => movePointTowards(point, center, inset));
}

/** Returns the Voronoi cell of each centre, so the spacing of `centers` sets the local cell size. */
export function buildTiling(centers: readonly Point[]): Point[][] {
  const { left, top, right, bottom } = getBounds(centers, TILING_PADDING);
  const { features } = voronoi(points(centers.map((center) => [...center])), {
    bbox: [left, top, right, bottom],
  });
  return features.map(({ geometry }) => geometry.coordinates[0].slice(1).map(([x, y]): Point => [x, y]));
}

/** Tiles `polygon` with Voronoi cells that are separated by `gap`. */
export function buildCells(
  polygon: readonly Point[],
  cellSize: number,
  gap: number,
  random: Random,
): Point[][] {
  const { left, top, right, bottom } = getBounds(polygon);
  const count = Math.min(MAX_CELL_COUNT, Math.ceil(((right - left) * (bottom - top)) / cellSize ** 2));
  const centers = scatterPoints(polygon, count, cellSize, random);
  return buildTiling(centers).map((cell, index) =>
    insetCell(cell, gap / 2).map((point) =>
      movePointTowards(centers[index], point, cellSize * MAX_RADIUS_PER_CELL_SIZE),
    ),
  );
}
