import { createRange, interpolateNumber, interpolatePoint, type Point } from '../../drawing/geometry';
import { createRandom } from '../../drawing/random';
import { createArc, createSampler, sampleCurve, sampleSpline, type Sampler } from '../../drawing/spline';
import type { FinDefinition } from './finDefinition';

interface FinGeometry {
  /** Spines, then soft rays, each from its base to its tip. */
  rays: Sampler[];
  freeEdge: Point[];
  /** The membrane outline, open along the base. */
  outline: Point[];
}

/** Returns the curve that lies at `fraction` of the way from `ray` to `nextRay`. */
export function interpolateRay(ray: Sampler, nextRay: Sampler, fraction: number): Sampler {
  return (position) => interpolatePoint(ray(position), nextRay(position), fraction);
}

function buildRays(fin: FinDefinition): Sampler[] {
  const { spineCount = 0, rayCount, bend = [0.06, 0.06] } = fin;
  const random = createRandom(fin.tips);
  const base = createSampler(fin.base);
  const tips = createSampler(fin.tips);
  const totalCount = spineCount + rayCount;
  // An array with one point for each ray gives the tips directly, without resampling.
  const explicitTips = typeof fin.tips !== 'string' && fin.tips.length === totalCount ? fin.tips : undefined;
  return createRange(totalCount).map((fraction, index) => {
    const jitter = fin.freeRays || index < spineCount ? 0.03 : 0.004;
    const tip = interpolatePoint(
      base(fraction),
      explicitTips?.[index] ?? tips(fraction),
      1 + random(-jitter, jitter),
    );
    return createArc(base(fraction), tip, interpolateNumber(...bend, fraction) + random(-jitter, jitter) / 2);
  });
}

function buildFreeEdge(fin: FinDefinition, rays: Sampler[]): Point[] {
  const { spineCount = 0, notchDepth = 0.22, freeRays } = fin;
  const extent = freeRays?.membraneExtent ?? 1;
  const notchCount = freeRays ? rays.length - 1 : Math.min(notchDepth > 0 ? spineCount : 0, rays.length - 1);
  const notches = rays.slice(1, notchCount + 1).flatMap((nextRay, index) => {
    const ray = rays[index];
    const getPoint = (fraction: number, depth: number): Point =>
      interpolateRay(ray, nextRay, fraction)(extent * (1 - depth));
    const innerPoints = [
      getPoint(0.3, notchDepth * 0.7),
      getPoint(0.75, notchDepth),
      getPoint(0.96, notchDepth * 0.6),
    ];
    return sampleSpline([ray(extent), ...innerPoints, nextRay(extent)]);
  });
  return [...notches, ...sampleSpline(rays.slice(notchCount).map((ray) => ray(extent)))];
}

export function buildFinGeometry(fin: FinDefinition): FinGeometry {
  const rays = buildRays(fin);
  const freeEdge = buildFreeEdge(fin, rays);
  const extent = fin.freeRays?.membraneExtent ?? 1;
  const outline = [
    ...sampleCurve(rays[0], 16, 0, extent),
    ...freeEdge,
    ...sampleCurve(rays[rays.length - 1], 16, extent, 0),
  ];
  return { rays, freeEdge, outline };
}
