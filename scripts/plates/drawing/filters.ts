import type { Bounds } from './geometry';
import { CANVAS, createElement, createId, type Markup } from './svg';

const DISTORTIONS = {
  rough: { frequency: 0.09, scale: 8 },
  mottled: { frequency: 0.05, scale: 28 },
  wavy: { frequency: 0.022, scale: 14 },
};

const DISTORTION_BLUR = 0.8;
const BLUR_EXTENT_SIGMAS = 3;

export interface Effects {
  /** Standard deviation of a Gaussian blur. */
  blur?: number;
  /** Displaces edges with noise. */
  distortion?: keyof typeof DISTORTIONS;
}

type FilterRegion = Record<'x' | 'y' | 'width' | 'height', number>;

export function getFilterRegion(bounds: Bounds, padding: number): FilterRegion {
  const x = Math.max(CANVAS.left, Math.floor(bounds.left - padding));
  const y = Math.max(CANVAS.top, Math.floor(bounds.top - padding));
  return {
    x,
    y,
    width: Math.min(CANVAS.right, Math.ceil(bounds.right + padding)) - x,
    height: Math.min(CANVAS.bottom, Math.ceil(bounds.bottom + padding)) - y,
  };
}

export function applyFilter(
  primitives: readonly Markup[],
  region: FilterRegion,
  layers: readonly Markup[],
): Markup {
  const id = createId();
  const attributes = { id, filterUnits: 'userSpaceOnUse', 'color-interpolation-filters': 'sRGB', ...region };
  return (
    createElement('filter', attributes, primitives) + createElement('g', { filter: `url(#${id})` }, layers)
  );
}

function createNoise(frequency: number): Markup {
  return createElement('feTurbulence', { type: 'fractalNoise', baseFrequency: frequency, numOctaves: 2 });
}

/** Render time is proportional to the area of `bounds`, which must contain `layers`. */
export function applyEffects(
  { blur, distortion }: Effects,
  layers: readonly Markup[],
  bounds = CANVAS,
): Markup {
  if (!blur && !distortion) return layers.join('');
  const deviation = blur ?? DISTORTION_BLUR;
  const blurPrimitive = createElement('feGaussianBlur', { stdDeviation: deviation });
  const padding = deviation * BLUR_EXTENT_SIGMAS;
  if (!distortion) return applyFilter([blurPrimitive], getFilterRegion(bounds, padding), layers);

  const { frequency, scale } = DISTORTIONS[distortion];
  const displacement = createElement('feDisplacementMap', {
    in: 'SourceGraphic',
    scale,
    xChannelSelector: 'R',
    yChannelSelector: 'G',
  });
  return applyFilter(
    [createNoise(frequency), displacement, blurPrimitive],
    getFilterRegion(bounds, padding + scale),
    layers,
  );
}

/** Covers `bounds` with dark speckles. A lower `frequency` gives a coarser texture. */
export function drawGrain(bounds: Bounds, opacity: number, frequency = 0.35): Markup {
  if (opacity === 0) return '';
  const region = getFilterRegion(bounds, 0);
  const noiseToAlpha = createElement('feColorMatrix', {
    values: '0 0 0 0 0.1  0 0 0 0 0.07  0 0 0 0 0.04  1.8 0 0 0 -0.75',
  });
  return createElement('g', { opacity }, [
    applyFilter([createNoise(frequency), noiseToAlpha], region, [createElement('rect', region)]),
  ]);
}
