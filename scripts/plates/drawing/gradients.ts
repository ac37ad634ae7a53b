import type { Point } from './geometry';
import { createElement, createId, type Markup } from './svg';

type GradientStop = readonly [offset: number, color: string, opacity?: number];

type Gradient =
  | { start: Point; end: Point; stops: readonly GradientStop[] }
  | { center: Point; radius: number; stops: readonly GradientStop[] };

/** A CSS colour, or a linear or radial gradient in canvas coordinates. */
export type Color = string | Gradient;

function defineGradient(id: string, gradient: Gradient): Markup {
  const attributes = { id, gradientUnits: 'userSpaceOnUse' };
  const stops = gradient.stops.map(([offset, color, opacity]) =>
    createElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
  if ('center' in gradient) {
    const [cx, cy] = gradient.center;
    return createElement('radialGradient', { ...attributes, cx, cy, r: gradient.radius }, stops);
  }
  const [x1, y1] = gradient.start;
  const [x2, y2] = gradient.end;
  return createElement('linearGradient', { ...attributes, x1, y1, x2, y2 }, stops);
}

/** Returns the value for a fill or stroke attribute, and the definition that it refers to. */
export function resolveColor(color: Color): { value: string; definition: Markup } {
  if (typeof color === 'string') return { value: color, definition: '' };
  const id = createId();
  return { value: `url(#${id})`, definition: defineGradient(id, color) };
}
