import { DEFAULT_TABLE_CONFIG, type TableConfig } from '../../../src/lib/timer/breathTable';
import { findTableWarnings } from '../../../src/lib/timer/tableWarnings';

describe('findTableWarnings', () => {
  it.each<[string, Partial<TableConfig>, string[]]>([
    ['the default table', {}, []],
    ['8 rounds', { roundCount: 8 }, []],
    ['9 rounds', { roundCount: 9 }, ['tooManyRounds']],
    ['a hold of exactly 80% of the best', { holdS: 80, bestHoldS: 100 }, []],
    ['a hold above 80% of the best', { holdS: 81, bestHoldS: 100 }, ['nearBestHold']],
    ['a hold above 2 minutes without a best hold', { holdS: 121, recoveryS: 240 }, ['longHold']],
    ['a short recovery after half the best hold', { holdS: 50, recoveryS: 15, bestHoldS: 100 }, []],
    ['a short recovery after a longer hold', { holdS: 60, recoveryS: 15, bestHoldS: 100 }, ['shortRecovery']],
    ['a short recovery after the only hold', { roundCount: 1, holdS: 60, recoveryS: 15, bestHoldS: 100 }, []],
    ['a CO2 table with extreme custom parameters', { kind: 'co2', roundCount: 20, holdS: 600 }, []],
  ])('evaluates %s', (_, overrides, expectedWarnings) => {
    expect(findTableWarnings({ ...DEFAULT_TABLE_CONFIG, ...overrides })).toEqual(expectedWarnings);
  });
});
