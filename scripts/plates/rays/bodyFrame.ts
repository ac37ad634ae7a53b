import { getDistance, parsePoints, type Point, type PointList } from '../drawing/geometry';
import { buildRibbon } from '../drawing/ribbon';
import { fillPolygons } from '../drawing/shapes';
import { createSampler, offsetCurve, sampleClosedSpline, sampleSpline } from '../drawing/spline';
import type { Markup } from '../drawing/svg';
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

function mirrorPoints(points: PointList): Point[] {
  return parsePoints(points).map(([distance, offset]) => [distance, -offset]);
}

export function createBodyFrame(axis: PointList): BodyFrame {
  const curve = createSampler(axis);
  const samples = sampleSpline(axis);
  const length = samples.slice(1).reduce((sum, point, index) => sum + getDistance(samples[index], point), 0);
  const projectPoints = (points: PointList): Point[] =>
    parsePoints(points).map(([distance, offset]) => offsetCurve(curve, () => offset)(distance / length));
  const projectPair = (points: PointList): Point[][] => [points, mirrorPoints(points)].map(projectPoints);
  return {
    projectPoints,
    projectPair,
    projectShape: (shape) =>
      projectPair(
        'outline' in shape ? sampleClosedSpline(shape.outline) : buildRibbon(shape.path, shape.width),
      ),
    projectSymmetric: (halfOutline) =>
      projectPoints(
        sampleClosedSpline([
          ...parsePoints(halfOutline),
          ...mirrorPoints(halfOutline).slice(1, -1).reverse(),
        ]),
      ),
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
