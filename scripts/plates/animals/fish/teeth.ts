import { createRange, getDistance, interpolateNumber, type Point } from '../../drawing/geometry';
import { createRandom } from '../../drawing/random';
import { buildRibbon } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createArc, getOffsetPoint, sampleClosedSpline, type Sampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyGeometry } from './bodyGeometry';
import type { ToothRow } from './fishDefinition';

const TOOTH_COLOR = '#f4eedb';
const TOOTH_OUTLINE_COLOR = '#6b6250';
const ROOT_DEPTH = 3;

/** `direction` is 1 for teeth that point up and -1 for teeth that point down. */
function buildTeeth(row: ToothRow, jaw: Sampler, direction: number): Point[][] {
  const { shape, count, length, range } = row;
  const getPoint = (fraction: number, height: number): Point =>
    getOffsetPoint(jaw, interpolateNumber(...range, fraction), height * direction);
  if (shape === 'beak') {
    return [
      sampleClosedSpline([
        getPoint(0, -ROOT_DEPTH),
        getPoint(-0.1, length * 0.5),
        getPoint(-0.04, length),
        getPoint(0.5, length * 0.7),
        getPoint(1, length * 0.2),
        getPoint(1, -ROOT_DEPTH),
      ]),
    ];
  }
  const random = createRandom([row, direction]);
  const pitch = getDistance(getPoint(0, 0), getPoint(1, 0)) / Math.max(1, count - 1);
  return createRange(count).map((fraction) => {
    const height = length * (1 - 0.35 * fraction) * (shape === 'pointed' ? random(0.8, 1.1) : 1);
    const axis = createArc(getPoint(fraction, -ROOT_DEPTH), getPoint(fraction, height), 0.1 * direction);
    const widths =
      shape === 'pointed' ? [length * 0.45, length * 0.34, 0.3] : [pitch * 0.8, pitch, pitch * 0.85];
    return buildRibbon(axis, widths);
  });
}

export function drawTeeth(rows: readonly ToothRow[], { upperJaw, lowerJaw }: BodyGeometry): Markup {
  const teeth = rows.flatMap((row) => [
    ...(row.jaw === 'upper' ? [] : buildTeeth(row, lowerJaw, 1)),
    ...(row.jaw === 'lower' ? [] : buildTeeth(row, upperJaw, -1)),
  ]);
  return teeth
    .map(
      (tooth) =>
        fillPolygons([tooth], { color: TOOTH_COLOR }) +
        strokePolylines([tooth], { color: TOOTH_OUTLINE_COLOR, width: 0.7, opacity: 0.85 }),
    )
    .join('');
}
