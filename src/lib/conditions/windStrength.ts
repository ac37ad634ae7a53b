import { getBeaufortForce } from './wind';

export type WindStrength = 'light' | 'moderate' | 'strong';

/** Describes the wind as a swimmer meets it: light up to force 2, strong from force 5. */
export function classifyWindStrength(windSpeedKmh: number): WindStrength {
  const force = getBeaufortForce(windSpeedKmh);
  if (force <= 2) return 'light';
  return force <= 4 ? 'moderate' : 'strong';
}
