import { clipLayers, groupLayers } from '../../drawing/compositing';
import { createRange, getDistance, interpolateValues, translatePoints } from '../../drawing/geometry';
import { buildSpot } from '../../drawing/patterns';
import { createRandom } from '../../drawing/random';
import { buildRibbon, drawRibbon, drawRibbons } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { offsetCurve, sampleCurve, type Sampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { FreeRays, ResolvedFin } from './finDefinition';
import { interpolateRay } from './finGeometry';

/** Fraction of a soft ray at which it divides. */
const BRANCH_START = 0.45;

function getRayLength(ray: Sampler): number {
  return getDistance(ray(0), ray(1));
}

export function drawSoftRays(rays: Sampler[], fin: ResolvedFin): Markup {
  const pairs = rays.slice(1).map((nextRay, index) => [rays[index], nextRay] as const);
  const folds = pairs.map((pair) => [
    ...sampleCurve(pair[0], 12),
    ...sampleCurve(interpolateRay(...pair, 0.36), 12, 1, 0),
  ]);
  const ridges = pairs.map((pair) => [
    ...sampleCurve(interpolateRay(...pair, 0.58), 12),
    ...sampleCurve(interpolateRay(...pair, 0.84), 12, 1, 0),
  ]);
  const branches = pairs.map((pair) =>
    buildRibbon(interpolateRay(...pair, 0.5), [0, 0, 1, 1.1], BRANCH_START),
  );
  return groupLayers({ opacity: fin.rayOpacity }, [
    fillPolygons(folds, { color: fin.rayColor, opacity: 0.2, blur: 1 }),
    fillPolygons(ridges, { color: fin.highlightColor, opacity: 0.24, blur: 0.7 }),
    fillPolygons(branches, { color: fin.rayColor, opacity: 0.4 }),
    drawRibbons(rays, { color: fin.rayColor, width: [2, 2, 0.9], opacity: 0.62 }),
  ]);
}

export function drawSpines(
  spines: Sampler[],
  { spineWidth = 5.5, rayColor, highlightColor }: ResolvedFin,
): Markup {
  const litEdges = spines.map((spine) =>
    offsetCurve(spine, (fraction) => spineWidth * 0.12 * (1 - fraction)),
  );
  return (
    fillPolygons(
      spines.map((spine) => buildRibbon(spine, [spineWidth, spineWidth * 0.7, 0.9], 0, 1.03)),
      { color: rayColor, opacity: 0.9 },
    ) +
    drawRibbons(litEdges, {
      color: highlightColor,
      width: [spineWidth * 0.45, spineWidth * 0.32, 0.4],
      opacity: 0.7,
    })
  );
}

export function drawRaySpots(rays: Sampler[], { raySpots, tips }: ResolvedFin): Markup {
  if (!raySpots) return '';
  const { color, radius, spacing, opacity = 0.85 } = raySpots;
  const random = createRandom(tips);
  const spots = rays.flatMap((ray) => {
    const count = Math.round(getRayLength(ray) / spacing);
    return createRange(count, 0.2, 0.92).map((fraction) =>
      buildSpot(ray(fraction + random(-0.25, 0.25) / count), radius * random(0.65, 1.25), 0.2, random),
    );
  });
  return fillPolygons(spots, { color, opacity, blur: radius * 0.2 });
}

export function drawFreeRay(ray: Sampler, freeRays: FreeRays, fin: ResolvedFin): Markup {
  const { widths, bandColor, bandPeriod } = freeRays;
  const random = createRandom(ray(1));
  const phase = random(0, 2 * Math.PI);
  const ribbon = buildRibbon(
    ray,
    (fraction) => interpolateValues(widths, fraction) * (1 + 0.1 * Math.sin(fraction * 26 + phase)),
  );
  const period = bandPeriod / getRayLength(ray);
  const bands = Array.from({ length: Math.ceil(1 / period) }, (_, index) => {
    const start = (index + random(0.3, 0.42)) * period;
    return buildRibbon(ray, [Math.max(...widths) * 2], start, start + period * random(0.5, 0.64));
  });
  return [
    fillPolygons([ribbon], { color: fin.highlightColor }),
    clipLayers(ribbon, [
      fillPolygons(bands, { color: bandColor, blur: 1.5 }),
      strokePolylines([translatePoints(ribbon, [-2, -2])], {
        color: fin.rayColor,
        width: 4,
        opacity: 0.45,
        blur: 1.2,
      }),
    ]),
    strokePolylines([ribbon], { color: fin.rayColor, width: 0.9, opacity: 0.7 }),
    drawRibbon(ray, { color: fin.highlightColor, width: [2.6, 0.8], opacity: 0.55 }),
  ].join('');
}
