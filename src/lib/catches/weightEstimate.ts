import type { LengthWeightCoefficients, Species } from '../species/species';
import { WEIGHT_RANGE_GRAMS, type Catch } from './catch';
import { MM_PER_CM } from './measures';

const ESTIMATE_STEP_GRAMS = 10;
const MAX_PLAUSIBLE_RATIO = 4;

function computeTypicalGrams({ a, b }: LengthWeightCoefficients, lengthMm: number): number {
  return a * (lengthMm / MM_PER_CM) ** b;
}

/** The typical weight at this length, or `null` without coefficients or outside the valid weights. */
export function estimateWeightGrams(species: Species | undefined, lengthMm: number): number | null {
  if (!species?.lengthWeight) return null;
  const exactGrams = computeTypicalGrams(species.lengthWeight, lengthMm);
  const weightGrams = Math.round(exactGrams / ESTIMATE_STEP_GRAMS) * ESTIMATE_STEP_GRAMS;
  return weightGrams >= WEIGHT_RANGE_GRAMS.min && weightGrams <= WEIGHT_RANGE_GRAMS.max ? weightGrams : null;
}

/** Detects a probable typing error, such as millimetres for centimetres or a misplaced decimal separator. */
export function isSizeImplausible(
  species: Species | undefined,
  { lengthMm, weightGrams }: Pick<Catch, 'lengthMm' | 'weightGrams'>,
): boolean {
  if (!species?.lengthWeight || lengthMm === 0 || weightGrams === 0) return false;
  const typicalGrams = computeTypicalGrams(species.lengthWeight, lengthMm);
  return Math.max(weightGrams / typicalGrams, typicalGrams / weightGrams) > MAX_PLAUSIBLE_RATIO;
}
