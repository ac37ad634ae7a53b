import { transformPoints, type Point, type PointList } from '../../drawing/geometry';
import { CANVAS } from '../../drawing/svg';

export const SIDES = [-1, 1] as const;

/** -1 is above the midline on the canvas and 1 is below it. */
export type Side = (typeof SIDES)[number];

export const MIDLINE_Y = CANVAS.bottom / 2;

/** Converts distances from the midline to canvas coordinates. */
export function mapToSide(points: PointList, side: Side): Point[] {
  return transformPoints(points, [0, MIDLINE_Y], 1, side);
}
