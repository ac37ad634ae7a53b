import { getScoreBand } from '../../lib/conditions/diveScore';
import type { Tone } from '../../theme/palettes';

export const MISSING_VALUE = '—';

export function getScoreTone(score: number | null): Tone {
  return score === null ? 'neutral' : getScoreBand(score);
}
