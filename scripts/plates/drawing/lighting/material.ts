import { clipLayersToUnion } from '../compositing';
import { drawGrain } from '../filters';
import { closePolygon, getBounds, type Point } from '../geometry';
import type { Color } from '../gradients';
import { fillPolygons, strokePolylines } from '../shapes';
import type { Markup } from '../svg';
import { drawReliefShading } from './reliefShading';

export interface Material {
  color: Color;
  shadowColor: string;
  /** Strength of the specular highlight, 0 to 0.2. */
  gloss: number;
  grainOpacity?: number;
  /** The section of the part: 0 is flat and 1, the default, is round. */
  heightScale?: number;
}

const RIM_BLUR = 1.5;

/**
 * Draws the union of `polygons` as one surface, so that arms and spines join a body without a seam.
 * `details` are clipped to the surface and lit with it.
 */
export function drawMaterialPart(
  polygons: readonly (readonly Point[])[],
  material: Material,
  details: readonly Markup[],
): Markup {
  const { color, shadowColor, gloss, grainOpacity = 0, heightScale = 1 } = material;
  const points = polygons.flat();
  return (
    strokePolylines(polygons.map(closePolygon), { color: shadowColor, width: 1.8, opacity: 0.85 }) +
    clipLayersToUnion(polygons, [
      ...polygons.map((polygon) => fillPolygons([polygon], { color })),
      ...details,
      drawReliefShading(points, [{ polygons, heightScale, blur: RIM_BLUR }], {
        gloss,
        shadowColor,
        fillLightStrength: 0,
      }),
      drawGrain(getBounds(points), grainOpacity),
    ])
  );
}
