import { clipLayers } from '../../drawing/compositing';
import { getDistance, interpolatePoint } from '../../drawing/geometry';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import type { Marking } from '../../drawing/markings';
import { createRandom } from '../../drawing/random';
import { strokePolylines } from '../../drawing/shapes';
import { createSampler, sampleClosedSpline, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { drawSealFace, drawWhiskers } from './face';
import type { SealDefinition, SealFlipper } from './sealDefinition';

const HAIR_COUNT = 6000;
const COAT_GLOSS = 0.11;

/** Short hairs that follow the contours of the body. */
function createFur(color: string, opacity: number): Marking {
  return {
    kind: 'custom',
    draw: ({ bounds, getPoint }) => {
      const random = createRandom(color);
      const hairs = Array.from({ length: HAIR_COUNT }, () => {
        const [x, depth] = [random(bounds.left, bounds.right), random(0, 1)];
        const [root, target] = [getPoint(x, depth), getPoint(x + 20, depth + random(-0.012, 0.025))];
        return [root, interpolatePoint(root, target, random(4, 10) / getDistance(root, target))];
      });
      return strokePolylines(hairs, { color, opacity, width: 0.8 });
    },
  };
}

function drawFlipper(
  { outline, digits, hasClaws, fadeRegion }: SealFlipper,
  { colors }: SealDefinition,
): Markup {
  const claws = hasClaws ? digits.map((digit) => sampleCurve(createSampler(digit), 3, 0.84, 0.97)) : [];
  return drawReliefPart(sampleClosedSpline(outline), {
    color: colors.flipper,
    outlineColor: colors.outline,
    heightScale: 0.55,
    grainOpacity: 0.35,
    forms: [createRidges(digits, [0, 6, 11, 10], 0.7, 2.5)],
    markings: [
      { kind: 'mottling', color: colors.shadow, opacity: 0.25, wavelength: 26, threshold: 0.52, contrast: 4 },
    ],
    overlays: [
      { kind: 'ribbons', paths: claws, width: [3, 4.5, 0.5], color: colors.shadow },
      { kind: 'ribbons', paths: claws, width: 1.4, color: colors.highlight, opacity: 0.4 },
    ],
    fadeRegion,
  });
}

export function createSealPlate(seal: SealDefinition): Plate {
  const { colors } = seal;
  return {
    draw: () => {
      const body = sampleClosedSpline(seal.outline);
      return [
        ...seal.farFlippers.map((flipper) => drawFlipper(flipper, seal)),
        drawReliefPart(body, {
          color: colors.coat,
          outlineColor: colors.outline,
          heightScale: 0.95,
          gloss: COAT_GLOSS,
          forms: seal.forms,
          markings: [...seal.markings, createFur(colors.shadow, 0.11), createFur(colors.highlight, 0.11)],
        }),
        ...seal.nearFlippers.map((flipper) => drawFlipper(flipper, seal)),
        clipLayers(body, [drawSealFace(seal)]),
        drawWhiskers(seal),
      ];
    },
  };
}
