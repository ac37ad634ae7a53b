import Flatbush from 'flatbush';

import type { Coordinates } from './coordinates';
import { METRES_PER_LATITUDE_DEGREE } from './distance';
import { METRES_PER_LONGITUDE_DEGREE } from './segment';

/** Every query tests bounding boxes only, so it returns candidates for an exact test. */
export interface SpatialIndex<T> {
  findNearest(position: Coordinates): T | undefined;
  findWithin(position: Coordinates, radiusM: number): T[];
  /** The items on the ray from `position` due east. */
  findEastOf(position: Coordinates): T[];
}

function getX({ lon }: Coordinates): number {
  return lon * METRES_PER_LONGITUDE_DEGREE;
}

function getY({ lat }: Coordinates): number {
  return lat * METRES_PER_LATITUDE_DEGREE;
}

export function createSpatialIndex<T>(
  items: readonly T[],
  getVertices: (item: T) => readonly Coordinates[],
): SpatialIndex<T> {
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const vertices = getVertices(item);
    const xs = vertices.map(getX);
    const ys = vertices.map(getY);
    tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  tree.finish();

  const getItem = (index: number): T => items[index];
  return {
    findNearest: (position) => tree.neighbors(getX(position), getY(position), 1).map(getItem).at(0),
    findWithin: (position, radiusM) =>
      tree.neighbors(getX(position), getY(position), Infinity, radiusM).map(getItem),
    findEastOf: (position) =>
      tree.search(getX(position), getY(position), Infinity, getY(position)).map(getItem),
  };
}
