import {
  createRange,
  getAngleDeg,
  getPolarPoint,
  interpolateValues,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { createSampler, offsetCurve, sampleCurve } from '../../drawing/spline';
import { createTube } from '../../drawing/tube';
import type { FinDefinition } from './finDefinition';

/** Fractions of the axis, from its head end (0) to its tail end (1). */
type AxisRange = readonly [start: number, end: number];

interface AxialFinShape {
  side: 'dorsal' | 'ventral';
  range: AxisRange;
  /** Ray lengths, evenly spaced along `range`. */
  lengths: readonly number[];
  /** Ray angles from the body edge (90 is erect), evenly spaced along `range`. */
  anglesDeg: readonly number[];
  rayCount: number;
}

/**
 * Coordinates for a body that doubles back, where one x has several depths and a `Profile` is ambiguous.
 * Depth is 0 on the dorsal edge and 1 on the ventral edge.
 */
interface BodyAxis {
  buildContour: (depth: number, range?: AxisRange) => Point[];
  buildBand: (startDepth: number, endDepth: number, range?: AxisRange) => Point[];
  buildFin: (shape: AxialFinShape) => FinDefinition;
}

const CONTOUR_POINT_COUNT = 48;
const FIN_BASE_INSET = 4;

/** `thicknesses` are the dorsal-to-ventral distances, evenly spaced along `path`. */
export function createBodyAxis(path: PointList, thicknesses: readonly number[]): BodyAxis {
  const tube = createTube(path, thicknesses);
  const buildContour: BodyAxis['buildContour'] = (depth, range = [0, 1]) =>
    createRange(CONTOUR_POINT_COUNT, ...range).map((fraction) => tube.getPoint(fraction, 1 - 2 * depth));
  return {
    buildContour,
    buildBand: (startDepth, endDepth, range) => [
      ...buildContour(startDepth, range),
      ...buildContour(endDepth, range).reverse(),
    ],
    buildFin: ({ side, range, lengths, anglesDeg, rayCount }) => {
      const [depth, direction] = side === 'dorsal' ? [0, 1] : [1, -1];
      const edge = createSampler(buildContour(depth, range));
      const base = offsetCurve(edge, () => -direction * FIN_BASE_INSET);
      const tips = createRange(rayCount).map((fraction) => {
        const headingDeg = getAngleDeg(edge(fraction - 0.01), edge(fraction + 0.01));
        return getPolarPoint(
          edge(fraction),
          interpolateValues(lengths, fraction),
          headingDeg - direction * interpolateValues(anglesDeg, fraction),
        );
      });
      return { rayCount, bend: [0, 0], base: sampleCurve(base, CONTOUR_POINT_COUNT), tips };
    },
  };
}
