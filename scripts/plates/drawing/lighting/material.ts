import { applyFilter } from '../filters';
import { closePolygon, getBounds, type Point } from '../geometry';
import type { Color } from '../gradients';
import { fillPolygons, strokePolylines } from '../shapes';
import { createElement, createId, type Markup } from '../svg';

type Polygons = readonly (readonly Point[])[];

export interface Material {
  color: Color;
  shadowColor: string;
  /** Strength of the specular highlight, 0 to 1. */
  gloss: number;
  /** Surface noise. A lower `frequency` gives coarser bumps. */
  bump?: { frequency: number; height: number };
}

const LIGHT_ELEVATION_DEG = 56;
const LIGHT = createElement('feDistantLight', { azimuth: 250, elevation: LIGHT_ELEVATION_DEG });
/** Diffuse (k1) and ambient (k3) weights, which leave the colour of a level surface unchanged. */
const LIGHT_WEIGHTS = { k1: 0.9, k3: 0.23 };
/** The rasteriser measures slopes in output pixels, so this value is proportional to its supersampling. */
const HEIGHT_PER_RADIUS = 5.2;
const SPECULAR_EXPONENT = 42;
const BLUR_EXTENT_SIGMAS = 2;

/** Multiplies the `lit` filter result by the diffuse light on the preceding height map and adds its highlight. */
function createLightingPass(material: Material, surfaceScale: number, smoothing: number): Markup[] {
  const specular = { specularConstant: material.gloss, specularExponent: SPECULAR_EXPONENT };
  return [
    createElement('feDiffuseLighting', { in: 'height', surfaceScale }, [LIGHT]),
    // The height map has 8 bits, so unsmoothed lighting shows contour lines.
    createElement('feGaussianBlur', { stdDeviation: smoothing }),
    createElement('feBlend', { in2: 'shadow', mode: 'screen' }),
    createElement('feComposite', { in2: 'lit', operator: 'arithmetic', ...LIGHT_WEIGHTS, result: 'lit' }),
    createElement('feSpecularLighting', { in: 'height', surfaceScale, ...specular }, [LIGHT]),
    createElement('feGaussianBlur', { stdDeviation: smoothing }),
    createElement('feComposite', { in2: 'lit', operator: 'atop', result: 'lit' }),
  ];
}

function createBumpPass(material: Material): Markup[] {
  if (!material.bump) return [];
  const noise = { type: 'fractalNoise', baseFrequency: material.bump.frequency, numOctaves: 2 };
  return [
    createElement('feTurbulence', { ...noise, result: 'height' }),
    ...createLightingPass({ ...material, gloss: material.gloss / 2 }, material.bump.height, 0.3),
  ];
}

function applyLighting(
  polygons: Polygons,
  material: Material,
  radii: readonly number[],
  layers: readonly Markup[],
): Markup {
  const { left, top, right, bottom } = getBounds(polygons.flat(), Math.max(...radii) * BLUR_EXTENT_SIGMAS);
  const region = { x: left, y: top, width: right - left, height: bottom - top };
  const roundingPasses = radii.flatMap((radius) => [
    createElement('feGaussianBlur', { in: 'SourceAlpha', stdDeviation: radius, result: 'height' }),
    ...createLightingPass(material, (radius * HEIGHT_PER_RADIUS) / Math.sqrt(radii.length), radius / 10),
  ]);
  const primitives = [
    createElement('feFlood', { 'flood-color': material.shadowColor, result: 'shadow' }),
    createElement('feOffset', { in: 'SourceGraphic', result: 'lit' }),
    ...createBumpPass(material),
    ...roundingPasses,
    createElement('feComposite', { in2: 'SourceGraphic', operator: 'atop' }),
  ];
  return applyFilter(primitives, region, layers);
}

/**
 * Draws the union of `polygons` as one surface lit from a height map, so that arms and spines join a body
 * without a seam. Each of `radii` rounds the parts that are about four times as thick. `details` are
 * clipped to the surface and lit with it.
 */
export function drawMaterialPart(
  polygons: Polygons,
  material: Material,
  radii: readonly number[],
  details: readonly Markup[] = [],
): Markup {
  const clipId = createId();
  const silhouettes = polygons.map((polygon) => fillPolygons([polygon], { color: '#000' }));
  return [
    strokePolylines(polygons.map(closePolygon), { color: material.shadowColor, width: 1.8, opacity: 0.85 }),
    createElement('clipPath', { id: clipId }, silhouettes),
    applyLighting(polygons, material, radii, [
      ...polygons.map((polygon) => fillPolygons([polygon], { color: material.color })),
      createElement('g', { 'clip-path': `url(#${clipId})` }, details),
    ]),
  ].join('');
}
