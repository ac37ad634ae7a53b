import { parsePoints, type Point, type PointList } from '../../drawing/geometry';
import { CANVAS } from '../../drawing/svg';

export const SIDES = [-1, 1] as const;

/** -1 is above the midline on the canvas and 1 is below it. */
export type Side = (typeof SIDES)[number];

export const MIDLINE_Y = CANVAS.bottom / 2;

/** Converts distances from the midline to canvas coordinates. */
export function mapToSide(points: PointList, side: Side): Point[] {
  return parsePoints(points).map(([x, y]) => [x, MIDLINE_Y + side * y]);
}

/** Joins `halfOutline`, whose first and last points are on the midline, with its mirror image. */
export function mirrorOutline(halfOutline: PointList): Point[] {
  return [...mapToSide(halfOutline, -1), ...mapToSide(halfOutline, 1).slice(1, -1).reverse()];
}
