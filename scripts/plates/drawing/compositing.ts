import type { Point } from './geometry';
import { CANVAS, createElement, createId, formatPath, type Markup } from './svg';

export function clipLayersToUnion(
  polygons: readonly (readonly Point[])[],
  layers: readonly Markup[],
): Markup {
  const id = createId();
  const paths = polygons.map((polygon) => createElement('path', { d: `${formatPath(polygon)}Z` }));
  return (
    createElement('clipPath', { id }, paths) + createElement('g', { 'clip-path': `url(#${id})` }, layers)
  );
}

export function clipLayers(polygon: readonly Point[], layers: readonly Markup[]): Markup {
  return clipLayersToUnion([polygon], layers);
}

/** Makes `layers` transparent where `mask` is painted black. A blurred or graded mask fades them. */
export function maskLayers(mask: Markup, layers: readonly Markup[]): Markup {
  const id = createId();
  const region = { x: 0, y: 0, width: CANVAS.right, height: CANVAS.bottom };
  const background = createElement('rect', { ...region, fill: '#fff' });
  return (
    createElement('mask', { id, maskUnits: 'userSpaceOnUse', ...region }, [background, mask]) +
    createElement('g', { mask: `url(#${id})` }, layers)
  );
}

/** `transform` is an SVG transform list, such as "rotate(20 600 375)". */
export function groupLayers(
  attributes: { transform?: string; opacity?: number },
  layers: readonly Markup[],
): Markup {
  return createElement('g', attributes, layers);
}
