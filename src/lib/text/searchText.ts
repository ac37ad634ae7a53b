import { buildSpellingPattern } from './spellingPattern';

interface SearchEntry<Item> {
  item: Item;
  /** Normalised names, most important first. */
  names: readonly string[];
  /** `names`, one per line, so that one regular expression test rejects most entries. */
  joinedNames: string;
}

export type SearchIndex<Item> = readonly SearchEntry<Item>[];

/** Bounds the size of the generated regular expressions. No name is this long. */
const MAX_QUERY_LENGTH = 100;
/** A shorter term occurs inside too many unrelated words, so it matches only at the start of one. */
const MIN_INFIX_LENGTH = 3;

/** Lower-case words separated by single spaces, without accents, final sigma or doubled Greek letters. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/ς/g, 'σ')
    .replace(/([α-ω])\1/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Patterns for one query term, from the closest kind of match to the loosest. */
function compileTermPatterns(term: string): RegExp[] {
  const spelling = buildSpellingPattern(term);
  const sources = [`^${spelling}$`, `(?:^| )${spelling}(?: |$)`, `^${spelling}`, `(?:^| )${spelling}`];
  if (term.length >= MIN_INFIX_LENGTH) sources.push(spelling);
  return sources.map((source) => new RegExp(source, 'm'));
}

/** Lower is better. The kind of match decides, and the importance of the matched name breaks ties. */
function computeTermRank({ names, joinedNames }: SearchEntry<unknown>, patterns: readonly RegExp[]): number {
  const patternIndex = patterns.findIndex((pattern) => pattern.test(joinedNames));
  const nameIndex = names.findIndex((name) => patterns[patternIndex].test(name));
  return patternIndex + nameIndex / (nameIndex + 1);
}

/** `getNames` returns the names of an item, most important first. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
): SearchIndex<Item> {
  return items.map((item) => {
    const names = getNames(item).map(normalizeText);
    return { item, names, joinedNames: names.join('\n') };
  });
}

/**
 * Returns the items whose names contain every word of `query`, in any order, best match first.
 * Equal matches keep the order of `index`, and a blank query returns every item.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const normalizedQuery = normalizeText(query.slice(0, MAX_QUERY_LENGTH));
  if (normalizedQuery === '') return index.map(({ item }) => item);

  const patternsByTerm = normalizedQuery.split(' ').map(compileTermPatterns);
  const loosestPatterns = patternsByTerm.map((patterns) => patterns[patterns.length - 1]);
  return index
    .filter(({ joinedNames }) => loosestPatterns.every((pattern) => pattern.test(joinedNames)))
    .map((entry) => ({
      item: entry.item,
      rank: patternsByTerm.reduce((sum, patterns) => sum + computeTermRank(entry, patterns), 0),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
