import fc from 'fast-check';

import { createSearchIndex, searchItems } from '../../../src/lib/text/searchText';

function searchNames(names: string[], query: string) {
  return searchItems(
    createSearchIndex(names, (name) => [name]),
    query,
  );
}

describe('searchItems', () => {
  it.each([
    ['letter case', 'CAPE greco', 'Cape Greco'],
    ['missing accents', 'ροφος', 'Ροφός'],
    ['misplaced accents', 'ρόφος', 'Ροφός'],
    ['Greek capitals', 'ΡΟΦΟΣ', 'Ροφός'],
    ['a medial sigma at the end', 'ροφοσ', 'Ροφός'],
    ['Greek vowels that sound alike', 'σφιρίδα', 'Σφυρίδα'],
    ['a single letter for a doubled Greek one', 'πινα', 'Πίννα'],
    ['hyphens', 'two banded', 'Two-banded'],
    ['typographic apostrophes', 'triton’s', "Triton's trumpet"],
    ['missing apostrophes', 'tritons', "Triton's trumpet"],
    ['word order', 'greco cape', 'Cape Greco'],
    ['surrounding spaces', '  cape   greco ', 'Cape Greco'],
  ])('tolerates %s', (_description, query, name) => {
    expect(searchNames(['Other', name], query)).toEqual([name]);
  });

  it.each([
    ['rofos', 'Ροφός'],
    ['rophos', 'Ροφός'],
    ['tsipoura', 'Τσιπούρα'],
    ['tsipura', 'Τσιπούρα'],
    ['xtapodi', 'Χταπόδι'],
    ['chtapodi', 'Χταπόδι'],
    ['htapodi', 'Χταπόδι'],
    ['sfirida', 'Σφυρίδα'],
    ['sfyrida', 'Σφυρίδα'],
    ['sfurida', 'Σφυρίδα'],
    ['barbouni', 'Μπαρμπούνι'],
    ['mparmpouni', 'Μπαρμπούνι'],
    ['ksifias', 'Ξιφίας'],
    ['skathari', 'Σκαθάρι'],
    ['ska8ari', 'Σκαθάρι'],
    ['sthra', 'Στήρα'],
    ['fangri', 'Φαγκρί'],
    ['fagkri', 'Φαγκρί'],
    ['drakena', 'Δράκαινα'],
    ['leontopsaro', 'Λεοντόψαρο'],
    ['rossos', 'Ρώσσος'],
    ['ayia napa', 'Αγία Νάπα'],
  ])('matches %s to %s at every keystroke from the second', (query, name) => {
    const prefixes = [...query].map((_letter, index) => query.slice(0, index + 2));

    expect(prefixes.filter((prefix) => searchNames([name], prefix).length === 0)).toEqual([]);
  });

  it('requires every word of the query', () => {
    expect(searchNames(['Cape Greco', 'Cape Pyla'], 'cape pyla')).toEqual(['Cape Pyla']);
  });

  it('ranks a whole name, then a whole word, a name prefix, a word prefix and an infix', () => {
    const names = ['Embayment', 'Old Bayside', 'Bayside', 'Coral Bay', 'Bay'];

    expect(searchNames(names, 'bay')).toEqual(['Bay', 'Coral Bay', 'Bayside', 'Old Bayside', 'Embayment']);
  });

  it('matches a two-letter term only at the start of a word', () => {
    expect(searchNames(['Pyla', 'Lara'], 'la')).toEqual(['Lara']);
  });

  it('keeps the index order for equal matches', () => {
    expect(searchNames(['Lara Bay', 'Coral Bay'], 'bay')).toEqual(['Lara Bay', 'Coral Bay']);
  });

  it('distinguishes doubled digits', () => {
    expect(searchNames(['Reef 1', 'Reef 11'], 'reef 11')).toEqual(['Reef 11']);
  });

  it('returns every item for a blank query', () => {
    expect(searchNames(['Pyla', 'Lara'], '  ')).toEqual(['Pyla', 'Lara']);
  });

  it('does not interpret regular expression syntax', () => {
    expect(searchNames(['Lara'], 'l.r[a')).toEqual([]);
  });

  it('finds nothing for an oversized query', () => {
    expect(searchNames(['Lara'], 'i'.repeat(1_000_000))).toEqual([]);
  });

  it('finds any name by its own text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 15 }), (name) => {
        expect(searchNames([name], name)).toEqual([name]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
