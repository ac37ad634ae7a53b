import { applyEffects, type Effects } from './filters';
import { createRange, getBounds, type Point, type PointList } from './geometry';
import { resolveColor, type Color } from './gradients';
import { sampleClosedSpline, sampleSpline } from './spline';
import { createElement, formatPath, type Markup } from './svg';

export interface Paint extends Effects {
  color: Color;
  opacity?: number;
}

export interface Stroke extends Paint {
  width: number;
  /** An SVG dash array, such as "4 6". */
  dashes?: string;
}

/** One radius for a circle, or both radii of an ellipse. */
export type Radius = number | readonly [radiusX: number, radiusY: number];

const ELLIPSE_POINT_COUNT = 49;

/** Fills all `polygons` as one path, so they share one filter pass. */
export function fillPolygons(polygons: readonly (readonly Point[])[], paint: Paint): Markup {
  if (polygons.length === 0) return '';
  const { value, definition } = resolveColor(paint.color);
  const path = createElement('path', {
    d: polygons.map((polygon) => `${formatPath(polygon)}Z`).join(''),
    fill: value,
    'fill-opacity': paint.opacity,
  });
  return definition + applyEffects(paint, [path], getBounds(polygons.flat()));
}

export function strokePolylines(polylines: readonly (readonly Point[])[], stroke: Stroke): Markup {
  if (polylines.length === 0) return '';
  const { value, definition } = resolveColor(stroke.color);
  const path = createElement('path', {
    d: polylines.map(formatPath).join(''),
    fill: 'none',
    stroke: value,
    'stroke-width': stroke.width,
    'stroke-opacity': stroke.opacity,
    'stroke-dasharray': stroke.dashes,
  });
  return definition + applyEffects(stroke, [path], getBounds(polylines.flat(), stroke.width / 2));
}

export function buildEllipse([x, y]: Point, radius: Radius): Point[] {
  const [radiusX, radiusY] = typeof radius === 'number' ? [radius, radius] : radius;
  return createRange(ELLIPSE_POINT_COUNT, 0, 2 * Math.PI).map((angleRad) => [
    x + Math.cos(angleRad) * radiusX,
    y + Math.sin(angleRad) * radiusY,
  ]);
}

export function drawEllipse(center: Point, radius: Radius, paint: Paint): Markup {
  return fillPolygons([buildEllipse(center, radius)], paint);
}

/** Fills the closed spline through `outline`. */
export function drawShape(outline: PointList, paint: Paint): Markup {
  return fillPolygons([sampleClosedSpline(outline)], paint);
}

/** Strokes the open spline through `path` at a constant width. */
export function drawLine(path: PointList, stroke: Stroke): Markup {
  return strokePolylines([sampleSpline(path)], stroke);
}
