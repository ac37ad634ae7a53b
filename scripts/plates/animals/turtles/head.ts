import { buildTiling, insetCell } from '../../drawing/cells';
import { clipLayers } from '../../drawing/compositing';
import {
  closePolygon,
  getBounds,
  parsePoints,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { drawLiddedEye } from '../../drawing/liddedEye';
import { createDomes, createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import type { Marking } from '../../drawing/markings';
import { scatterPoints } from '../../drawing/patterns';
import { createRandom } from '../../drawing/random';
import { drawEllipse, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler, sampleClosedSpline, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { drawTurtleScales } from './scales';
import type { TurtleDefinition } from './turtleDefinition';

const SKIN_SCALE = { count: 900, spacing: 8.5 };
const BEAK_STRIATION_COUNT = 22;

function drawSkin(outline: readonly Point[], { head, colors }: TurtleDefinition): Markup {
  const centers = scatterPoints(outline, SKIN_SCALE.count, SKIN_SCALE.spacing, createRandom(head.outline));
  const granules = buildTiling(centers).map((cell) => insetCell(cell, 0.9));
  const largeScales = head.scales.map(parsePoints);
  const { left, top, bottom } = getBounds(parsePoints(head.skull));
  return [
    fillPolygons(granules, {
      color: {
        start: [left, top],
        end: [left - 30, bottom],
        stops: [
          [0.1, colors.scaleCenter, 0.75],
          [0.5, colors.scale, 0.5],
          [0.85, colors.scale, 0.16],
        ],
      },
    }),
    fillPolygons(largeScales, { color: colors.underside }),
    drawTurtleScales(largeScales, colors),
    strokePolylines(largeScales.map(closePolygon), { color: colors.underside, width: 1.8, opacity: 0.85 }),
    drawEllipse(head.eye.center, [head.eye.radius * 1.7, head.eye.radius * 1.35], {
      color: colors.scale,
      blur: 1.5,
    }),
  ].join('');
}

function createBeak(outline: PointList, { head, colors }: TurtleDefinition): Marking {
  const polygon = sampleClosedSpline(outline);
  const random = createRandom(outline);
  const striations = sampleCurve(createSampler(head.mouth), BEAK_STRIATION_COUNT).map(([x, y]): Point[] => [
    [x + 5, y - random(8, 30)],
    [x, y],
    [x + 6, y + random(6, 22)],
  ]);
  return {
    kind: 'custom',
    draw: () =>
      clipLayers(polygon, [
        fillPolygons([polygon], { color: colors.beak }),
        strokePolylines([translatePoints(polygon, [2, 5])], {
          color: colors.scale,
          width: 11,
          opacity: 0.55,
          blur: 4,
        }),
        strokePolylines(striations, { color: colors.scaleCenter, width: 1.4, opacity: 0.22, blur: 0.6 }),
        strokePolylines([polygon], { color: colors.shadow, width: 2, opacity: 0.5 }),
      ]),
  };
}

export function drawTurtleHead(turtle: TurtleDefinition): Markup {
  const { head, colors } = turtle;
  const outline = sampleClosedSpline(head.outline);
  return [
    drawReliefPart(outline, {
      color: colors.underside,
      outlineColor: colors.outline,
      heightScale: 0.75,
      gloss: 0.07,
      forms: [
        createDomes([head.skull], 0.3, 7),
        createDomes([head.upperBeak], 0.3, 2),
        createRidges([head.brow], 13, 0.9, 2.5),
        createRidges(head.neckFolds, 9, -1, 2.5),
      ],
      markings: [
        { kind: 'band', depthRange: [-0.3, 0.5], color: colors.neck, opacity: 0.9, blur: 16 },
        { kind: 'custom', draw: () => drawSkin(outline, turtle) },
        createBeak(head.lowerBeak, turtle),
        createBeak(head.upperBeak, turtle),
        {
          kind: 'mottling',
          color: colors.shadow,
          opacity: 0.17,
          wavelength: 16,
          threshold: 0.55,
          contrast: 5,
        },
      ],
      overlays: [
        {
          kind: 'ribbons',
          paths: head.neckFolds,
          width: 1.8,
          color: colors.shadow,
          opacity: 0.34,
          blur: 0.5,
        },
        {
          kind: 'ribbons',
          paths: [translatePoints(head.mouth, [1, 3])],
          width: 8,
          color: colors.shadow,
          opacity: 0.4,
          blur: 2.5,
        },
        { kind: 'ribbons', paths: [head.mouth], width: [2.5, 3.6, 3, 2.6, 0], color: colors.shadow },
        { kind: 'ellipse', center: head.nostril, radius: [2.8, 3.6], color: colors.shadow, blur: 0.6 },
      ],
    }),
    drawLiddedEye({
      ...head.eye,
      tiltDeg: -16,
      openingScale: [1, 0.8],
      irisColor: '#4a2f17',
      lidColor: colors.underside,
      shadowColor: colors.shadow,
    }),
  ].join('');
}
