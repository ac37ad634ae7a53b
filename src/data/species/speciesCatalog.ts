import type { Species, SpeciesGroup } from '../../lib/species/species';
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
export const SPECIES_GROUPS: readonly SpeciesGroup[] = [
  { title: { en: 'Groupers', el: 'Ροφοειδή' }, members: GROUPERS },
  { title: { en: 'Seabreams', el: 'Σπαροειδή' }, members: SEABREAMS },
  { title: { en: 'Reef and shore fish', el: 'Πετρόψαρα και παράκτια' }, members: COASTAL_FISH },
  { title: { en: 'Fish from the Red Sea', el: 'Ψάρια από την Ερυθρά' }, members: INVASIVE_FISH },
  { title: { en: 'Open-water fish', el: 'Πελαγίσια ψάρια' }, members: PELAGIC_FISH },
  { title: { en: 'Octopus, cuttlefish and squid', el: 'Κεφαλόποδα' }, members: CEPHALOPODS },
  { title: { en: 'Other invertebrates', el: 'Άλλα ασπόνδυλα' }, members: OTHER_INVERTEBRATES },
  { title: { en: 'Sharks and rays', el: 'Καρχαρίες και σαλάχια' }, members: SHARKS_AND_RAYS },
  {
    title: { en: 'Seahorse, turtles and seal', el: 'Ιππόκαμπος, χελώνες και φώκια' },
    members: OTHER_VERTEBRATES,
  },
];

export const SPECIES: readonly Species[] = SPECIES_GROUPS.flatMap(({ members }) => members);

export const SPECIES_SEARCH_INDEX = createSpeciesIndex(SPECIES);

const SPECIES_BY_ID = new Map(SPECIES.map((species) => [species.id, species]));

export function findSpecies(speciesId: string): Species | undefined {
  return SPECIES_BY_ID.get(speciesId);
}

export function listLookAlikes({ lookAlikeIds }: Species): Species[] {
  return lookAlikeIds.flatMap((speciesId) => findSpecies(speciesId) ?? []);
}
