import { createRange, interpolateNumber, type Point } from '../../drawing/geometry';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import { buildEllipse, fillPolygons } from '../../drawing/shapes';
import { sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { createTube } from '../../drawing/tube';
import type { SeahorseDefinition } from './seahorseDefinition';

/** Offsets across the body, from -1 on the belly to 1 on the back. */
const RIDGE_OFFSETS = [-0.3, 0.55];
const RING_OFFSETS = [-1.1, ...RIDGE_OFFSETS, 1.1];
const TUBERCLE_HEIGHT_PER_WIDTH = 0.075;

/** Above 1, the tail rings shorten towards the tip. */
const TAIL_RING_EXPONENT = 1.3;

function getRingFractions({
  tailFraction,
  trunkRingCount,
  tailRingCount,
}: SeahorseDefinition['body']): number[] {
  const tailRings = createRange(tailRingCount + 1, 1, 0.1).map((remainder) =>
    interpolateNumber(1.025, tailFraction, remainder ** TAIL_RING_EXPONENT),
  );
  return [...createRange(trunkRingCount, 0.05, tailFraction), ...tailRings.slice(1)];
}

export function drawSeahorseBody({ body, colors, texture }: SeahorseDefinition): Markup {
  const { getPoint, getWidth } = createTube(body.axis, body.widths);
  const ringFractions = getRingFractions(body);
  const buildEdge = (side: number): Point[] =>
    sampleSpline(
      ringFractions.flatMap((fraction, index) => [
        getPoint((fraction + (ringFractions[index - 1] ?? 0)) / 2, side),
        getPoint(fraction, side * (1 + TUBERCLE_HEIGHT_PER_WIDTH * (side > 0 ? 2.2 : 1.1))),
      ]),
    );
  const rings = ringFractions.map((fraction) => RING_OFFSETS.map((offset) => getPoint(fraction, offset)));
  const buildLine = (offset: number, end = 1): Point[] =>
    createRange(50, 0, end).map((fraction) => getPoint(fraction, offset));
  const ridges = RIDGE_OFFSETS.map((offset) => buildLine(offset));
  const tubercles = ringFractions.flatMap((fraction) =>
    RING_OFFSETS.map((offset) =>
      buildEllipse(getPoint(fraction, offset), Math.sqrt(getWidth(fraction)) * 0.5),
    ),
  );

  return drawReliefPart([...buildEdge(1), getPoint(1, 0), ...buildEdge(-1).reverse()], {
    color: colors.skin,
    outlineColor: colors.outline,
    heightScale: 0.75,
    gloss: 0.07,
    forms: [
      createRidges(rings, [7, 7], 0.75, 2),
      createRidges(ridges, [9, 9, 6, 2], 0.7, 2.5),
      { polygons: tubercles, heightScale: 1, blur: 1.5 },
    ],
    markings: [
      {
        kind: 'ribbons',
        paths: [buildLine(-0.75, 0.6)],
        width: 50,
        color: colors.belly,
        opacity: 0.85,
        blur: 10,
      },
      {
        kind: 'ribbons',
        paths: [buildLine(0.8)],
        width: [36, 44, 20, 10, 2],
        color: colors.shadow,
        opacity: 0.3,
        blur: 7,
      },
      {
        kind: 'ribbons',
        paths: [...rings, ...ridges],
        width: 3.2,
        color: colors.highlight,
        opacity: 0.35,
        blur: 1,
      },
      ...texture,
      {
        kind: 'custom',
        draw: () => fillPolygons(tubercles, { color: colors.highlight, opacity: 0.5, blur: 1.2 }),
      },
    ],
  });
}
