import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { closePolygon, createRange, getBounds, getDistance, getPolarPoint, type Point } from './geometry';
import type { Random } from './random';
import { sampleClosedSpline } from './spline';

const ATTEMPTS_PER_POINT = 30;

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
