import { createRange, getBounds, interpolateNumber, type Bounds, type Point } from './geometry';

/** Body coordinates of an outline. Depth is 0 on the upper edge and 1 on the lower edge at each x. */
export interface Profile {
  bounds: Bounds;
  getPoint: (x: number, depth: number) => Point;
}

const CONTOUR_POINT_COUNT = 61;

function findCrossings(polygon: readonly Point[], x: number): number[] {
  return polygon.flatMap(([startX, startY], index) => {
    const [endX, endY] = polygon[(index + 1) % polygon.length];
    const isCrossing = Math.min(startX, endX) <= x && x < Math.max(startX, endX);
    return isCrossing ? [interpolateNumber(startY, endY, (x - startX) / (endX - startX))] : [];
  });
}

export function createProfile(polygon: readonly Point[]): Profile {
  const bounds = getBounds(polygon);
  const crossingsByColumn = new Map<number, number[]>();
  return {
    bounds,
    getPoint: (x, depth) => {
      const column = Math.min(bounds.right - 0.01, Math.max(bounds.left, Math.round(x)));
      const crossings = crossingsByColumn.get(column) ?? findCrossings(polygon, column);
      crossingsByColumn.set(column, crossings);
      return [x, interpolateNumber(Math.min(...crossings), Math.max(...crossings), depth)];
    },
  };
}

/** Returns the line of constant `depth`, which follows the upper and lower edges. */
export function buildContour(
  profile: Profile,
  depth: number,
  startX = profile.bounds.left,
  endX = profile.bounds.right,
): Point[] {
  return createRange(CONTOUR_POINT_COUNT, startX, endX).map((x) => profile.getPoint(x, depth));
}

/** Returns the vertical extent of `polygon` at 40% of its length, where most bodies are deepest. */
export function getThickness(polygon: readonly Point[]): number {
  const { bounds, getPoint } = createProfile(polygon);
  const x = bounds.left + (bounds.right - bounds.left) * 0.4;
  return getPoint(x, 1)[1] - getPoint(x, 0)[1];
}
