import { millisecondsInDay } from 'date-fns/constants';

import type { Species } from '../species/species';
import { isInSeason } from '../time/season';
import { isProhibited, type Catch } from './catch';
import { compareCatches, selectCatchesBetween, type CatchList } from './catchList';

/** A reason, besides the size verdict, why a catch is not known to be legal. */
export type CatchWarning =
  | 'closed_season'
  | 'bag_limit'
  | 'spearing_unconfirmed'
  | 'unlisted_species'
  | 'implausible_size'
  | 'closed_zone'
  | 'outside_hours'
  | 'time_unconfirmed';

/** Whether the rules of the species forbid keeping the catch. */
export function isForbiddenToKeep(record: Catch, warnings: readonly CatchWarning[]): boolean {
  return isProhibited(record) || warnings.includes('closed_season') || warnings.includes('bag_limit');
}

/** Whether the 24 hours before `record` already hold the allowed number of its species. */
function exceedsBagLimit(record: Catch, { dailyBagLimit }: Species, catches: CatchList): boolean {
  if (!dailyBagLimit) return false;
  const endMs = record.caughtAtMs + 1;
  const earlierCatches = selectCatchesBetween(catches, endMs - millisecondsInDay, endMs).filter(
    (other) => other.speciesId === record.speciesId && compareCatches(other, record) > 0,
  );
  return earlierCatches.length >= dailyBagLimit.count;
}

export function listCatchWarnings(
  record: Catch,
  species: Species | undefined,
  catches: CatchList,
): CatchWarning[] {
  if (!species) return ['unlisted_species'];
  const warnings: CatchWarning[] = [];
  if (species.closedSeasons.some((season) => isInSeason(season, record.caughtAtMs))) {
    warnings.push('closed_season');
  }
  if (exceedsBagLimit(record, species, catches)) warnings.push('bag_limit');
  if (species.isSpearingUnconfirmed) warnings.push('spearing_unconfirmed');
  return warnings;
}

/** Also warns when a backdated `draft` puts a later catch over the bag limit. `catches` includes `draft`. */
export function listDraftWarnings(
  draft: Catch,
  species: Species | undefined,
  catches: CatchList,
): CatchWarning[] {
  const warnings = listCatchWarnings(draft, species, catches);
  if (!species || warnings.includes('bag_limit')) return warnings;
  const affectsLaterCatch = selectCatchesBetween(
    catches,
    draft.caughtAtMs,
    draft.caughtAtMs + millisecondsInDay,
  ).some((other) => other.speciesId === draft.speciesId && exceedsBagLimit(other, species, catches));
  return affectsLaterCatch ? [...warnings, 'bag_limit'] : warnings;
}
