import { isInSeason } from '../time/season';
import type { Species } from './species';

/** The strictest rule that applies to a species. No status means "legal": other rules always apply too. */
export type TakeStatus = 'protected' | 'closedSeason' | 'spearingUnconfirmed' | 'minimumSize' | 'noMinimum';

export function getTakeStatus(species: Species, timeMs: number): TakeStatus {
  if (species.isProtected) return 'protected';
  if (species.closedSeasons.some((season) => isInSeason(season, timeMs))) return 'closedSeason';
  if (species.isSpearingUnconfirmed) return 'spearingUnconfirmed';
  return species.minSizeCm === null ? 'noMinimum' : 'minimumSize';
}
