import { createSearchIndex, searchItems, type SearchIndex } from '../text/searchText';
import type { Species } from './species';

export const SPECIES_FILTERS = ['all', 'protected', 'invasive', 'dangerous'] as const;

export type SpeciesFilter = (typeof SPECIES_FILTERS)[number];

const FILTER_PREDICATES: Record<SpeciesFilter, (species: Species) => boolean> = {
  all: () => true,
  protected: ({ isProtected }) => isProtected,
  invasive: ({ isInvasive }) => isInvasive,
  dangerous: ({ dangers }) => dangers.length > 0,
};

export function createSpeciesIndex(speciesList: readonly Species[]): SearchIndex<Species> {
  return createSearchIndex(speciesList, ({ name, nameCypriot, nameLatin, searchAliases }) =>
    [name.en, name.el, nameCypriot, nameLatin, ...searchAliases].filter((text) => text !== null),
  );
}

export function searchSpecies(
  index: SearchIndex<Species>,
  query: string,
  filter: SpeciesFilter = 'all',
): Species[] {
  return searchItems(index, query).filter(FILTER_PREDICATES[filter]);
}
