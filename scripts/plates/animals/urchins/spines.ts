import { createRange, interpolatePoint, type Point } from '../../drawing/geometry';
import type { Color } from '../../drawing/gradients';
import { createRandom, type Random } from '../../drawing/random';
import { drawRibbon } from '../../drawing/ribbon';
import { drawEllipse } from '../../drawing/shapes';
import { createArc, offsetCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { BARE_ZONE_AZIMUTHS_DEG, BODY_CENTER, projectPosition, type BodyPosition } from './projection';

export interface SpineSeries {
  count: number;
  colatitudeRangeDeg: readonly [start: number, end: number];
  lengthRange: readonly [minimum: number, maximum: number];
  /** From base to tip. */
  widths: readonly number[];
  /** From base to tip, repeated `repeatCount` times as bands. */
  colors: readonly string[];
  repeatCount: number;
  edgeColor: string;
  highlightColor: string;
}

interface ProjectedSpine {
  depth: number;
  markup: Markup;
}

/** Keeps the spines near the top from pointing straight at the viewer. */
const MIN_SPLAY_DEG = 40;
const GOLDEN_ANGLE_DEG = 137.508;
const BARE_ZONE = { halfWidthDeg: 12, minColatitudeDeg: 26, maxColatitudeDeg: 54 };
/** Shortens the spines that point up and down the canvas, so the animal fits a landscape frame. */
const VERTICAL_SCALE = 0.7;

function isInBareZone({ colatitudeDeg, azimuthDeg }: BodyPosition): boolean {
  return (
    colatitudeDeg > BARE_ZONE.minColatitudeDeg &&
    colatitudeDeg < BARE_ZONE.maxColatitudeDeg &&
    BARE_ZONE_AZIMUTHS_DEG.some((zoneDeg) => Math.abs(zoneDeg - azimuthDeg) < BARE_ZONE.halfWidthDeg)
  );
}

function createBands(series: SpineSeries, start: Point, end: Point): Color {
  const colors = Array.from({ length: series.repeatCount }, () => series.colors).flat();
  const stops = colors.flatMap((color, index) =>
    [0.16, 0.84].map((offset) => [(index + offset) / colors.length, color] as const),
  );
  return { start, end, stops };
}

function projectSpine(
  series: SpineSeries,
  position: BodyPosition,
  bodyRadius: number,
  random: Random,
): ProjectedSpine {
  const { point: base, depth } = projectPosition(position, bodyRadius);
  const direction = {
    colatitudeDeg: Math.max(MIN_SPLAY_DEG, position.colatitudeDeg) + random(-5, 7),
    azimuthDeg: position.azimuthDeg + random(-11, 11),
  };
  const [x, y] = projectPosition(direction, random(...series.lengthRange)).point;
  const tip: Point = [base[0] + x - BODY_CENTER[0], base[1] + (y - BODY_CENTER[1]) * VERTICAL_SCALE];
  const axis = createArc(base, tip, random(-0.012, 0.012));
  const scaleWidths = (scale: number, margin = 0): number[] =>
    series.widths.map((width) => width * scale + margin);
  const [baseWidth] = series.widths;
  const upperSign = tip[0] > base[0] ? 1 : -1;
  const highlight = offsetCurve(axis, (fraction) => upperSign * baseWidth * 0.2 * (1 - fraction));
  const markup = [
    drawEllipse(base, baseWidth * 0.9, { color: series.highlightColor, opacity: 0.18 }),
    drawEllipse(base, baseWidth * 0.7, { color: series.edgeColor }),
    drawRibbon(axis, { color: series.edgeColor, width: scaleWidths(1, 0.5) }),
    drawRibbon(axis, {
      color: createBands(series, interpolatePoint(base, tip, random(-0.1, 0.08)), tip),
      width: scaleWidths(0.8),
    }),
    drawRibbon(highlight, { color: series.highlightColor, width: [0, ...scaleWidths(0.24)], opacity: 0.62 }),
  ].join('');
  return { depth, markup };
}

export function projectSpines(series: SpineSeries, bodyRadius: number): ProjectedSpine[] {
  const random = createRandom(series.lengthRange);
  return createRange(series.count, ...series.colatitudeRangeDeg)
    .map((colatitudeDeg, index) => ({ colatitudeDeg, azimuthDeg: (index * GOLDEN_ANGLE_DEG) % 360 }))
    .filter((position) => !isInBareZone(position))
    .map((position) => projectSpine(series, position, bodyRadius, random));
}
