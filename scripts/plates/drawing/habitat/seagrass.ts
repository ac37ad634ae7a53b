import { createRange, getPolarPoint, interpolateValues, type Point } from '../geometry';
import { createRandom, type Random } from '../random';
import { buildRibbon, drawRibbon } from '../ribbon';
import { fillPolygons, strokePolylines } from '../shapes';
import { drawSpeckles } from '../speckles';
import { createArc, createSampler, offsetCurve, sampleCurve } from '../spline';
import type { Markup } from '../svg';

const BLADE_WIDTHS = [8, 13, 16, 18, 18, 16];
const TIP_EXPONENT = 22;

function getBladeWidth(fraction: number): number {
  return interpolateValues(BLADE_WIDTHS, fraction) * Math.sqrt(Math.max(0, 1 - fraction ** TIP_EXPONENT));
}

/** Draws the blade from the fraction `start` of its length to its tip. */
export function drawSeagrassBlade({ base, tip, bend }: SeagrassBlade, start = 0): Markup {
  const curve = createArc(base, tip, bend);
  const buildVein = (position: number): Point[] =>
    sampleCurve(
      offsetCurve(curve, (fraction) => getBladeWidth(fraction) * position),
      81,
      start,
      1,
    );
  return [
    fillPolygons([buildRibbon(curve, getBladeWidth, start)], {
      color: {
        start: curve(0),
        end: curve(1),
        stops: [
          [0, '#7d6c42'],
          [0.18, '#4b6a48'],
          [0.7, '#7b9970'],
          [1, '#a9b584'],
        ],
      },
    }),
    strokePolylines([buildVein(0.22)], { color: '#d5e6bd', width: 3.5, opacity: 0.22 }),
    strokePolylines([-0.3, -0.12, 0.08, 0.3].map(buildVein), { color: '#2c4d36', width: 0.7, opacity: 0.35 }),
    strokePolylines([-0.5, 0.5].map(buildVein), { color: '#41634a', width: 1, opacity: 0.8 }),
  ].join('');
}

export interface SeagrassBlade {
  base: Point;
  tip: Point;
  bend: number;
}

export interface SeagrassShoot {
  base: Point;
  height: number;
  leanDeg: number;
}

/** From the rear of a shoot to its front. */
const LEAF_COLORS = ['#2c4428', '#4c5c2c', '#35552f', '#5a7438', '#446636', '#6c8444'];

const LEAF_WIDTH = 13;

const LEAF_SEGMENT_COUNT = 5;

function drawLeaf(base: Point, length: number, leanDeg: number, color: string, random: Random): Markup {
  const points = [base];
  const [startDeg, curlDeg, twistPhase] = [
    random(-16, 16) - 90,
    leanDeg + random(-30, 30),
    random(0, Math.PI),
  ];
  createRange(LEAF_SEGMENT_COUNT).forEach((fraction, index) =>
    points.push(
      getPolarPoint(points[index], length / LEAF_SEGMENT_COUNT, startDeg + curlDeg * fraction ** 1.5),
    ),
  );
  const axis = createSampler(points);
  const getWidth = (fraction: number): number =>
    LEAF_WIDTH *
    (0.25 + 0.75 * Math.abs(Math.cos(twistPhase + 2.6 * fraction))) *
    Math.sqrt(Math.min(1, Math.abs(1 - fraction) * 40));
  const outline = buildRibbon(axis, getWidth);
  const stops = [
    [0, '#42301c'],
    [0.1, '#6c6434'],
    [0.28, color],
    [0.72, color],
    [1, '#948a54'],
  ] as const;
  return [
    strokePolylines([outline], { color: '#26361e', width: 1.2, opacity: 0.7 }),
    fillPolygons([outline], { color: { start: base, end: axis(1), stops } }),
    drawRibbon(
      offsetCurve(axis, (fraction) => getWidth(fraction) / 5),
      {
        color: '#dce8b0',
        width: (fraction) => (getWidth(fraction) * Math.sin(Math.PI * fraction)) / 2.5,
        opacity: 0.22,
      },
    ),
    drawSpeckles(
      buildRibbon(axis, (fraction) => getWidth(fraction) * 0.7, 0.55),
      { count: 22, radius: 1.5, color: '#dcd4bc', opacity: 0.5 },
    ),
  ].join('');
}

/** Draws a shoot of Posidonia whose leaf tips bend clockwise by about `leanDeg`. */
export function drawSeagrassShoot({ base, height, leanDeg }: SeagrassShoot): Markup {
  const random = createRandom(base);
  return LEAF_COLORS.map((color) =>
    drawLeaf([base[0] + random(-7, 7), base[1]], height * random(0.5, 1), leanDeg, color, random),
  ).join('');
}
