import { groupLayers } from './compositing';
import { applyFilter, getFilterRegion } from './filters';
import type { Bounds } from './geometry';
import { createElement, type Markup } from './svg';

export interface Mottling {
  /** `patches`, the default, are irregular areas; `veins` form a network of thin lines. */
  pattern?: keyof typeof PATTERNS;
  color: string;
  opacity: number;
  /** Typical distance between patches. */
  wavelength: number;
  /** Noise level, 0 to 1, at the edge of the colour. At 0.5, patches cover half of the area. */
  threshold?: number;
  /** About 3 gives soft edges, and about 20 gives hard edges. A negative value inverts the pattern. */
  contrast?: number;
}

const PATTERNS = {
  patches: { type: 'fractalNoise', numOctaves: 4, threshold: 0.575, contrast: 8 },
  veins: { type: 'turbulence', numOctaves: 1, threshold: 0.054, contrast: -13 },
};

/** Covers `bounds` with fractal pigment. The caller clips it. */
export function drawMottling(bounds: Bounds, mottling: Mottling): Markup {
  const { pattern = 'patches', color, opacity, wavelength } = mottling;
  const { type, numOctaves, threshold, contrast } = { ...PATTERNS[pattern], ...mottling };
  const region = getFilterRegion(bounds, 0);
  const primitives = [
    createElement('feTurbulence', { type, numOctaves, baseFrequency: 1 / wavelength, seed: wavelength }),
    createElement('feColorMatrix', {
      values: `0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 ${contrast} ${0.5 - contrast * threshold}`,
    }),
    createElement('feComposite', { in: 'SourceGraphic', operator: 'in' }),
  ];
  return groupLayers({ opacity }, [
    applyFilter(primitives, region, [createElement('rect', { ...region, fill: color })]),
  ]);
}
