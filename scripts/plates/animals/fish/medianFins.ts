import {
  createRange,
  getAngleDeg,
  getPolarPoint,
  interpolateValues,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import type { Profile } from '../../drawing/profile';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler, sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import { drawFin } from './fin';
import type { FinDefinition, FinletRow, MedianFinDefinition } from './finDefinition';
import type { FishDefinition } from './fishDefinition';

/** `outwardY` is the sign of the y direction that leads away from the body. */
const SIDES = {
  dorsal: { depth: 0, outwardY: -1 },
  ventral: { depth: 1, outwardY: 1 },
};

type Side = keyof typeof SIDES;

/** Distance by which a fin base lies under the body. */
const BASE_INSET = 5;

function getBasePoint(profile: Profile, side: Side, x: number): Point {
  const { depth, outwardY } = SIDES[side];
  return [x, profile.getPoint(x, depth)[1] - outwardY * BASE_INSET];
}

function resolveTips(
  { tips, spineCount = 0, rayCount }: MedianFinDefinition,
  base: Point[],
  side: Side,
): PointList {
  if (typeof tips === 'string' || !('lengths' in tips)) return tips;
  const baseCurve = createSampler(base);
  return createRange(spineCount + rayCount).map((fraction) => {
    const slopeDeg = getAngleDeg(baseCurve(fraction - 0.02), baseCurve(fraction + 0.02));
    const angleDeg = slopeDeg + SIDES[side].outwardY * interpolateValues(tips.anglesDeg, fraction);
    return getPolarPoint(
      baseCurve(fraction),
      interpolateValues(tips.lengths, fraction) + BASE_INSET,
      angleDeg,
    );
  });
}

function attachFin(fin: MedianFinDefinition, side: Side, profile: Profile): FinDefinition {
  const base = createRange(24, fin.startX, fin.endX).map((x) => getBasePoint(profile, side, x));
  const bend = -0.06 * SIDES[side].outwardY;
  return { bend: [bend, bend], ...fin, base, tips: resolveTips(fin, base, side) };
}

function drawFinlets(row: FinletRow, profile: Profile): Markup {
  const { side, startX, endX, count } = row;
  const pitch = (endX - startX) / count;
  const finlets = createRange(count, startX, endX - pitch).map((x, index) => {
    const height = (row.height * (1 - (0.35 * index) / count) + BASE_INSET) * SIDES[side].outwardY;
    const getPoint = (pitchFraction: number, heightFraction: number): Point => {
      const [baseX, baseY] = getBasePoint(profile, side, x + pitch * pitchFraction);
      return [baseX, baseY + height * heightFraction];
    };
    const apex = getPoint(0.95, 1.08);
    const outline = [
      ...sampleSpline([getPoint(0, 0), getPoint(0.34, 0.66), apex]),
      ...sampleSpline([apex, getPoint(0.8, 0.52), getPoint(0.9, 0)]),
    ];
    const stops = [
      [0, row.edgeColor],
      [0.45, row.color],
    ] as const;
    return (
      fillPolygons([outline], { color: { start: getPoint(0.3, 0), end: apex, stops } }) +
      strokePolylines([outline], { color: row.edgeColor, width: 1.3 })
    );
  });
  return finlets.join('');
}

function drawCaudalFin({ fins, palette }: FishDefinition, { caudalBase, profile }: BodyGeometry): Markup {
  if (!fins.caudal) return '';
  const baseX = Math.min(caudalBase.top[0], caudalBase.bottom[0]) - caudalBase.height * 0.2;
  const base = [
    ...translatePoints([profile.getPoint(baseX, 0)], [0, 2]),
    ...translatePoints([profile.getPoint(baseX, 1)], [0, -2]),
  ];
  return drawFin({ ...fins.colors, bend: [0.06, -0.06], ...fins.caudal, base }, palette.outline);
}

/** Draws the dorsal, anal and caudal fins and the finlets, whose bases lie under the body. */
export function drawMedianFins(fish: FishDefinition, geometry: BodyGeometry): Markup {
  const {
    fins,
    palette,
    body: { countershading },
  } = fish;
  const drawSide = (definitions: readonly MedianFinDefinition[], side: Side, skinColor: string): Markup[] =>
    definitions
      .map((fin) =>
        drawFin({ ...fins.colors, ...attachFin(fin, side, geometry.profile) }, palette.outline, skinColor),
      )
      .reverse();
  return [
    drawCaudalFin(fish, geometry),
    ...(fins.finlets ?? []).map((row) => drawFinlets(row, geometry.profile)),
    ...drawSide(fins.dorsal, 'dorsal', countershading[0][1]),
    ...drawSide(fins.anal, 'ventral', countershading[countershading.length - 1][1]),
  ].join('');
}
