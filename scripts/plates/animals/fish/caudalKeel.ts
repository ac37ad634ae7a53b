import { interpolatePoint, translatePoints, type Point } from '../../drawing/geometry';
import type { Marking } from '../../drawing/markings';

/** Returns overlays for the fleshy ridge on the side of the caudal peduncle: its shadow, body and lit edge. */
export function createCaudalKeel(start: Point, end: Point, width: number, color: string): Marking[] {
  const path = [start, ...translatePoints([interpolatePoint(start, end, 0.55)], [0, width * 0.15]), end];
  return [
    {
      kind: 'ribbons',
      paths: [translatePoints(path, [2, width * 0.6])],
      width,
      color: '#0a1018',
      opacity: 0.45,
      blur: width * 0.25,
    },
    { kind: 'ribbons', paths: [path], width: [0, width * 0.7, width, width * 0.8, 0], color, blur: 0.6 },
    {
      kind: 'ribbons',
      paths: [translatePoints(path, [0, -width * 0.32])],
      width: width * 0.28,
      color: '#e6f0f7',
      opacity: 0.6,
      blur: 0.9,
    },
  ];
}
