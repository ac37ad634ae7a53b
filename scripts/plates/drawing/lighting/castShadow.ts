import { clipLayers } from '../compositing';
import { translatePoints, type Point } from '../geometry';
import { fillPolygons } from '../shapes';
import type { Markup } from '../svg';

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
