import { clipLayers } from '../compositing';
import { drawGrain } from '../filters';
import { closePolygon, getBounds, translatePoints, type Point } from '../geometry';
import type { Color } from '../gradients';
import { drawMarkings, type Marking } from '../markings';
import { drawEdgeShadow, drawHighlight } from '../shading';
import { fillPolygons, strokePolylines } from '../shapes';
import type { Markup } from '../svg';

export interface SolidStyle {
  color: Color;
  shadowColor: string;
  /** Width of the shaded rim: about a fifth of the part's thickness for a round section. */
  relief: number;
  shadowOpacity?: number;
  highlightColor?: string;
  highlightOpacity?: number;
  /** Defaults to `shadowColor`. A mid-tone stays visible on both light and dark backgrounds. */
  outlineColor?: string;
  grainOpacity?: number;
  /** Drawn below the lighting. */
  markings?: readonly Marking[];
  /** Drawn above the lighting, at full strength. */
  overlays?: readonly Marking[];
}

/** Draws `polygon` as a lit, textured body part, such as a mantle, a flipper or a leg segment. */
export function drawSolid(polygon: readonly Point[], style: SolidStyle): Markup {
  const {
    color,
    shadowColor,
    relief,
    shadowOpacity = 0.5,
    highlightColor = '#fff',
    highlightOpacity = 0.2,
    outlineColor = shadowColor,
    grainOpacity = 0.2,
  } = style;
  return [
    fillPolygons([polygon], { color }),
    clipLayers(polygon, [
      drawMarkings(polygon, style.markings),
      drawGrain(getBounds(polygon), grainOpacity),
      drawHighlight(polygon, relief, highlightColor, highlightOpacity),
      drawEdgeShadow(polygon, relief, shadowColor, shadowOpacity),
      drawMarkings(polygon, style.overlays),
    ]),
    strokePolylines([closePolygon(polygon)], { color: outlineColor, width: 1.3, opacity: 0.8 }),
  ].join('');
}

/** Draws the shadow that `caster` throws on `receiver` from `distance` above it. */
export function drawCastShadow(
  caster: readonly Point[],
  receiver: readonly Point[],
  distance: number,
  opacity = 0.35,
): Markup {
  const shadow = translatePoints(caster, [distance * 0.4, distance]);
  return clipLayers(receiver, [fillPolygons([shadow], { color: '#0d0b0a', opacity, blur: distance * 0.6 })]);
}
