import { randomLcg } from 'd3-random';
import { createHash } from 'node:crypto';

/** Returns a uniform random number from `minimum` to `maximum`. */
export type Random = (minimum: number, maximum: number) => number;

/** Each part seeds its own generator from its definition, so editing one part leaves the others unchanged. */
export function createRandom(seed: string | number | object): Random {
  const getNext = randomLcg(createHash('sha256').update(JSON.stringify(seed)).digest().readUInt32BE());
  return (minimum, maximum) => minimum + (maximum - minimum) * getNext();
}
