import { maskLayers } from '../../drawing/compositing';
import {
  createRange,
  getBounds,
  interpolatePoint,
  parsePoints,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { drawMarkings, type Marking } from '../../drawing/markings';
import { drawMottling, type Mottling } from '../../drawing/mottling';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import { drawEllipse, strokePolylines } from '../../drawing/shapes';
import { createSampler, sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';

export interface Valve {
  /** The point from which the shell grows. */
  umbo: Point;
  /** The growing edge, from left to right. */
  margin: PointList;
  /** The rest of the outline, clockwise from the end of `margin`. */
  sides: PointList;
  ribCount: number;
  material: Material;
  mottling: Mottling;
  scaleColor: string;
  /** Encrusting algae, which thin out towards the umbo. */
  crusts: readonly Mottling[];
  markings: readonly Marking[];
}

const SCALE_ROW_COUNT = 42;
const BARE_RADIUS = 340;
const GROWTH_LINE_COUNT = 46;

export function drawValve(valve: Valve): Markup {
  const { ribCount, scaleColor } = valve;
  const { shadowColor } = valve.material;
  const random = createRandom(valve.umbo);
  const margin = createSampler(valve.margin);
  const getPoint = (fraction: number, growth: number): Point =>
    interpolatePoint(valve.umbo, margin(fraction), growth);
  const buildGrowthLine = (growth: number): Point[] =>
    createRange(40).map((fraction) => getPoint(fraction, growth + random(-0.002, 0.002)));
  const chippedMargin = createRange(110).map((fraction) => getPoint(fraction, random(0.997, 1.004)));
  const outline = [...chippedMargin, ...sampleSpline([margin(1), ...parsePoints(valve.sides), margin(0)])];
  const bounds = getBounds(outline);
  const ribFractions = createRange(ribCount, 0.02, 0.98);
  const ribs = ribFractions.map((fraction) => [valve.umbo, margin(fraction)]);
  const halfWidth = 0.34 / ribCount;
  // Scales wear off the older part of the shell, near the umbo.
  const scales = createRange(SCALE_ROW_COUNT, 0.42, 0.985).flatMap((rowGrowth) =>
    ribFractions
      .filter(() => random(0.3, 0.95) < rowGrowth)
      .map((fraction) => {
        const growth = rowGrowth + random(-0.005, 0.005);
        return [
          getPoint(fraction - halfWidth, growth),
          getPoint(fraction, growth + random(0.002, 0.006)),
          getPoint(fraction + halfWidth, growth),
        ];
      }),
  );
  return drawMaterialPart([outline], valve.material, [
    drawMottling(bounds, valve.mottling),
    maskLayers(
      drawEllipse(valve.umbo, BARE_RADIUS, { color: '#000', blur: 50 }),
      valve.crusts.map((crust) => drawMottling(bounds, crust)),
    ),
    strokePolylines([0.4, 0.53, 0.68, 0.8, 0.91].map(buildGrowthLine), {
      color: shadowColor,
      width: 14,
      opacity: 0.25,
      blur: 5,
    }),
    strokePolylines(createRange(GROWTH_LINE_COUNT, 0.2, 1).map(buildGrowthLine), {
      color: shadowColor,
      width: 0.9,
      opacity: 0.3,
    }),
    drawRibbons(
      ribs.map((rib) => translatePoints(rib, [4, 0])),
      { color: shadowColor, width: [0, 5], opacity: 0.4, blur: 1.2 },
    ),
    drawRibbons(ribs, { color: scaleColor, width: [0, 4], opacity: 0.35, blur: 0.8 }),
    drawRibbons(
      scales.map((scale) => translatePoints(scale, [0.8, 2.6])),
      { color: shadowColor, width: 4.5, opacity: 0.6, blur: 0.7 },
    ),
    drawRibbons(scales, { color: scaleColor, width: 2.6, opacity: 0.7 }),
    drawMarkings(outline, valve.markings),
    strokePolylines([buildGrowthLine(1)], {
      color: scaleColor,
      width: 7,
      opacity: 0.7,
      distortion: 'rough',
    }),
  ]);
}
