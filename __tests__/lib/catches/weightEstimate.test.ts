import { findSpecies } from '../../../src/data/species/speciesCatalog';
import { estimateWeightGrams, isSizeImplausible } from '../../../src/lib/catches/weightEstimate';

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
  [300, 37, true],
  [300, 600, false],
  [300, 3700, true],
  [2500, 250, true],
  [300, 0, false],
])('judges a seabream of %d mm and %d g as implausible: %s', (lengthMm, weightGrams, isExpected) => {
  expect(isSizeImplausible(SEABREAM, { lengthMm, weightGrams })).toBe(isExpected);
});
