import { SPECIES, SPECIES_SEARCH_INDEX } from '../../../src/data/species/speciesCatalog';
import { searchSpecies, type SpeciesFilter } from '../../../src/lib/species/speciesSearch';

function searchIds(query: string, filter?: SpeciesFilter) {
  return searchSpecies(SPECIES_SEARCH_INDEX, query, filter).map(({ id }) => id);
}

describe('searchSpecies', () => {
  it.each([
    ['English', 'white seabream'],
    ['Greek', 'Σαργός'],
    ['Cypriot', 'Σορκός'],
    ['Latin', 'Diplodus sargus'],
    ['transliterated Greek', 'sargos'],
    ['transliterated Cypriot', 'sorkos'],
  ])('finds a species by its %s name', (_language, query) => {
    expect(searchIds(query)).toEqual(['diplodus-sargus']);
  });

  it('finds both pufferfishes by their alias', () => {
    expect(searchIds('pufferfish').sort()).toEqual(['lagocephalus-sceleratus', 'torquigener-flavimaculosus']);
  });

  it('ranks a Greek name above the same Cypriot name of another species', () => {
    expect(searchIds('palamida')).toEqual(['sarda-sarda', 'euthynnus-alletteratus']);
  });

  it('ranks every species first for its own English name', () => {
    expect(SPECIES.map(({ name }) => searchIds(name.en)[0])).toEqual(SPECIES.map(({ id }) => id));
  });

  it.each([
    ['all', 68],
    ['protected', 14],
    ['invasive', 13],
    ['dangerous', 16],
  ] as const)('lists %s species: %d', (filter, expectedCount) => {
    expect(searchIds('', filter)).toHaveLength(expectedCount);
  });

  it('applies the query and the filter together', () => {
    expect(searchIds('urchin', 'protected')).toEqual(['centrostephanus-longispinus']);
  });
});
