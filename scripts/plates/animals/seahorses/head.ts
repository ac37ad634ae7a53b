import { drawEye } from '../../drawing/eye';
import { createRange, getPolarPoint, type Point } from '../../drawing/geometry';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import { buildEllipse } from '../../drawing/shapes';
import { sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { SeahorseDefinition } from './seahorseDefinition';

export function drawSeahorseHead({ head, colors, texture }: SeahorseDefinition): Markup {
  const { eye, gillCover } = head;
  const getGillPoint = (angleDeg: number, scale = 1): Point =>
    getPolarPoint(gillCover.center, gillCover.radius * scale, angleDeg);
  const gillStriations = createRange(10, -50, 130).map((angleDeg) => [
    getGillPoint(215, 0.7),
    getGillPoint(angleDeg, 0.95),
  ]);
  const gillEdge = createRange(9, -80, 160).map((angleDeg) => getGillPoint(angleDeg));
  const eyeStripes = createRange(11, 0, 327).map((angleDeg) =>
    [1.2, 1.9].map((scale) => getPolarPoint(eye.center, eye.radius * scale, angleDeg)),
  );
  return [
    drawReliefPart(sampleClosedSpline(head.outline), {
      color: colors.skin,
      outlineColor: colors.outline,
      heightScale: 0.7,
      gloss: 0.07,
      forms: [
        {
          polygons: [
            buildEllipse(gillCover.center, gillCover.radius),
            buildEllipse(eye.center, eye.radius * 1.6),
          ],
          heightScale: 0.55,
          blur: 2.5,
        },
        createRidges(head.ridges, 9, 0.9, 2),
      ],
      markings: [
        { kind: 'band', depthRange: [0.68, 1.4], color: colors.belly, opacity: 0.75, blur: 7 },
        { kind: 'band', depthRange: [-0.3, 0.25], color: colors.shadow, opacity: 0.25, blur: 7 },
        ...texture,
        { kind: 'ribbons', paths: gillStriations, width: 1.6, color: colors.shadow, opacity: 0.4 },
        { kind: 'ribbons', paths: eyeStripes, width: 2.4, color: colors.highlight, opacity: 0.8 },
      ],
      overlays: [
        { kind: 'ribbons', paths: [gillEdge, head.mouth], width: 2.6, color: colors.shadow, opacity: 0.7 },
      ],
      fadeRegion: head.nape,
    }),
    drawEye(eye, colors.shadow),
  ].join('');
}
