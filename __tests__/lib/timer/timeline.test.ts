import { buildPhases, countCompletedRounds, findPhaseIndex } from '../../../src/lib/timer/timeline';

const ROUNDS = [
  { holdS: 30, recoveryS: 20 },
  { holdS: 40, recoveryS: 20 },
];

describe('timeline', () => {
  it.each([
    [0, 'ready', 0],
    [9, 'ready', 0],
    [10, 'hold', 0],
    [39, 'hold', 0],
    [40, 'recovery', 0],
    [60, 'hold', 1],
    [100, 'recovery', 1],
    [500, 'recovery', 1],
  ])('at second %d is in the %s phase of round index %d', (elapsedS, kind, roundIndex) => {
    const phases = buildPhases(ROUNDS);

    expect(phases[findPhaseIndex(phases, elapsedS)]).toMatchObject({ kind, roundIndex });
  });

  it('counts a round once its hold has ended', () => {
    expect([39, 40, 99, 100].map((elapsedS) => countCompletedRounds(ROUNDS, elapsedS))).toEqual([0, 1, 1, 2]);
  });
});
