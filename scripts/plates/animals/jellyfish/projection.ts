import { getPolarPoint, parsePoints, type Point, type PointList } from '../../drawing/geometry';
import type { JellyfishDefinition } from './jellyfishDefinition';

export function mapToCanvas(points: PointList, { origin, axisDeg }: JellyfishDefinition): Point[] {
  return parsePoints(points).map(([x, y]) =>
    getPolarPoint(getPolarPoint(origin, x, axisDeg), y, axisDeg + 90),
  );
}
