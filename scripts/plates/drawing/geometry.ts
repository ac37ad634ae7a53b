export type Point = readonly [x: number, y: number];

/** An array of points, or the same in SVG notation: "x,y x,y". */
export type PointList = string | readonly Point[];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function parsePoints(pointList: PointList): readonly Point[] {
  if (typeof pointList !== 'string') return pointList;
  return pointList
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      if (!Number.isFinite(x) || !Number.isFinite(y)) throw new Error(`Invalid point: pair=${pair}`);
      return [x, y];
    });
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates linearly through `values`, which are evenly spaced over fractions 0 to 1. */
export function interpolateValues(values: readonly number[], fraction: number): number {
  const position = Math.min(1, Math.max(0, fraction)) * (values.length - 1);
  return interpolateNumber(values[Math.floor(position)], values[Math.ceil(position)], position % 1);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [interpolateNumber(start[0], end[0], fraction), interpolateNumber(start[1], end[1], fraction)];
}

/** Returns `count` evenly spaced numbers from `start` to `end`, inclusive. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateNumber(start, end, index / Math.max(1, count - 1)),
  );
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** `angleDeg` runs clockwise on the canvas: 0 is right, 90 is down. */
export function getPolarPoint([x, y]: Point, distance: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + Math.cos(angleRad) * distance, y + Math.sin(angleRad) * distance];
}

/** Returns the direction from `start` to `end`, as `getPolarPoint` takes it. */
export function getAngleDeg(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function translatePoints(points: PointList, [offsetX, offsetY]: Point): Point[] {
  return parsePoints(points).map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** Converts `points` from local coordinates, whose origin is `origin` and whose unit is `scaleX` by `scaleY`. */
export function transformPoints(points: PointList, origin: Point, scaleX: number, scaleY = scaleX): Point[] {
  return parsePoints(points).map(([x, y]) => [origin[0] + x * scaleX, origin[1] + y * scaleY]);
}

/** Reflects `points` in the x axis. */
export function mirrorPoints(points: PointList): Point[] {
  return parsePoints(points).map(([x, y]) => [x, -y]);
}

/** Joins `halfOutline`, whose first and last points are on the x axis, to its mirror image. */
export function buildSymmetricOutline(halfOutline: PointList): Point[] {
  return [...parsePoints(halfOutline), ...mirrorPoints(halfOutline).slice(1, -1).reverse()];
}

/** Repeats the first point, so that a stroke includes the last edge. */
export function closePolygon(polygon: readonly Point[]): Point[] {
  return [...polygon, polygon[0]];
}

export function getBounds(points: readonly Point[], padding = 0): Bounds {
  return points.reduce(
    (bounds, [x, y]) => ({
      left: Math.min(bounds.left, x - padding),
      top: Math.min(bounds.top, y - padding),
      right: Math.max(bounds.right, x + padding),
      bottom: Math.max(bounds.bottom, y + padding),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}
