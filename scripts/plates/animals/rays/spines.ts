import {
  createRange,
  interpolateValues,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { buildRibbon, drawRibbon } from '../../drawing/ribbon';
import { buildEllipse, fillPolygons, strokePolylines } from '../../drawing/shapes';
import {
  createSampler,
  getOffsetPoint,
  offsetCurve,
  sampleClosedSpline,
  sampleCurve,
} from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyFrame } from './bodyFrame';
import type { RayDefinition } from './rayDefinition';

const STING_WIDTHS = [9, 13, 12, 10, 7, 0];
const SERRATION_COUNT = 19;
const SERRATION_HEIGHT = 3.6;

export function drawThorns({ thornRows = [], colors }: RayDefinition, frame: BodyFrame): Markup {
  const thorns = thornRows.flatMap(({ path, count, radius }) =>
    sampleCurve(createSampler(path), count).map((center) => ({ center, radius })),
  );
  const projectThorn = (polygon: Point[], [, offset]: Point): Point[][] =>
    offset === 0 ? [frame.projectPoints(polygon)] : frame.projectPair(polygon);
  const bases = thorns.flatMap(({ center, radius }) =>
    projectThorn(buildEllipse(center, [radius * 1.6, radius * 1.1]), center),
  );
  const cusps = thorns.flatMap(({ center, radius }) => {
    const tip: Point = [radius * 1.9, 0];
    const outline = translatePoints(
      [[-radius, 0], [0, radius * 0.65], tip, tip, [0, -radius * 0.65]],
      center,
    );
    return projectThorn(sampleClosedSpline(outline), center);
  });
  return [
    fillPolygons(bases, { color: colors.shadow, opacity: 0.3, blur: 1 }),
    fillPolygons(
      cusps.map((cusp) => translatePoints(cusp, [1, 1.6])),
      { color: colors.shadow, opacity: 0.7 },
    ),
    fillPolygons(cusps, { color: colors.highlight }),
  ].join('');
}

/** `path` is in canvas coordinates. The serrations point back towards the base. */
export function drawSting(path: PointList, colors: RayDefinition['colors']): Markup {
  const curve = createSampler(path);
  const getEdgePoint = (fraction: number, side: number, height: number): Point =>
    getOffsetPoint(curve, fraction, side * (interpolateValues(STING_WIDTHS, fraction) / 2 + height));
  const serrations = [-1, 1].flatMap((side) =>
    createRange(SERRATION_COUNT, 0.26, 0.94).map((fraction) => [
      getEdgePoint(fraction, side, 0),
      getEdgePoint(fraction - 0.014, side, SERRATION_HEIGHT),
      getEdgePoint(fraction + 0.036, side, 0),
    ]),
  );
  const shaft = buildRibbon(curve, STING_WIDTHS);
  const sheath = { start: curve(0), end: curve(0.35) };
  return [
    strokePolylines([shaft, ...serrations], {
      color: {
        ...sheath,
        stops: [
          [0, colors.shadow, 0],
          [1, colors.shadow, 0.85],
        ],
      },
      width: 2,
    }),
    fillPolygons(serrations, { color: '#e4d9bd' }),
    fillPolygons([shaft], {
      color: {
        ...sheath,
        stops: [
          [0, colors.skin, 0],
          [0.3, colors.skin],
          [1, '#eee5cc'],
        ],
      },
    }),
    drawRibbon(
      offsetCurve(curve, () => -1.5),
      { color: colors.shadow, width: 3, opacity: 0.35, blur: 0.7 },
    ),
  ].join('');
}
