/**
 * The Greek spellings that a typed letter or digraph may stand for. People transliterate by sound
 * (sfirida), by shape (sfyrida, 8alassa) or by keyboard position (sfurida), and mix these in one word.
 */
const GREEK_SPELLINGS: Readonly<Partial<Record<string, string>>> = {
  a: 'α',
  b: 'β|μπ',
  c: 'κ|χ',
  d: 'δ|ντ',
  e: 'ε|αι',
  f: 'φ|υ',
  g: 'γκ|γ',
  h: 'χ|η',
  i: 'ι|η|υ|ει|οι',
  j: 'τζ|ξ',
  k: 'κ',
  l: 'λ',
  m: 'μ',
  n: 'ν',
  o: 'ο|ω',
  p: 'π',
  r: 'ρ',
  s: 'σ',
  t: 'τ',
  u: 'ου|υ',
  v: 'β|υ',
  w: 'ω',
  x: 'χ|ξ',
  y: 'υ|γι|γ',
  z: 'ζ',
  3: 'ξ',
  8: 'θ',
  ch: 'χ|τσ',
  dh: 'δ|δη',
  kh: 'χ|κη',
  ks: 'ξ|κσ',
  mb: 'μπ|μβ',
  nd: 'ντ|νδ',
  ng: 'γκ|γ',
  ph: 'φ|πη',
  ps: 'ψ',
  th: 'θ|τη|δ',
  // Greek vowels that sound alike, and are therefore often misspelt.
  η: 'ι|υ',
  ι: 'η|υ',
  υ: 'η|ι',
  ο: 'ω',
  ω: 'ο',
};

/** The last letter of a longer term may be the first half of a digraph that is still being typed. */
const INCOMPLETE_DIGRAPH_SPELLINGS: Readonly<Partial<Record<string, string>>> = {
  k: 'ξ|χ',
  n: 'γ',
  p: 'ψ|φ',
  t: 'θ',
};

const DIGRAPHS = Object.keys(GREEK_SPELLINGS).filter((segment) => segment.length === 2);
/** Matches a digraph, a doubled consonant or a single letter. */
const SEGMENT_PATTERN = new RegExp(`${DIGRAPHS.join('|')}|([bdfgklmnprstvz])\\1|.`, 'gu');

/**
 * Returns regular expression source that matches `term` itself and the Greek words that it may spell.
 * `term` must hold only lower-case letters and digits, since it is not escaped.
 */
export function buildSpellingPattern(term: string): string {
  const segments = term.match(SEGMENT_PATTERN) ?? [];
  return segments
    .map((segment, index) => {
      const alternatives = [segment, GREEK_SPELLINGS[segment] ?? GREEK_SPELLINGS[segment[0]]];
      if (index > 0 && index === segments.length - 1)
        alternatives.push(INCOMPLETE_DIGRAPH_SPELLINGS[segment]);
      return `(?:${alternatives.filter(Boolean).join('|')})`;
    })
    .join('');
}
