import type { Species } from '../../lib/species/species';
import { createSpeciesIndex } from '../../lib/species/speciesSearch';
import { CEPHALOPODS } from './groups/cephalopods';
import { COASTAL_FISH } from './groups/coastalFish';
import { GROUPERS } from './groups/groupers';
import { INVASIVE_FISH } from './groups/invasiveFish';
import { OTHER_INVERTEBRATES } from './groups/otherInvertebrates';
import { OTHER_VERTEBRATES } from './groups/otherVertebrates';
import { PELAGIC_FISH } from './groups/pelagicFish';
import { SEABREAMS } from './groups/seabreams';
import { SHARKS_AND_RAYS } from './groups/sharksAndRays';

/** In guide order: related species are adjacent, and the usual catches come first. */
export const SPECIES: readonly Species[] = [
  ...GROUPERS,
  ...SEABREAMS,
  ...COASTAL_FISH,
  ...INVASIVE_FISH,
  ...PELAGIC_FISH,
  ...CEPHALOPODS,
  ...OTHER_INVERTEBRATES,
  ...SHARKS_AND_RAYS,
  ...OTHER_VERTEBRATES,
];

export const SPECIES_SEARCH_INDEX = createSpeciesIndex(SPECIES);

const SPECIES_BY_ID = new Map(SPECIES.map((species) => [species.id, species]));

export function findSpecies(speciesId: string): Species | undefined {
  return SPECIES_BY_ID.get(speciesId);
}
