import type { Species } from '../../lib/species/species';

const SPECIES_DEFAULTS = {
  nameCypriot: null,
  searchAliases: [],
  lengthMeasure: 'total',
  minSizeCm: null,
  isMinSizeUnconfirmed: false,
  isProtected: false,
  isInvasive: false,
  isSpearingUnconfirmed: false,
  dangers: [],
  dailyBagLimit: null,
  closedSeasons: [],
  hasRestrictedDays: false,
  lengthWeight: null,
  maxDepthM: null,
  lookAlikeIds: [],
  distinguishingMarks: null,
  dangerNote: null,
  ruleNote: null,
} satisfies Partial<Species>;

type SpeciesDefinition = Partial<Species> & Omit<Species, keyof typeof SPECIES_DEFAULTS>;

/** Lets a dataset entry state only the fields that apply to it. */
export function defineSpecies(definition: SpeciesDefinition): Species {
  return { ...SPECIES_DEFAULTS, ...definition };
}
