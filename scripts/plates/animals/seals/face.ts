import { createRange, interpolatePoint, translatePoints } from '../../drawing/geometry';
import { drawLiddedEye } from '../../drawing/liddedEye';
import { createRandom } from '../../drawing/random';
import { buildRibbon, drawRibbons } from '../../drawing/ribbon';
import { buildEllipse, drawEllipse, drawShape, fillPolygons } from '../../drawing/shapes';
import { createArc, createSampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { SealDefinition } from './sealDefinition';

export function drawWhiskers({ face, colors }: SealDefinition): Markup {
  const random = createRandom(face.whiskerRows);
  const curves = face.whiskerRows.flatMap(({ roots, tips, count, bend }) => {
    const [getRoot, getTip] = [roots, tips].map(createSampler);
    return createRange(count).map((fraction) => {
      const root = getRoot(fraction);
      return createArc(
        root,
        interpolatePoint(root, getTip(fraction), random(0.8, 1.1)),
        bend * random(0.7, 1.3),
      );
    });
  });
  const whiskers = curves.map((curve) => buildRibbon(curve, [1.2, 1.1, 0.4]));
  return [
    fillPolygons(
      curves.map((curve) => buildEllipse(curve(0), 1.7)),
      { color: colors.shadow, opacity: 0.7, blur: 0.6 },
    ),
    // The dark edge keeps a pale whisker visible on a light background.
    fillPolygons(
      whiskers.map((whisker) => translatePoints(whisker, [0.4, 0.9])),
      { color: colors.shadow, opacity: 0.6 },
    ),
    fillPolygons(whiskers, { color: '#dccfb2' }),
  ].join('');
}

export function drawSealFace({ face, colors }: SealDefinition): Markup {
  return [
    ...face.eyes.map((eye) =>
      drawLiddedEye({ ...eye, irisColor: '#24160e', lidColor: colors.coat, shadowColor: colors.shadow }),
    ),
    drawShape(face.nose, { color: colors.shadow, opacity: 0.66, blur: 2.2 }),
    drawRibbons(
      face.nostrils.map((nostril) => translatePoints(nostril, [1, 3.5])),
      { color: colors.highlight, width: 4, opacity: 0.3, blur: 1 },
    ),
    drawRibbons(face.nostrils, { color: '#070505', width: 5.5, blur: 0.5 }),
    drawRibbons(
      face.lips.map((lip) => translatePoints(lip, [0, 2])),
      { color: colors.shadow, width: 8, opacity: 0.5, blur: 2.5 },
    ),
    drawRibbons(face.lips, { color: colors.shadow, width: 2.8, opacity: 0.9 }),
    drawEllipse(face.earOpening, [2.6, 4.6], { color: colors.shadow, opacity: 0.85, blur: 1 }),
  ].join('');
}
