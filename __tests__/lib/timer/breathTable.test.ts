import fc from 'fast-check';

import {
  breathTableSchema,
  buildBreathTable,
  getLongestHoldS,
  getTotalDurationS,
} from '../../../src/lib/timer/breathTable';
import { buildTableConfigFixture } from '../../support/timerFixtures';

describe('buildBreathTable', () => {
  it('repeats one round in a custom table', () => {
    const { rounds } = buildBreathTable(buildTableConfigFixture({ holdS: 40, recoveryS: 75 }));

    expect(rounds).toEqual([
      { holdS: 40, recoveryS: 75 },
      { holdS: 40, recoveryS: 75 },
    ]);
    expect(getTotalDurationS(rounds)).toBe(230);
  });

  it('holds for half the best hold and shortens the recovery in a CO2 table', () => {
    const { rounds } = buildBreathTable(buildTableConfigFixture({ kind: 'co2', bestHoldS: 180 }));

    expect(rounds.map((round) => round.holdS)).toEqual([90, 90, 90, 90, 90, 90, 90, 90]);
    expect(rounds.map((round) => round.recoveryS)).toEqual([135, 120, 105, 90, 75, 60, 45, 30]);
  });

  it('lengthens the hold to 80% of the best hold in an O2 table', () => {
    const { rounds } = buildBreathTable(buildTableConfigFixture({ kind: 'o2', bestHoldS: 200 }));

    expect(rounds.map((round) => round.holdS)).toEqual([90, 100, 110, 120, 130, 140, 150, 160]);
    expect(new Set(rounds.map((round) => round.recoveryS))).toEqual(new Set([120]));
  });

  it.each([
    ['co2', 50],
    ['o2', 80],
  ] as const)('keeps every %s table valid and within %d percent of the best hold', (kind, maxPercent) => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 600 }), (bestHoldS) => {
        const table = buildBreathTable(buildTableConfigFixture({ kind, bestHoldS }));

        expect(breathTableSchema.safeParse(table).success).toBe(true);
        expect(getLongestHoldS(table.rounds) * 100).toBeLessThanOrEqual(bestHoldS * maxPercent);
      }),
      { seed: 1 },
    );
  });
});
