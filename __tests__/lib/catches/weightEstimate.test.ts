import { findSpecies } from '../../../src/data/species/speciesCatalog';
import { estimateWeightGrams, isWeightImplausible } from '../../../src/lib/catches/weightEstimate';

const SEABREAM = findSpecies('diplodus-sargus');

describe('estimateWeightGrams', () => {
  it('rounds the length-weight relation to 10 g', () => {
    expect(estimateWeightGrams(SEABREAM, 300)).toBe(370);
  });

  it.each([20, 3000])('gives no estimate outside the valid weights, at %d mm', (lengthMm) => {
    expect(estimateWeightGrams(SEABREAM, lengthMm)).toBeNull();
  });

  it('gives no estimate for a species without coefficients', () => {
    expect(estimateWeightGrams(findSpecies('octopus-vulgaris'), 500)).toBeNull();
  });
});

it.each([
  [37, true],
  [600, false],
  [3700, true],
])('judges %d g against a typical 370 g as implausible: %s', (weightGrams, isExpected) => {
  expect(isWeightImplausible(weightGrams, 370)).toBe(isExpected);
});
