import type { Marking } from './markings';
import { createElement, createId } from './svg';

interface Mottling {
  color: string;
  opacity: number;
  /** Typical distance between patches. */
  wavelength: number;
  /** Noise level, 0 to 1, above which the colour appears. 0.5 covers half of the area. */
  threshold: number;
  /** About 3 gives soft clouds, and about 20 gives hard edges. */
  contrast: number;
}

/** Returns a marking that covers a part with fractal patches of pigment. */
export function createMottling({ color, opacity, wavelength, threshold, contrast }: Mottling): Marking {
  return {
    kind: 'custom',
    draw: ({ bounds: { left, top, right, bottom } }) => {
      const id = createId();
      const region = { x: left, y: top, width: right - left, height: bottom - top };
      const filter = createElement(
        'filter',
        { id, filterUnits: 'userSpaceOnUse', 'color-interpolation-filters': 'sRGB', ...region },
        [
          createElement('feTurbulence', {
            type: 'fractalNoise',
            baseFrequency: 1 / wavelength,
            numOctaves: 4,
            seed: wavelength,
          }),
          createElement('feColorMatrix', {
            values: `0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 ${contrast} ${0.5 - contrast * threshold}`,
          }),
          createElement('feComposite', { in: 'SourceGraphic', operator: 'in' }),
        ],
      );
      return filter + createElement('rect', { ...region, fill: color, opacity, filter: `url(#${id})` });
    },
  };
}
