import { maskLayers } from './compositing';
import { closePolygon, translatePoints, type Point } from './geometry';
import { drawMarkings, type Marking } from './markings';
import { createProfile } from './profile';
import { fillPolygons, strokePolylines } from './shapes';
import type { Markup } from './svg';

/** Colours from the upper edge down. Each starts at its depth, 0 to 1, and blends into the previous one. */
export type Countershading = readonly (readonly [startDepth: number, color: string])[];

const BLEND_PER_THICKNESS = 0.055;

/** Returns the vertical extent of `polygon` at 40% of its length, where most bodies are deepest. */
export function getThickness(polygon: readonly Point[]): number {
  const { bounds, getPoint } = createProfile(polygon);
  const x = bounds.left + (bounds.right - bounds.left) * 0.4;
  return getPoint(x, 1)[1] - getPoint(x, 0)[1];
}

export function drawCountershading(polygon: readonly Point[], colors: Countershading): Markup {
  const blur = getThickness(polygon) * BLEND_PER_THICKNESS;
  const bands = colors
    .slice(1)
    .map(([startDepth, color]): Marking => ({ kind: 'band', depthRange: [startDepth, 1.8], color, blur }));
  return fillPolygons([polygon], { color: colors[0][1] }) + drawMarkings(polygon, bands);
}

/** Darkens the rim of `polygon` over about `width`, most on the lower side. The caller clips it. */
export function drawEdgeShadow(
  polygon: readonly Point[],
  width: number,
  color: string,
  opacity: number,
): Markup {
  const rim = translatePoints(closePolygon(polygon), [-width * 0.08, -width * 0.25]);
  return strokePolylines([rim], { color, opacity, width: width * 1.2, blur: width * 0.45 });
}

/** Lightens the upper interior of `polygon`, `inset` away from its rim. The caller clips it. */
export function drawHighlight(
  polygon: readonly Point[],
  inset: number,
  color: string,
  opacity: number,
): Markup {
  const rim = closePolygon(polygon);
  const rims = [0, 1, 2].map((step) => translatePoints(rim, [-inset * 0.2 * step, -inset * 0.8 * step]));
  const mask = strokePolylines(rims, { color: '#000', width: inset * 1.4, blur: inset * 0.45 });
  return maskLayers(mask, [fillPolygons([polygon], { color, opacity })]);
}
