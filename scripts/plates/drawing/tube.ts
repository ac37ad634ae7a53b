import { createRange, getAngleDeg, interpolateValues, type Point, type PointList } from './geometry';
import { buildEllipse } from './shapes';
import { createSampler, getOffsetPoint, getSplineLength } from './spline';

/** Surface coordinates of a long, round part, such as an arm, an antenna or a trunk. */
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
  const length = getSplineLength(path);
  const getWidth = (fraction: number): number => interpolateValues(widths, fraction);
  const getPoint = (fraction: number, offset: number): Point =>
    getOffsetPoint(axis, fraction, (offset * getWidth(fraction)) / 2);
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

export function buildAxialLine(tube: Tube, offset: number, start = 0, end = 1): Point[] {
  return createRange(60, start, end).map((fraction) => tube.getPoint(fraction, offset));
}

/** Returns the direction of increasing offset, clockwise from the positive x axis. */
export function getNormalDeg(tube: Tube, fraction: number): number {
  return getAngleDeg(tube.getPoint(fraction, 0), tube.getPoint(fraction, 1));
}

/** Returns the circles that round off both ends of `tube`. */
export function buildEndCaps(tube: Tube): Point[][] {
  return [0, 1].map((fraction) => buildEllipse(tube.getPoint(fraction, 0), tube.getWidth(fraction) / 2));
}
