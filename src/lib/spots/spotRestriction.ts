/**
 * `near_closed` and `unknown` apply to own spots only: one within the uncertainty of a closed zone's outline,
 * and one on a coast that the zone dataset does not cover.
 */
export type SpotRestriction = 'none' | 'caution' | 'near_closed' | 'closed' | 'unknown';

export function isRecommendable(restriction: SpotRestriction): restriction is 'none' | 'caution' {
  return restriction === 'none' || restriction === 'caution';
}
