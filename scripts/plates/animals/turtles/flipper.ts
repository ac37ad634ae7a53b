import { buildTiling } from '../../drawing/cells';
import { createRange, interpolatePoint, type Point, type PointList } from '../../drawing/geometry';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import { createRandom } from '../../drawing/random';
import { buildRibbon } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler, getOffsetPoint, sampleClosedSpline, sampleCurve } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { drawTurtleScales } from './scales';
import type { Flipper, TurtleColors } from './turtleDefinition';

interface FlipperOptions {
  /** The number of large scales along each edge. */
  edgeScaleCount: number;
  fadeRegion?: PointList;
}

/** From the leading edge to the trailing edge. The scales are smallest between the digits. */
const SCALE_ROWS = [
  { chordFraction: 0.09, density: 0.9 },
  { chordFraction: 0.29, density: 1.05 },
  { chordFraction: 0.44, density: 1.4 },
  { chordFraction: 0.57, density: 1.5 },
  { chordFraction: 0.8, density: 0.85 },
];

/** Above 1, the scales grow towards the tip. */
const SCALE_GROWTH_EXPONENT = 1.35;

export function buildFlipperOutline({ leadingEdge, trailingEdge }: Flipper): Point[] {
  return sampleClosedSpline([
    ...sampleCurve(createSampler(leadingEdge), 12, 0, 0.96),
    ...sampleCurve(createSampler(trailingEdge), 12, 0.955, 0),
  ]);
}

function drawClaws({ leadingEdge, clawFractions = [] }: Flipper, colors: TurtleColors): Markup {
  const edge = createSampler(leadingEdge);
  const getPoint = (fraction: number, offset: number): Point => getOffsetPoint(edge, fraction, -offset);
  const claws = clawFractions.map((fraction) =>
    buildRibbon(
      [getPoint(fraction - 0.02, -5), getPoint(fraction + 0.008, 2), getPoint(fraction + 0.036, 6)],
      [14, 10, 0],
    ),
  );
  return (
    fillPolygons(claws, { color: colors.neck }) +
    strokePolylines(claws, { color: colors.outline, width: 1.3 })
  );
}

export function drawFlipper(
  flipper: Flipper,
  colors: TurtleColors,
  { edgeScaleCount, fadeRegion }: FlipperOptions,
): Markup {
  const random = createRandom(flipper);
  const [leadingEdge, trailingEdge] = [flipper.leadingEdge, flipper.trailingEdge].map(createSampler);
  const getPoint = (spanFraction: number, chordFraction: number): Point =>
    interpolatePoint(leadingEdge(spanFraction), trailingEdge(spanFraction), chordFraction);
  const centers = SCALE_ROWS.flatMap(({ chordFraction, density }) =>
    createRange(Math.round(edgeScaleCount * density), 0.03, density > 1 ? 0.86 : 0.95).map((fraction) =>
      getPoint(
        fraction ** SCALE_GROWTH_EXPONENT + random(-0.01, 0.01),
        chordFraction + random(-0.045, 0.045),
      ),
    ),
  );
  const bone = createRange(6, 0, 0.9).map((fraction) => getPoint(fraction, 0.32));
  return (
    drawClaws(flipper, colors) +
    drawReliefPart(buildFlipperOutline(flipper), {
      color: colors.underside,
      outlineColor: colors.outline,
      heightScale: 0.32,
      gloss: 0.08,
      forms: [createRidges([bone], [70, 64, 40, 6], 0.45, 8)],
      markings: [
        { kind: 'custom', draw: () => drawTurtleScales(buildTiling(centers), colors) },
        {
          kind: 'mottling',
          color: colors.shadow,
          opacity: 0.3,
          wavelength: 46,
          threshold: 0.53,
          contrast: 4,
        },
        {
          kind: 'ribbons',
          paths: [flipper.trailingEdge],
          width: [44, 16, 9, 6],
          color: colors.underside,
          opacity: 0.8,
          blur: 4,
        },
      ],
      fadeRegion,
    })
  );
}
