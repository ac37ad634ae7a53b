import type { Species } from '../species/species';
import type { Catch } from './catch';
import { MM_PER_CM } from './measures';

export type SizeCheck = Pick<Catch, 'sizeVerdict' | 'minSizeMm'>;

/** Protection takes precedence over size. A length equal to the minimum is `ok`. */
export function checkSize(species: Species, lengthMm: number): SizeCheck {
  if (species.isProtected) return { sizeVerdict: 'protected', minSizeMm: null };
  if (species.minSizeCm === null) return { sizeVerdict: 'no_minimum', minSizeMm: null };
  return checkMinimumSize(Math.round(species.minSizeCm * MM_PER_CM), lengthMm);
}

/** For a species that is not in the guide: applies the rule stored with the catch, if there is one. */
export function recheckSize(storedCheck: SizeCheck | undefined, lengthMm: number): SizeCheck {
  if (storedCheck?.minSizeMm) return checkMinimumSize(storedCheck.minSizeMm, lengthMm);
  return { sizeVerdict: storedCheck?.sizeVerdict ?? 'no_minimum', minSizeMm: null };
}

function checkMinimumSize(minSizeMm: number, lengthMm: number): SizeCheck {
  return { sizeVerdict: lengthMm < minSizeMm ? 'undersize' : 'ok', minSizeMm };
}
