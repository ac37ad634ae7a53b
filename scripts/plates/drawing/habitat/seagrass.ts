import { createRange, getPolarPoint, interpolateNumber, type Point, type PointList } from '../geometry';
import { createRandom, type Random } from '../random';
import { buildRibbon } from '../ribbon';
import { fillPolygons, strokePolylines } from '../shapes';
import { drawSpeckles } from '../speckles';
import { createSampler, getOffsetPoint } from '../spline';
import type { Markup } from '../svg';

export interface SeagrassBlade {
  /** From the base to the tip. */
  path: PointList;
  width: number;
  color: string;
  /** Rotation about `path` at the base and at the tip. At 0 the blade faces the viewer. */
  twistRad: readonly [base: number, tip: number];
}

export interface SeagrassShoot {
  base: Point;
  height: number;
  /** Approximate clockwise bend of the blade tips. */
  leanDeg: number;
}

/** From the rear of a shoot to its front. */
const SHOOT_COLORS = ['#2c4428', '#4c5c2c', '#35552f', '#5a7438', '#446636', '#6c8444'];
const SHOOT_BLADE = { width: 13, segmentCount: 5, twistRad: 2.6 };
/** Fractions of the blade width, from its midline. */
const VEIN_OFFSETS = [-0.3, -0.12, 0.08, 0.3];
const TIP_EXPONENT = 40;
/** Fraction of the blade from which encrusting algae grow. */
const EPIPHYTE_START = 0.55;

/** Draws the blade from the fraction `start` of its length to its tip. */
export function drawSeagrassBlade({ path, width, color, twistRad }: SeagrassBlade, start = 0): Markup {
  const axis = createSampler(path);
  const getWidth = (fraction: number): number => {
    const foreshortening = 0.25 + 0.75 * Math.abs(Math.cos(interpolateNumber(...twistRad, fraction)));
    return width * foreshortening * Math.sqrt(Math.max(0, 1 - fraction ** TIP_EXPONENT));
  };
  const buildVein = (offset: number): Point[] =>
    createRange(81, start, 1).map((fraction) => getOffsetPoint(axis, fraction, getWidth(fraction) * offset));
  const stops = [
    [0, '#42301c'],
    [0.1, '#6c6434'],
    [0.28, color],
    [0.72, color],
    [1, '#948a54'],
  ] as const;
  const epiphyteRegion = buildRibbon(axis, (fraction) => getWidth(fraction) * 0.7, EPIPHYTE_START);
  return [
    fillPolygons([buildRibbon(axis, getWidth, start)], { color: { start: axis(0), end: axis(1), stops } }),
    strokePolylines([buildVein(0.18)], { color: '#dce8b0', width: width * 0.2, opacity: 0.22 }),
    strokePolylines(VEIN_OFFSETS.map(buildVein), { color: '#26361e', width: 0.7, opacity: 0.3 }),
    strokePolylines([-0.5, 0.5].map(buildVein), { color: '#35502f', width: 1, opacity: 0.8 }),
    drawSpeckles(epiphyteRegion, { count: 22, radius: 1.5, color: '#dcd4bc', opacity: 0.5 }),
  ].join('');
}

function buildShootBlade(
  { base, height, leanDeg }: SeagrassShoot,
  color: string,
  random: Random,
): SeagrassBlade {
  const { width, segmentCount, twistRad } = SHOOT_BLADE;
  const path: Point[] = [[base[0] + random(-7, 7), base[1]]];
  const segmentLength = (height * random(0.5, 1)) / segmentCount;
  const startDeg = random(-16, 16) - 90;
  const curlDeg = leanDeg + random(-30, 30);
  const baseTwistRad = random(0, Math.PI);
  createRange(segmentCount).forEach((fraction, index) =>
    path.push(getPolarPoint(path[index], segmentLength, startDeg + curlDeg * fraction ** 1.5)),
  );
  return { path, width, color, twistRad: [baseTwistRad, baseTwistRad + twistRad] };
}

export function drawSeagrassShoot(shoot: SeagrassShoot): Markup {
  const random = createRandom(shoot.base);
  return SHOOT_COLORS.map((color) => drawSeagrassBlade(buildShootBlade(shoot, color, random))).join('');
}
