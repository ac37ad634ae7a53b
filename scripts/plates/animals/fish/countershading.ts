import type { Point } from '../../drawing/geometry';
import { drawMarkings, type Marking } from '../../drawing/markings';
import { getThickness } from '../../drawing/profile';
import { fillPolygons } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';

/** Colours from the upper edge down. Each starts at its depth, 0 to 1, and blends into the previous one. */
export type Countershading = readonly (readonly [startDepth: number, color: string])[];

const BLEND_PER_THICKNESS = 0.055;

export function drawCountershading(polygon: readonly Point[], colors: Countershading): Markup {
  const blur = getThickness(polygon) * BLEND_PER_THICKNESS;
  const bands = colors
    .slice(1)
    .map(([startDepth, color]): Marking => ({ kind: 'band', depthRange: [startDepth, 1.8], color, blur }));
  return fillPolygons([polygon], { color: colors[0][1] }) + drawMarkings(polygon, bands);
}
