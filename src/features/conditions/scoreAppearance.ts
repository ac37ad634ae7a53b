import { getScoreBand, type ScoreBand } from '../../lib/conditions/diveScore';

export const MISSING_VALUE = '—';

export function getScoreTone(score: number | null): ScoreBand | 'neutral' {
  return score === null ? 'neutral' : getScoreBand(score);
}
