import { clipLayers } from '../../drawing/compositing';
import { drawGrain } from '../../drawing/filters';
import { getBounds } from '../../drawing/geometry';
import { drawMarkings } from '../../drawing/markings';
import { drawRibbons } from '../../drawing/ribbon';
import { drawLine, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { sampleCurve, sampleSpline, type Sampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { ResolvedFin } from './finDefinition';
import { buildFinGeometry } from './finGeometry';
import { drawFreeRay, drawRaySpots, drawSoftRays, drawSpines } from './finRays';

/** In a fin without notches, the spines end inside the membrane at this fraction of the ray length. */
const EMBEDDED_SPINE_EXTENT = 0.75;

/** `sheathColor` is the skin that covers the base of the rays and joins the fin to the body. */
export function drawFin(fin: ResolvedFin, outlineColor: string, sheathColor?: string): Markup {
  const { spineCount = 0, margins = [], leadingEdge, freeRays } = fin;
  const { rays, freeEdge, outline } = buildFinGeometry(fin);
  const membrane = [...outline, ...sampleSpline(fin.base).reverse()];
  const spineExtent = fin.notchDepth === 0 ? EMBEDDED_SPINE_EXTENT : 1;
  const spines = rays.slice(0, spineCount).map(
    (ray): Sampler =>
      (fraction) =>
        ray(fraction * spineExtent),
  );
  return [
    fillPolygons([membrane], { color: fin.membraneColor, opacity: fin.opacity }),
    clipLayers(membrane, [
      strokePolylines([freeEdge], { color: fin.highlightColor, width: 44, opacity: 0.16, blur: 12 }),
      drawLine(fin.base, { color: fin.rayColor, width: 44, opacity: 0.35, blur: 12 }),
      drawRibbons(spines, { color: fin.rayColor, width: [15, 5], opacity: 0.3, blur: 2 }),
      drawSoftRays(rays.slice(spineCount), fin),
      drawGrain(getBounds(membrane), 0.12, 0.12),
      drawMarkings(membrane, fin.markings),
      drawRaySpots(rays, fin),
      ...margins.map((margin) => strokePolylines([freeEdge], margin)),
    ]),
    strokePolylines([outline], { color: outlineColor, width: 1.3, opacity: 0.8 }),
    freeRays ? rays.map((ray) => drawFreeRay(ray, freeRays, fin)).join('') : drawSpines(spines, fin),
    clipLayers(membrane, [
      leadingEdge ? strokePolylines([sampleCurve(rays[0], 16)], leadingEdge) : '',
      sheathColor ? drawLine(fin.base, { color: sheathColor, width: 24, opacity: 0.65, blur: 4 }) : '',
    ]),
  ].join('');
}
