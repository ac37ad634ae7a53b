import type { LengthWeightCoefficients } from '../species/species';
import { WEIGHT_RANGE_GRAMS } from './catch';
import { MM_PER_CM } from './measures';

const ESTIMATE_STEP_GRAMS = 10;

/** The typical weight at this length, or `null` when it is outside the range that a catch can have. */
export function estimateWeightGrams({ a, b }: LengthWeightCoefficients, lengthMm: number): number | null {
  const exactGrams = a * (lengthMm / MM_PER_CM) ** b;
  const weightGrams = Math.round(exactGrams / ESTIMATE_STEP_GRAMS) * ESTIMATE_STEP_GRAMS;
  return weightGrams >= WEIGHT_RANGE_GRAMS.min && weightGrams <= WEIGHT_RANGE_GRAMS.max ? weightGrams : null;
}
