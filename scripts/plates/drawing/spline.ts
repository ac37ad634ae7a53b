import {
  createRange,
  getDistance,
  interpolatePoint,
  parsePoints,
  type Point,
  type PointList,
} from './geometry';

/** Maps a fraction of a curve, 0 to 1, to a point. */
export type Sampler = (fraction: number) => Point;

const SAMPLES_PER_SEGMENT = 14;
const TANGENT_STEP = 0.01;

/** The handle length follows the segment length, so unevenly spaced points do not overshoot. */
function getHandle(previous: Point, current: Point, next: Point): Point {
  const scale = getDistance(current, next) / (3 * (getDistance(previous, next) || 1));
  return [current[0] + (next[0] - previous[0]) * scale, current[1] + (next[1] - previous[1]) * scale];
}

function evaluateBezier(controlPoints: readonly Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0];
  const reduced = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, fraction));
  return evaluateBezier(reduced, fraction);
}

function sampleSegment(previous: Point, start: Point, end: Point, next: Point): Point[] {
  if (getDistance(start, end) === 0) return [];
  const controlPoints = [start, getHandle(previous, start, end), getHandle(next, end, start), end];
  return createRange(SAMPLES_PER_SEGMENT + 1)
    .slice(1)
    .map((fraction) => evaluateBezier(controlPoints, fraction));
}

/** Samples a Catmull-Rom spline through `pointList`. A repeated point makes a corner. */
export function sampleSpline(pointList: PointList): Point[] {
  const points = parsePoints(pointList);
  const segments = points
    .slice(1)
    .flatMap((end, index) =>
      sampleSegment(points[Math.max(0, index - 1)], points[index], end, points[index + 2] ?? end),
    );
  return [points[0], ...segments];
}

export function sampleClosedSpline(pointList: PointList): Point[] {
  const points = parsePoints(pointList);
  const getPoint = (index: number): Point => points[(index + points.length) % points.length];
  return points.flatMap((start, index) =>
    sampleSegment(getPoint(index - 1), start, getPoint(index + 1), getPoint(index + 2)),
  );
}

export function getSplineLength(pointList: PointList): number {
  const points = sampleSpline(pointList);
  return points.slice(1).reduce((sum, point, index) => sum + getDistance(points[index], point), 0);
}

/** Parameterises the spline through `pointList` by arc length. */
export function createSampler(pointList: PointList): Sampler {
  const points = sampleSpline(pointList);
  const lengths = [0];
  points.slice(1).forEach((point, index) => lengths.push(lengths[index] + getDistance(points[index], point)));
  return (fraction) => {
    const length = Math.min(1, Math.max(0, fraction)) * lengths[lengths.length - 1];
    const index = Math.max(
      1,
      lengths.findIndex((candidate) => candidate >= length),
    );
    const segmentFraction = (length - lengths[index - 1]) / (lengths[index] - lengths[index - 1]);
    return interpolatePoint(points[index - 1], points[index], segmentFraction);
  };
}

/** `bend` is a fraction of the chord. A positive value bows a left-to-right arc upwards. */
export function createArc(start: Point, end: Point, bend: number): Sampler {
  const [middleX, middleY] = interpolatePoint(start, end, 0.5);
  const control: Point = [middleX + (end[1] - start[1]) * bend, middleY - (end[0] - start[0]) * bend];
  return (fraction) => evaluateBezier([start, control, end], fraction);
}

/** Returns the point at `distance` along the normal. A positive distance is above a left-to-right curve. */
export function getOffsetPoint(curve: Sampler, fraction: number, distance: number): Point {
  const [x, y] = curve(fraction);
  const before = curve(fraction - TANGENT_STEP);
  const after = curve(fraction + TANGENT_STEP);
  const scale = distance / (getDistance(before, after) || 1);
  return [x + (after[1] - before[1]) * scale, y - (after[0] - before[0]) * scale];
}

export function offsetCurve(curve: Sampler, getOffset: (fraction: number) => number): Sampler {
  return (fraction) => getOffsetPoint(curve, fraction, getOffset(fraction));
}

export function sampleCurve(curve: Sampler, count: number, start = 0, end = 1): Point[] {
  return createRange(count, start, end).map((fraction) => curve(fraction));
}
