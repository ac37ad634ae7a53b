import { createRange, translatePoints, type Point } from './geometry';
import { scatterPoints } from './patterns';
import { createRandom } from './random';
import { strokePolylines, type Paint } from './shapes';
import type { Markup } from './svg';

export interface SpeckleStyle extends Paint {
  count: number;
  radius: number;
}

export interface TubercleStyle extends SpeckleStyle {
  color: string;
  shadowColor: string;
  tipColor: string;
}

const SIZE_FACTORS = createRange(4, 0.55, 1.15);

export function drawDots(centers: readonly Point[], radius: number, paint: Paint): Markup {
  return strokePolylines(
    centers.map((center) => [center, center]),
    { ...paint, width: radius * 2 },
  );
}

/** Scatters points in `region` and calls `drawGroup` once for each size class. */
function drawScattered(
  region: readonly Point[],
  { count, radius }: SpeckleStyle,
  drawGroup: (centers: Point[], radius: number) => Markup,
): Markup {
  const centers = scatterPoints(region, count, radius * 2, createRandom([region[0], count, radius]));
  return SIZE_FACTORS.map((factor, sizeIndex) =>
    drawGroup(
      centers.filter((_, index) => index % SIZE_FACTORS.length === sizeIndex),
      radius * factor,
    ),
  ).join('');
}

/** Draws flat pigment dots, such as chromatophores. */
export function drawSpeckles(region: readonly Point[], style: SpeckleStyle): Markup {
  return drawScattered(region, style, (centers, radius) => drawDots(centers, radius, style));
}

/** Draws raised granules, each with a cast shadow and a lit tip. */
export function drawTubercles(region: readonly Point[], style: TubercleStyle): Markup {
  const { color, shadowColor, tipColor, opacity = 1 } = style;
  return drawScattered(region, style, (centers, radius) => {
    const shiftCenters = (distance: number): Point[] =>
      translatePoints(centers, [distance * radius * 0.6, distance * radius]);
    return [
      drawDots(shiftCenters(0.3), radius * 1.35, { color: shadowColor, opacity: opacity * 0.22 }),
      drawDots(shiftCenters(0.3), radius * 1.02, { color: shadowColor, opacity: opacity * 0.5 }),
      drawDots(centers, radius * 0.92, { color, opacity }),
      drawDots(shiftCenters(-0.2), radius * 0.62, { color: tipColor, opacity: opacity * 0.35 }),
      drawDots(shiftCenters(-0.32), radius * 0.3, { color: tipColor, opacity: opacity * 0.8 }),
    ].join('');
  });
}
