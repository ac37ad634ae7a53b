import type { Bounds } from '../drawing/geometry';
import { createElement, createId, type Markup } from '../drawing/svg';

export interface Mottling {
  /** `patches` are irregular areas; `veins` form a network of thin lines. */
  pattern: keyof typeof PATTERNS;
  color: string;
  opacity: number;
  /** A lower value gives a coarser pattern. */
  frequency: number;
}

/** Alpha is `slope` times the noise plus `intercept`. */
const PATTERNS = {
  patches: { type: 'fractalNoise', numOctaves: 4, slope: 8, intercept: -4.1 },
  veins: { type: 'turbulence', numOctaves: 1, slope: -13, intercept: 1.2 },
};

/** Covers `bounds` with a noise pattern. The caller clips it. */
export function drawMottling(
  { left, top, right, bottom }: Bounds,
  { pattern, color, opacity, frequency }: Mottling,
): Markup {
  const id = createId();
  const { slope, intercept, ...noise } = PATTERNS[pattern];
  const region = { x: left, y: top, width: right - left, height: bottom - top };
  return (
    createElement(
      'filter',
      { id, filterUnits: 'userSpaceOnUse', 'color-interpolation-filters': 'sRGB', ...region },
      [
        createElement('feTurbulence', { ...noise, baseFrequency: frequency }),
        createElement('feComponentTransfer', {}, [
          createElement('feFuncA', { type: 'linear', slope, intercept }),
        ]),
        createElement('feComposite', { in: 'SourceGraphic', operator: 'in' }),
      ],
    ) + createElement('rect', { ...region, fill: color, 'fill-opacity': opacity, filter: `url(#${id})` })
  );
}
