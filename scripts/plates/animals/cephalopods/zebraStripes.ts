import { applyEffects } from '../../drawing/filters';
import { createRange, type Point } from '../../drawing/geometry';
import type { Profile } from '../../drawing/profile';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import type { Markup } from '../../drawing/svg';

interface ZebraStripes {
  count: number;
  width: number;
  color: string;
  borderColor: string;
  /** Depth of the dorsal midline, where the stripes of the two flanks interlock. */
  midlineDepth: number;
}

const SWEEP = 62;

/** Draws wavy cross-stripes that curve around the mantle. */
export function drawZebraStripes({ bounds, getPoint }: Profile, stripes: ZebraStripes): Markup {
  const { count, width, midlineDepth } = stripes;
  const random = createRandom(count);
  const spacing = (bounds.right - bounds.left) / count;
  const buildStripe = (x: number, startDepth: number, endDepth: number, drift: number): Point[] =>
    createRange(8, startDepth, endDepth).map((depth, index) => {
      const sweep = SWEEP * (1 - Math.cos((depth - midlineDepth) * 2.6));
      return getPoint(x + sweep + (drift * index) / 7 + random(-5.5, 5.5), depth);
    });
  const paths = createRange(count, bounds.left - spacing, bounds.right - spacing).flatMap((x) => [
    buildStripe(x, -0.15, midlineDepth + random(0, 0.2), random(-4, 4)),
    buildStripe(x + spacing / 2, 1.12, midlineDepth - random(-0.04, 0.14), random(-0.4, 0.4) * spacing),
  ]);
  return applyEffects(
    { distortion: 'wavy', blur: 0.6 },
    [
      drawRibbons(paths, { color: stripes.borderColor, width: width * 2.6, opacity: 0.6 }),
      drawRibbons(paths, { color: stripes.color, width, opacity: 0.95, distortion: 'rough' }),
    ],
    bounds,
  );
}
