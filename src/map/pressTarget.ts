import type { Feature } from 'geojson';

import type { Coordinates } from '../lib/geo/coordinates';
import { getDistanceM } from '../lib/geo/distance';

/** Added on each side of a touch. With a pin's own size it exceeds the minimum touch target. */
export const PRESS_TOLERANCE = 12;

export interface PressTarget {
  overlayId: string;
  /** Distinct and never empty. Points are ordered by their distance from the touch. */
  featureIds: string[];
}

function getPressDistanceM({ geometry }: Feature, position: Coordinates): number {
  if (geometry.type !== 'Point') return 0;
  const [lon, lat] = geometry.coordinates;
  return getDistanceM({ lat, lon }, position);
}

/** Map engines report a feature once for each layer and tile that draws it. */
export function createPressTarget(
  overlayId: string,
  features: readonly Feature[],
  position: Coordinates,
): PressTarget {
  const featureIds = [...features]
    .sort((first, second) => getPressDistanceM(first, position) - getPressDistanceM(second, position))
    .map(({ properties }) => String(properties?.id));
  return { overlayId, featureIds: [...new Set(featureIds)] };
}
