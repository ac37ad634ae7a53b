import { maskLayers } from '../../drawing/compositing';
import {
  createRange,
  getDistance,
  interpolatePoint,
  translatePoints,
  type Point,
  type PointList,
} from '../../drawing/geometry';
import { drawCastShadow } from '../../drawing/lighting/castShadow';
import { drawReliefPart } from '../../drawing/lighting/relief';
import type { Marking } from '../../drawing/markings';
import { drawLine, strokePolylines } from '../../drawing/shapes';
import { createSampler, sampleClosedSpline, sampleCurve, sampleSpline } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyFrame } from './bodyFrame';
import type { Radials, RayDefinition } from './rayDefinition';

const MEDIAN_FIN_FIBER_COUNT = 26;
const FADE_PER_BASE_LENGTH = 0.18;

function createStriations(paths: readonly PointList[], { colors }: RayDefinition): Marking[] {
  return [
    { kind: 'ribbons', paths, color: colors.shadow, width: [0, 0.7, 1.7, 1.6], opacity: 0.17 },
    {
      kind: 'ribbons',
      paths: paths.map((path) => translatePoints(path, [2, 1])),
      color: colors.highlight,
      width: [0, 0.4, 1.5, 1.6],
      opacity: 0.17,
    },
  ];
}

export function createRadialMarkings(
  { bases, tips, count }: Radials,
  ray: RayDefinition,
  frame: BodyFrame,
): Marking[] {
  const [getBase, getTip] = [bases, tips].map(createSampler);
  return createStriations(
    createRange(count).flatMap((fraction) => frame.projectPair([getBase(fraction), getTip(fraction)])),
    ray,
  );
}

/** Lightens the rim of `polygon`, where a fin is thin enough to be translucent. */
export function createFinMargin(polygon: readonly Point[], { colors }: RayDefinition): Marking {
  return {
    kind: 'custom',
    draw: () => strokePolylines([polygon], { color: colors.highlight, width: 6, opacity: 0.5, blur: 2 }),
  };
}

function drawFleshyFin(
  polygon: readonly Point[],
  striations: readonly Marking[],
  ray: RayDefinition,
): Markup {
  return drawReliefPart(polygon, {
    color: ray.colors.fin,
    outlineColor: ray.colors.outline,
    heightScale: 0.2,
    markings: [...ray.texture, ...striations, createFinMargin(polygon, ray)],
  });
}

/** The fibres fan out from the ends of `polygon`, which are at the fin base. */
function drawMedianFin(polygon: readonly Point[], ray: RayDefinition): Markup {
  const margin = createSampler(polygon);
  const fibers = createRange(MEDIAN_FIN_FIBER_COUNT, 0.22, 0.8).map((fraction) => [
    interpolatePoint(margin(0), margin(1), fraction),
    margin(fraction),
  ]);
  const leadingEdge: Marking = {
    kind: 'ribbons',
    paths: [sampleCurve(margin, 8, 0, 0.5)],
    color: ray.colors.shadow,
    width: 26,
    opacity: 0.45,
    blur: 6,
  };
  return drawFleshyFin(polygon, [...createStriations(fibers, ray), leadingEdge], ray);
}

export function drawPelvicFins(ray: RayDefinition, frame: BodyFrame, body: readonly Point[]): Markup {
  const striations = createRadialMarkings(ray.pelvicFin.radials, ray, frame);
  const contactShadow: Marking = {
    kind: 'custom',
    draw: () => strokePolylines([body], { color: ray.colors.shadow, width: 14, opacity: 0.55, blur: 6 }),
  };
  return frame
    .projectShape(ray.pelvicFin)
    .map((fin) => drawFleshyFin(fin, [...striations, contactShadow], ray))
    .join('');
}

export function drawCaudalFin(ray: RayDefinition, frame: BodyFrame, body: readonly Point[]): Markup {
  if (!ray.caudalFin) return '';
  const fin = frame.projectPoints(sampleClosedSpline(ray.caudalFin));
  return drawMedianFin(fin, ray) + drawCastShadow(body, fin, 4);
}

/** Fades the base of `fin` into the back. */
function drawDorsalFin(fin: readonly Point[], ray: RayDefinition, body: readonly Point[]): Markup {
  const base = [fin[0], fin[fin.length - 1]] as const;
  const fadeWidth = getDistance(...base) * FADE_PER_BASE_LENGTH;
  return maskLayers(drawLine(base, { color: '#000', width: fadeWidth, blur: fadeWidth * 0.25 }), [
    drawCastShadow(translatePoints(fin, [6, -8]), body, 7, 0.7),
    drawMedianFin(fin, ray),
  ]);
}

export function drawDorsalFins(ray: RayDefinition, frame: BodyFrame, body: readonly Point[]): Markup {
  return (ray.dorsalFins ?? [])
    .map((outline) => frame.projectPoints(sampleSpline(outline)))
    .map((fin) => drawDorsalFin(fin, ray, body))
    .join('');
}
