import { interpolateValues, type Point, type PointList } from './geometry';
import { fillPolygons, type Paint } from './shapes';
import { createSampler, offsetCurve, sampleCurve, type Sampler } from './spline';
import type { Markup } from './svg';

/** A maximum width that tapers to both ends, widths evenly spaced along the path, or a width function. */
export type RibbonWidth = number | readonly number[] | ((fraction: number) => number);

export interface RibbonPaint extends Paint {
  width: RibbonWidth;
}

const EDGE_POINT_COUNT = 81;
const TAPER_EXPONENT = 0.6;

function getWidth(width: RibbonWidth, fraction: number): number {
  if (typeof width === 'function') return width(fraction);
  if (typeof width === 'number') return width * Math.abs(Math.sin(Math.PI * fraction)) ** TAPER_EXPONENT;
  return interpolateValues(width, fraction);
}

/** Returns the polygon of a variable-width line, between the fractions `start` and `end` of `path`. */
export function buildRibbon(path: PointList | Sampler, width: RibbonWidth, start = 0, end = 1): Point[] {
  const curve = typeof path === 'function' ? path : createSampler(path);
  const leftEdge = offsetCurve(curve, (fraction) => getWidth(width, fraction) / 2);
  const rightEdge = offsetCurve(curve, (fraction) => -getWidth(width, fraction) / 2);
  return [
    ...sampleCurve(leftEdge, EDGE_POINT_COUNT, start, end),
    ...sampleCurve(rightEdge, EDGE_POINT_COUNT, end, start),
  ];
}

export function drawRibbon(path: PointList | Sampler, paint: RibbonPaint): Markup {
  return fillPolygons([buildRibbon(path, paint.width)], paint);
}

export function drawRibbons(paths: readonly (PointList | Sampler)[], paint: RibbonPaint): Markup {
  return fillPolygons(
    paths.map((path) => buildRibbon(path, paint.width)),
    paint,
  );
}
