import { clipLayers } from '../../drawing/compositing';
import { applyEffects } from '../../drawing/filters';
import { createRange, getBounds, getPolarPoint, type Point, type PointList } from '../../drawing/geometry';
import { createRandom, type Random } from '../../drawing/random';
import { buildRibbon, drawRibbon } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler, offsetCurve, sampleClosedSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { drawMottling } from '../mottling';
import { drawSpeckles, drawTubercles } from '../textures';

const SAND_COLOR = '#d4c7a8';
/** From the rear of a shoot to its front. */
const LEAF_COLORS = ['#2c4428', '#4c5c2c', '#35552f', '#5a7438', '#446636', '#6c8444'];
const LEAF_WIDTH = 13;
const LEAF_SEGMENT_COUNT = 5;

export function drawSand(outline: PointList, details: readonly Markup[] = []): Markup {
  const polygon = sampleClosedSpline(outline);
  const bounds = getBounds(polygon);
  const surface = [
    fillPolygons([polygon], { color: SAND_COLOR }),
    clipLayers(polygon, [
      drawMottling(bounds, { pattern: 'patches', color: '#a8987a', opacity: 0.4, frequency: 0.06 }),
      ...details,
    ]),
  ];
  return [
    applyEffects({ distortion: 'rough', blur: 0.4 }, surface, bounds),
    drawSpeckles(polygon, { count: 700, radius: 1, color: '#6c5c40', opacity: 0.45 }),
    drawTubercles(polygon, {
      count: 60,
      radius: 2.8,
      color: '#b8ac94',
      tipColor: '#fff',
      shadowColor: '#4c4030',
      opacity: 0.8,
    }),
  ].join('');
}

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
export function drawSeagrassShoot(base: Point, height: number, leanDeg: number): Markup {
  const random = createRandom(base);
  return LEAF_COLORS.map((color) =>
    drawLeaf([base[0] + random(-7, 7), base[1]], height * random(0.5, 1), leanDeg, color, random),
  ).join('');
}
