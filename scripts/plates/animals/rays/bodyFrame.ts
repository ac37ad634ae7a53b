import {
  buildSymmetricOutline,
  mirrorPoints,
  parsePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { buildRibbon } from '../../drawing/ribbon';
import { fillPolygons } from '../../drawing/shapes';
import { createSampler, getOffsetPoint, getSplineLength, sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { PairedShape, Patch } from './rayDefinition';

/** Converts body coordinates to canvas coordinates. */
export interface BodyFrame {
  projectPoints: (points: PointList) => Point[];
  /** Returns `points` and their mirror image. */
  projectPair: (points: PointList) => Point[][];
  projectShape: (shape: PairedShape) => Point[][];
  /** Joins `halfOutline`, which starts and ends on the midline, to its mirror image. */
  projectSymmetric: (halfOutline: PointList) => Point[];
}

export function createBodyFrame(axis: PointList): BodyFrame {
  const curve = createSampler(axis);
  const length = getSplineLength(axis);
  const projectPoints = (points: PointList): Point[] =>
    parsePoints(points).map(([distance, offset]) => getOffsetPoint(curve, distance / length, offset));
  const projectPair = (points: PointList): Point[][] => [points, mirrorPoints(points)].map(projectPoints);
  return {
    projectPoints,
    projectPair,
    projectShape: (shape) =>
      projectPair(
        'outline' in shape ? sampleClosedSpline(shape.outline) : buildRibbon(shape.path, shape.width),
      ),
    projectSymmetric: (halfOutline) => projectPoints(sampleClosedSpline(buildSymmetricOutline(halfOutline))),
  };
}

export function drawPatches(patches: readonly Patch[], frame: BodyFrame): Markup {
  return patches
    .map((patch) => {
      const [polygon, mirrorImage] = frame.projectShape(patch);
      // With opposite windings, the two would cancel where they overlap.
      return fillPolygons([polygon, mirrorImage.reverse()], patch);
    })
    .join('');
}
