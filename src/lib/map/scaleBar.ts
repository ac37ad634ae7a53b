import type { UnitSystem } from '../settings/settings';
import { getMetresPerPoint, type MapCamera } from './camera';

const ROUND_DISTANCES_M: Record<UnitSystem, readonly number[]> = {
  metric: [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20],
  // 50, 20, 10, 5, 2, 1, 0.5 and 0.2 miles, then 500, 200, 100 and 50 feet.
  imperial: [80_467, 32_187, 16_093, 8047, 3219, 1609, 805, 322, 152.4, 61, 30.5, 15.2],
};

export interface ScaleBarSize {
  distanceM: number;
  width: number;
}

/** The longest round distance that fits in `maxWidth` points. */
export function computeScaleBar(camera: MapCamera, units: UnitSystem, maxWidth: number): ScaleBarSize {
  const metresPerPoint = getMetresPerPoint(camera);
  const distancesM = ROUND_DISTANCES_M[units];
  const distanceM =
    distancesM.find((candidateM) => candidateM <= maxWidth * metresPerPoint) ?? Math.min(...distancesM);
  return { distanceM, width: distanceM / metresPerPoint };
}
