import type { Species } from '../species/species';
import { WEIGHT_RANGE_GRAMS } from './catch';
import { MM_PER_CM } from './measures';

const ESTIMATE_STEP_GRAMS = 10;
const MAX_PLAUSIBLE_RATIO = 4;

/** The typical weight at this length, or `null` without coefficients or outside the valid weights. */
export function estimateWeightGrams(species: Species | undefined, lengthMm: number): number | null {
  if (!species?.lengthWeight) return null;
  const { a, b } = species.lengthWeight;
  const exactGrams = a * (lengthMm / MM_PER_CM) ** b;
  const weightGrams = Math.round(exactGrams / ESTIMATE_STEP_GRAMS) * ESTIMATE_STEP_GRAMS;
  return weightGrams >= WEIGHT_RANGE_GRAMS.min && weightGrams <= WEIGHT_RANGE_GRAMS.max ? weightGrams : null;
}

/** Detects a probable typing error, such as a misplaced decimal separator. */
export function isWeightImplausible(weightGrams: number, estimatedGrams: number): boolean {
  return Math.max(weightGrams / estimatedGrams, estimatedGrams / weightGrams) > MAX_PLAUSIBLE_RATIO;
}
