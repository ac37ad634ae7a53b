import { createRange, getDistance, interpolateValues, type Point, type PointList } from '../drawing/geometry';
import { buildEllipse } from '../drawing/shapes';
import { createSampler, offsetCurve, sampleSpline } from '../drawing/spline';

/** Surface coordinates of an arm, an antenna or a worm. */
export interface Tube {
  length: number;
  outline: Point[];
  getWidth: (fraction: number) => number;
  /** `offset` is 0 on the axis, 1 on the upper edge of a left-to-right tube and -1 on its lower edge. */
  getPoint: (fraction: number, offset: number) => Point;
}

const OUTLINE_STEP = 3;

/** `widths` are evenly spaced along `path`. */
export function createTube(path: PointList, widths: readonly number[]): Tube {
  const axis = createSampler(path);
  const points = sampleSpline(path);
  const length = points.slice(1).reduce((sum, point, index) => sum + getDistance(points[index], point), 0);
  const getWidth = (fraction: number): number => interpolateValues(widths, fraction);
  const getPoint = (fraction: number, offset: number): Point =>
    offsetCurve(axis, () => (offset * getWidth(fraction)) / 2)(fraction);
  const fractions = createRange(Math.ceil(length / OUTLINE_STEP));
  const outline = [
    ...fractions.map((fraction) => getPoint(fraction, 1)),
    ...fractions.map((fraction) => getPoint(1 - fraction, -1)),
  ];
  return { length, outline, getWidth, getPoint };
}

/** Returns a line across `tube` whose middle is shifted along the axis by `bow` times the width. */
export function buildCrossLine(tube: Tube, fraction: number, bow: number): Point[] {
  const shift = (bow * tube.getWidth(fraction)) / tube.length;
  return createRange(9, -1, 1).map((offset) => tube.getPoint(fraction + shift * (1 - offset ** 2), offset));
}

export function buildLengthLine(tube: Tube, offset: number, start = 0, end = 1): Point[] {
  return createRange(60, start, end).map((fraction) => tube.getPoint(fraction, offset));
}

/** Returns the direction of increasing offset, clockwise from the positive x axis. */
export function getNormalDeg(tube: Tube, fraction: number): number {
  const [axisX, axisY] = tube.getPoint(fraction, 0);
  const [edgeX, edgeY] = tube.getPoint(fraction, 1);
  return (Math.atan2(edgeY - axisY, edgeX - axisX) * 180) / Math.PI;
}

/** Returns the circles that round off both ends of `tube`. */
export function buildEndCaps(tube: Tube): Point[][] {
  return [0, 1].map((fraction) => buildEllipse(tube.getPoint(fraction, 0), tube.getWidth(fraction) / 2));
}
