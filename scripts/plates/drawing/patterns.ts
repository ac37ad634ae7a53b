import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { closePolygon, createRange, getBounds, getDistance, getPolarPoint, type Point } from './geometry';
import type { Random } from './random';
import { sampleClosedSpline } from './spline';

const ATTEMPTS_PER_POINT = 30;
const MAX_CELL_COUNT = 1500;

/** Returns up to `count` random points inside `polygon`, at least `spacing` apart. */
export function scatterPoints(
  polygon: readonly Point[],
  count: number,
  spacing: number,
  random: Random,
): Point[] {
  const { left, top, right, bottom } = getBounds(polygon);
  const coordinates = [closePolygon(polygon).map((point) => [...point])];
  const points: Point[] = [];
  for (let attempt = 0; attempt < count * ATTEMPTS_PER_POINT && points.length < count; attempt += 1) {
    const candidate: Point = [random(left, right), random(top, bottom)];
    const isSpaced = points.every((point) => getDistance(point, candidate) >= spacing);
    if (isSpaced && booleanPointInPolygon([...candidate], { type: 'Polygon', coordinates }))
      points.push(candidate);
  }
  return points;
}

/** Returns a rounded polygon whose radius varies by the fraction `irregularity`. */
export function buildSpot(center: Point, radius: number, irregularity: number, random: Random): Point[] {
  return sampleClosedSpline(
    createRange(8, 0, 315).map((angleDeg) =>
      getPolarPoint(center, radius * random(1 - irregularity, 1 + irregularity), angleDeg),
    ),
  );
}

function buildCell(center: Point, centers: readonly Point[], cellSize: number, gap: number): Point[] {
  const neighbors = centers.filter(
    (other) => other !== center && getDistance(other, center) < cellSize * 2.5,
  );
  return createRange(24, 0, 345).map((angleDeg) => {
    const [directionX, directionY] = getPolarPoint([0, 0], 1, angleDeg);
    const edgeDistances = neighbors.map((neighbor) => {
      const distance = getDistance(center, neighbor);
      const cosine =
        ((neighbor[0] - center[0]) * directionX + (neighbor[1] - center[1]) * directionY) / distance;
      return cosine > 0 ? (distance - gap) / 2 / cosine : Infinity;
    });
    return getPolarPoint(center, Math.min(cellSize * 0.85, ...edgeDistances), angleDeg);
  });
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
  return centers.map((center) => buildCell(center, centers, cellSize, gap));
}

export function buildRandomWalk(start: Point, length: number, random: Random): Point[] {
  const stepCount = 4;
  const points = [start];
  let angleDeg = random(0, 360);
  for (let index = 0; index < stepCount; index += 1) {
    points.push(getPolarPoint(points[index], length / stepCount, angleDeg));
    angleDeg += random(-70, 70);
  }
  return points;
}
