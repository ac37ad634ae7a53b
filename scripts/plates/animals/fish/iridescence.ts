import type { Point } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';

/** Returns the reflections of a silver fish: tinted bands on the flank, and highlights around `cheekCenter`. */
export function createIridescence(cheekCenter: Point, opacity = 1): Marking[] {
  const [x, y] = cheekCenter;
  return [
    {
      kind: 'stripes',
      depths: [0.29],
      startX: x,
      width: 34,
      color: '#e2cf8e',
      opacity: 0.24 * opacity,
      blur: 10,
    },
    {
      kind: 'stripes',
      depths: [0.44],
      startX: x,
      width: 40,
      color: '#ffffff',
      opacity: 0.6 * opacity,
      blur: 10,
    },
    {
      kind: 'stripes',
      depths: [0.6],
      startX: x,
      width: 36,
      color: '#8fb4d2',
      opacity: 0.32 * opacity,
      blur: 10,
    },
    {
      kind: 'stripes',
      depths: [0.76],
      startX: x,
      width: 36,
      color: '#fff4f0',
      opacity: 0.6 * opacity,
      blur: 10,
    },
    {
      kind: 'ellipse',
      center: cheekCenter,
      radius: [32, 22],
      color: '#fffaf0',
      opacity: 0.6 * opacity,
      blur: 9,
    },
    {
      kind: 'ellipse',
      center: [x + 72, y - 22],
      radius: [18, 44],
      color: '#ffffff',
      opacity: 0.65 * opacity,
      blur: 8,
    },
    {
      kind: 'ellipse',
      center: [x + 66, y - 84],
      radius: [18, 22],
      color: '#c9ae62',
      opacity: 0.38 * opacity,
      blur: 8,
    },
  ];
}
