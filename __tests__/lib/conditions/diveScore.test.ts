import fc from 'fast-check';

import {
  computeDiveScore,
  computeScoreBreakdown,
  estimateVisibilityM,
  getScoreBand,
  type ScoreInputs,
} from '../../../src/lib/conditions/diveScore';

const MODERATE_SEA = { waveHeightM: 0.4, swellHeightM: 0.2, windSpeedKmh: 12 };

const inputsArbitrary: fc.Arbitrary<ScoreInputs> = fc.record({
  waveHeightM: fc.nat(300).map((heightCm) => heightCm / 100),
  swellHeightM: fc.nat(300).map((heightCm) => heightCm / 100),
  windSpeedKmh: fc.nat(800).map((tenthsKmh) => tenthsKmh / 10),
  windClass: fc.constantFrom('onshore', 'cross_shore', 'offshore'),
});

describe('estimateVisibilityM', () => {
  it.each([
    ['onshore', 15],
    ['cross_shore', 16.8],
    ['offshore', 16.8],
  ] as const)('in %s wind is %d m', (windClass, expectedM) => {
    expect(estimateVisibilityM({ ...MODERATE_SEA, windClass })).toBeCloseTo(expectedM);
  });

  it('is at least 1 m', () => {
    expect(estimateVisibilityM({ ...MODERATE_SEA, waveHeightM: 4, windClass: 'onshore' })).toBe(1);
  });
});

describe('computeDiveScore', () => {
  it.each([
    [0.4, 0.2, 12, 'onshore', 68],
    [0.4, 0.2, 12, 'cross_shore', 73],
    [0.4, 0.2, 12, 'offshore', 77],
    [0.3, 0.1, 35, 'offshore', 72],
    [0, 0, 0, 'onshore', 96],
    [0, 0, 100, 'offshore', 71],
    [0, 0, 5, 'cross_shore', 93],
    [5, 4, 90, 'onshore', 1],
  ] as const)(
    'scores wave %d m, swell %d m and wind %d km/h %s as %d',
    (waveHeightM, swellHeightM, windSpeedKmh, windClass, expectedScore) => {
      expect(computeDiveScore({ waveHeightM, swellHeightM, windSpeedKmh, windClass })).toBe(expectedScore);
    },
  );

  it('equals 80 less the penalties plus the visibility bonus, rounded', () => {
    const property = fc.property(inputsArbitrary, (inputs) => {
      const windFactor = { onshore: 1, cross_shore: 0.7, offshore: 0.4 }[inputs.windClass];
      const exactScore =
        80 -
        Math.min(35, (35 * inputs.waveHeightM) / 1.5) -
        Math.min(20, (20 * inputs.swellHeightM) / 1.5) -
        Math.min(25, inputs.windSpeedKmh * windFactor) +
        (20 * estimateVisibilityM(inputs)) / 25;
      expect(computeDiveScore(inputs)).toBe(Math.round(Number(exactScore.toFixed(6))));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('computeScoreBreakdown', () => {
  it('lists the largest penalty first', () => {
    expect(computeScoreBreakdown({ ...MODERATE_SEA, windClass: 'onshore' })).toEqual([
      { factor: 'wind', points: 12 },
      { factor: 'waves', points: 9 },
      { factor: 'visibility', points: 8 },
      { factor: 'swell', points: 3 },
    ]);
  });

  it('sums with the score to 100', () => {
    const property = fc.property(inputsArbitrary, (inputs) => {
      const penaltyTotal = computeScoreBreakdown(inputs).reduce((total, { points }) => total + points, 0);
      expect(penaltyTotal + computeDiveScore(inputs)).toBe(100);
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});

describe('getScoreBand', () => {
  it('changes band at 40 and 70', () => {
    expect([39, 40, 69, 70].map(getScoreBand)).toEqual(['poor', 'fair', 'fair', 'good']);
  });
});
