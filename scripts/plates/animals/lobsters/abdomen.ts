import { transformPoints, type Point, type PointList } from '../../drawing/geometry';
import type { Sclerite } from './lobsterDefinition';

export interface Somite {
  x: number;
  length: number;
  halfWidth: number;
}

/** The outer uropod, the inner uropod and the telson, with x measured from the base of the fan. */
const FAN_BLADES = [
  {
    kind: 'paired',
    outline: '-20,52 10,90 62,126 110,138 132,122 136,90 70,50 10,28',
    origin: [-10, 38],
    tips: '96,134 130,122 130,80',
  },
  {
    kind: 'paired',
    outline: '-14,46 40,74 104,96 140,92 154,62 148,28 70,16 0,14',
    origin: [-10, 24],
    tips: '122,90 154,68 142,26',
  },
  {
    kind: 'median',
    outline: '-14,0 -12,42 40,44 110,42 150,34 160,0',
    origin: [-10, 10],
    tips: '124,40 154,26 162,2',
  },
] as const;

/** Converts `points` from fractions of a somite's length and half width. */
export function mapToSomite(points: string, { x, length, halfWidth }: Somite): Point[] {
  return transformPoints(points, [x, 0], length, halfWidth);
}

export function createTailFan(x: number, widthScale: number, style: Partial<Sclerite>): Sclerite[] {
  const mapPoints = (points: PointList): Point[] => transformPoints(points, [x, 0], 1, widthScale);
  return FAN_BLADES.map(({ kind, outline, origin, tips }) => ({
    kind,
    outline: mapPoints(outline),
    ribs: { origin: mapPoints([origin])[0], tips: mapPoints(tips) },
    ...style,
  }));
}
