import { estimateWeightGrams } from '../../../src/lib/catches/weightEstimate';

const COEFFICIENTS = { a: 0.012, b: 3.04 };

describe('estimateWeightGrams', () => {
  it('rounds the length-weight relation to 10 g', () => {
    expect(estimateWeightGrams(COEFFICIENTS, 300)).toBe(370);
  });

  it.each([20, 3000])('gives no estimate outside the valid weights, at %d mm', (lengthMm) => {
    expect(estimateWeightGrams(COEFFICIENTS, lengthMm)).toBeNull();
  });
});
