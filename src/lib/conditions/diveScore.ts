import type { WindClass } from './wind';

export interface ScoreInputs {
  waveHeightM: number;
  swellHeightM: number;
  windSpeedKmh: number;
  windClass: WindClass;
}

const SCORE_FACTORS = ['waves', 'swell', 'wind', 'visibility'] as const;

export type ScoreFactor = (typeof SCORE_FACTORS)[number];

export interface ScorePenalty {
  factor: ScoreFactor;
  points: number;
}

export type ScoreBand = 'good' | 'fair' | 'poor';

export const MIN_FAIR_SCORE = 40;
const MIN_GOOD_SCORE = 70;
const MAX_SCORE = 100;
const MAX_PENALTY: Record<ScoreFactor, number> = { waves: 35, swell: 20, wind: 25, visibility: 20 };
const MAX_PENALTY_HEIGHT_M = 1.5;
const WIND_PENALTY_PER_KMH: Record<WindClass, number> = { onshore: 1, cross_shore: 0.7, offshore: 0.4 };
const MIN_VISIBILITY_M = 1;
const MAX_VISIBILITY_M = 25;
/** Binary floating point can leave an exact half, such as 69.5, just below it. */
const ROUNDING_EPSILON = 1e-9;

export function estimateVisibilityM({
  waveHeightM,
  swellHeightM,
  windSpeedKmh,
  windClass,
}: ScoreInputs): number {
  const onshoreSpeedKmh = windClass === 'onshore' ? windSpeedKmh : 0;
  const visibilityM = 20 - 6 * waveHeightM - 4 * swellHeightM - 0.15 * onshoreSpeedKmh;
  return Math.min(MAX_VISIBILITY_M, Math.max(MIN_VISIBILITY_M, visibilityM));
}

/** A base of 80 plus a visibility bonus of up to 20 equals 100 less the part of the bonus not earned. */
function computePenalties(inputs: ScoreInputs): Record<ScoreFactor, number> {
  return {
    waves: MAX_PENALTY.waves * Math.min(1, inputs.waveHeightM / MAX_PENALTY_HEIGHT_M),
    swell: MAX_PENALTY.swell * Math.min(1, inputs.swellHeightM / MAX_PENALTY_HEIGHT_M),
    wind: Math.min(MAX_PENALTY.wind, inputs.windSpeedKmh * WIND_PENALTY_PER_KMH[inputs.windClass]),
    visibility: MAX_PENALTY.visibility * (1 - estimateVisibilityM(inputs) / MAX_VISIBILITY_M),
  };
}

/** The penalties sum to at most 100, so the score needs no clamp for inputs that are not negative. */
export function computeDiveScore(inputs: ScoreInputs): number {
  const { waves, swell, wind, visibility } = computePenalties(inputs);
  return Math.round(MAX_SCORE - waves - swell - wind - visibility + ROUNDING_EPSILON);
}

/** Whole points per factor, largest first. Largest-remainder rounding makes them sum to 100 less the score. */
export function computeScoreBreakdown(inputs: ScoreInputs): ScorePenalty[] {
  const penalties = computePenalties(inputs);
  const flooredTotal = SCORE_FACTORS.reduce((total, factor) => total + Math.floor(penalties[factor]), 0);
  const roundUpCount = MAX_SCORE - computeDiveScore(inputs) - flooredTotal;
  return [...SCORE_FACTORS]
    .sort((first, second) => (penalties[second] % 1) - (penalties[first] % 1))
    .map((factor, index) => ({
      factor,
      points: Math.floor(penalties[factor]) + (index < roundUpCount ? 1 : 0),
    }))
    .sort((first, second) => second.points - first.points);
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}
