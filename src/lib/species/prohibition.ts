import { isInSeason } from '../time/season';
import type { Species } from './species';

/** A reason not to spear a species at any size. */
export type Prohibition = 'protected' | 'closedSeason' | 'spearingUnconfirmed';

/** Returns the strictest prohibition. Null does not mean legal: sizes, limits, hours and zones still apply. */
export function findProhibition(species: Species, timeMs: number): Prohibition | null {
  if (species.isProtected) return 'protected';
  if (species.closedSeasons.some((season) => isInSeason(season, timeMs))) return 'closedSeason';
  return species.isSpearingUnconfirmed ? 'spearingUnconfirmed' : null;
}
